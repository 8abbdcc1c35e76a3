import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { useServer } from '../../dev/harness/suite.js';
import { migrate } from '../src/db/migrate.js';
import { makeSamples } from './samples.js';

// These make every table. The later ones must bear a database that is in use.
const FOUNDATION = 8;

const w = useServer({ migrations: FOUNDATION });

it('keeps every kind of record whole through the later migrations', async () => {
  const { records } = await makeSamples(w);
  const tables =
    'companies users ports vessels vessel_states positions milestones contracts cargoes documents document_files tanks tank_levels movements batches invoices payments alerts history';
  const stored = () =>
    w.sql(
      tables
        .split(' ')
        .map((table) => `select r::text from ${table} r`)
        .join(' union all ') + ' order by 1',
    );
  const before = await stored();

  expect(await migrate(w.database.url)).toHaveLength(readdirSync('server/migrations').length - FOUNDATION);
  expect(await stored()).toEqual(before);
  expect(await w.ops.delete(`/batches/${records.batches.id}`)).toEqual({ ok: true });
});
