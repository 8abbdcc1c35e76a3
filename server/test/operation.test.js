import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { overHttp, signIn } from '../../dev/harness/client.js';
import { createEmptyDatabase } from '../../dev/harness/databases.js';
import { startMailbox } from '../../dev/harness/mailbox.js';
import { freePort } from '../../dev/harness/ports.js';
import { startProcess } from '../../dev/harness/process.js';
import { environmentFor } from '../../dev/harness/stack.js';
import { withConnection } from '../src/db/migrate.js';

let database, mailbox, servers;
const start = (settings) =>
  startProcess(environmentFor(database, mailbox, { LOG_LEVEL: 'info', ...settings }));
const sql = (statement) =>
  withConnection(database.url, async (client) => (await client.query(statement)).rows);

beforeAll(async () => {
  [database, mailbox] = [await createEmptyDatabase(), await startMailbox()];
  servers = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([mailbox.stop(), database.drop()]);
});

it('migrates once when two servers start together', async () => {
  expect((await sql('select name from migrations order by id')).map(({ name }) => `${name}.sql`)).toEqual(
    readdirSync('server/migrations'),
  );
});

it('says in one line what is wrong with its setup', async () => {
  await expect(start({ SMTP_URL: '', PUBLIC_URL: '' })).rejects.toThrow(
    /^SMTP_URL is missing, PUBLIC_URL is missing\.[^\n]*$/,
  );
  await expect(start({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/none` })).rejects.toThrow(
    /^Cannot connect to PostgreSQL[^\n]*DATABASE_URL[^\n]*$/,
  );
  await expect(start({ PORT: new URL(servers[0].url).port })).rejects.toThrow(
    /^Cannot listen on[^\n]*set PORT[^\n]*$/,
  );
});

it('lets admin:create’s administrator in, and finishes their request under SIGTERM', async () => {
  await promisify(execFile)(process.execPath, ['server/src/commands/createAdmin.js', 'First@Outturn.test'], {
    env: { ...process.env, DATABASE_URL: database.url },
  });
  const admin = await signIn(overHttp(servers[0].url), mailbox, 'first@outturn.test');

  await withConnection(database.url, async (blocker) => {
    await blocker.query('begin; lock table companies in share mode');
    const saving = admin.post('/companies', { name: 'Alder', country: 'NL' });
    await expect
      .poll(() => sql("select from pg_locks where not granted and relation = 'companies'::regclass"))
      .toHaveLength(1);
    const exited = servers[0].stop('SIGTERM');
    await expect
      .poll(() =>
        fetch(servers[0].url).then(
          () => 'open',
          () => 'closed',
        ),
      )
      .toBe('closed');
    await blocker.query('commit');
    expect([(await saving).name, await exited]).toEqual(['Alder', 0]);
  });
});
