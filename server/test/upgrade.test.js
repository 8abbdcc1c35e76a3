import { readdirSync, readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../dev/harness/databases.js';
import { migrate, withConnection } from '../src/db/migrate.js';

const FIRST_MIGRATIONS = 8;
const RECORDS = readFileSync(new URL('upgrade.sql', import.meta.url), 'utf8');
const READ_ALL = `select ${RECORDS.match(/(?<=insert into )\w+/g).map((table) => `(select to_json(r) from ${table} r) as ${table}`)}`;

it('keeps every kind of record whole through the later migrations', async () => {
  const { url, drop } = await createDatabase(undefined, FIRST_MIGRATIONS);
  onTestFinished(drop);
  const run = (statements) => withConnection(url, async (client) => (await client.query(statements)).rows);
  await run(RECORDS);
  const before = await run(READ_ALL);
  expect(before).toMatchObject([{ tank_levels: { balance: 60_000.5 }, invoices: { paid: 4000.1 } }]);

  expect(await migrate(url)).toHaveLength(readdirSync('server/migrations').length - FIRST_MIGRATIONS);
  expect(await run(READ_ALL)).toMatchObject(before);
});
