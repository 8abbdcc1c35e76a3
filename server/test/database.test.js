import { beforeAll, expect, it } from 'vitest';
import { useServer } from '../../dev/harness/suite.js';
import { withConnection } from '../src/db/migrate.js';
import { makeSamples } from './samples.js';

const w = useServer();
let records;
beforeAll(async () => void ({ records } = await makeSamples(w)));

/** Plain SQL under a user's database role, with no route in between. */
const sqlAs = ({ session: { user } }, statement) =>
  withConnection(w.database.url, async (client) => {
    await client.query(
      `set "outturn.user" = '${user.id}'; set outturn.company = '${user.companyId ?? ''}'; set role outturn_${user.role}`,
    );
    return (await client.query(statement)).rows;
  });

it('gives a customer’s role no row of another company, in any table or view', async () => {
  const relations = await w.sql(
    "select table_name as name from information_schema.tables where table_schema = 'public'",
  );
  const readable = {};
  for (const { name } of relations) {
    const rows = await sqlAs(w.financeB, `select * from ${name}`).catch((error) =>
      error.code === '42501' ? [] : Promise.reject(error),
    );
    if (rows.length > 0) readable[name] = rows.length;
  }
  expect(readable).toEqual({ companies: 1, users: 1, sign_ins: 1, ports: 2 });
  expect(await sqlAs(w.viewerA, 'select id from cargoes')).toEqual([{ id: records.cargoes.id }]);
});

it.each([
  ['viewerA', "update cargoes set grade = 'Mine'"],
  ['financeA', 'delete from cargoes'],
  ['financeA', 'insert into cargoes default values'],
  ['viewerA', "update users set role = 'admin'"],
  ['viewerA', 'select from invoices'],
  ['viewerA', "select raise_alerts('[]')"],
  ['ops', 'select from payments'],
  ['admin', 'select from invoices'],
  ['finance', "update cargoes set grade = 'Mine'"],
  ['ops', 'update tank_levels set balance = 0'],
  ['finance', 'update invoices set paid = 0'],
])('denies %s: %s', async (who, statement) => {
  await expect(sqlAs(w[who], statement)).rejects.toThrow(/permission denied/);
});

const movement = (direction, qty) => `
  insert into movements (tank_id, company_id, product, unit, kind, direction, qty, at, actor_id, actor_name)
  select tank_id, company_id, product, unit, kind, '${direction}', ${qty}, at, actor_id, actor_name from movements`;

it.each([
  ['an edited movement', 'update movements set qty = 1'],
  ['a deleted movement', 'delete from movements'],
  ['an edited payment', 'update payments set amount = 1'],
  ['a deleted payment', 'delete from payments'],
  ['edited history', "update history set reason = 'Because'"],
  ['an overfull tank', movement('in', 99_901)],
  ['an overdrawn tank', movement('out', 101)],
  ['a quantity that is no number', movement('in', "'NaN'")],
  [
    'an overpaid invoice',
    'insert into payments (invoice_id, company_id, currency, amount, at) select id, company_id, currency, 9901, due_date from invoices',
  ],
  ['a change to an issued invoice', `update invoices set lines = '[{"amount": 500}]', total = 500`],
  [
    'a batch of another company’s cargo',
    "update batches set company_id = (select id from companies where name like 'Birch%')",
  ],
  ['a new dedication for a used tank', 'update tanks set company_id = null'],
])('refuses even its owner %s', async (_, statement) => {
  await expect(w.sql(statement)).rejects.toMatchObject({ code: expect.stringMatching(/^23/) });
});

it('reports a balance that disagrees with its ledger', async () => {
  expect(await w.sql('select * from ledger_mismatches')).toEqual([]);
  await w.sql('update tank_levels set balance = 7');
  expect(await w.sql('select * from ledger_mismatches')).toEqual([
    { kind: 'tank', id: records.tanks.id, stored: '7', ledger: '100' },
  ]);
});
