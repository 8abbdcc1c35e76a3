import { expect, it } from 'vitest';
import { refusalOf, useServer } from '../../dev/harness/suite.js';

const w = useServer();

async function atOnce(count, request) {
  const tally = {};
  for (const { status, body } of await Promise.all(
    Array.from({ length: count }, (_, index) => request(index)),
  )) {
    const outcome = status < 300 ? 'ok' : body.message;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

const move = (tank, direction, qty) => () =>
  w.ops.send('POST', `/tanks/${tank.id}/movements`, { direction, qty });
const pay = (invoice, amount, headers) => () =>
  w.finance.send('POST', '/payments', { invoiceId: invoice.id, amount }, headers);

it('takes exactly the movements that fit', async () => {
  expect(await atOnce(2, move(await w.make.tank({ balance: 90_000 }), 'out', 60_000))).toEqual({
    ok: 1,
    'Only 30,000 bbl in stock': 1,
  });
  const tank = await w.make.tank();
  expect(await atOnce(100, move(tank, 'in', 3000))).toEqual({ ok: 33, 'Only 1,000 bbl of space left': 67 });
  expect((await w.ops.get(`/tanks/${tank.id}`)).balance).toBe(99_000);
  expect(await w.ops.items('/alerts?category=critical')).toHaveLength(1);
});

it('takes exactly the payments that fit', async () => {
  expect(await atOnce(2, pay(await w.make.invoice(), 6000))).toEqual({
    ok: 1,
    'Only USD 4,000.00 is outstanding': 1,
  });
  expect(await atOnce(100, pay(await w.make.invoice(), 300))).toEqual({
    ok: 33,
    'Only USD 100.00 is outstanding': 67,
  });
});

it('stores one payment for one key, however many carry it at once', async () => {
  const invoice = await w.make.invoice();
  expect(await atOnce(20, pay(invoice, 4000, { 'idempotency-key': 'once' }))).toEqual({ ok: 20 });
  expect(await w.finance.items(`/payments?invoiceId=${invoice.id}`)).toHaveLength(1);
});

it('numbers receivables without gaps or repeats, around one that was typed in', async () => {
  await w.make.invoice({ number: 'inv-00007' });
  await Promise.all(Array.from({ length: 8 }, () => w.make.invoice()));
  const numbers = (await w.finance.items('/invoices'))
    .map(({ number }) => Number(number.slice(4)))
    .sort((a, b) => a - b);
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));

  const mistyped = await w.make.invoice({ kind: 'payable', number: '17' });
  await w.finance.patch(`/invoices/${mistyped.id}`, { status: 'void', reason: 'Typo' });
  await w.make.invoice({ kind: 'payable', number: '17' });
  await w.make.invoice({ kind: 'payable', number: '17', companyId: w.b.id });
  expect((await refusalOf(w.make.invoice({ kind: 'payable', number: '17' }))).message).toBe(
    'Invoice number: This is already in use',
  );
});

it('lets one of several edits of the same version through', async () => {
  const { id, version } = await w.make.cargo();
  const tally = await atOnce(10, (index) =>
    w.ops.send('PATCH', `/cargoes/${id}`, { grade: `Grade ${index}`, version }),
  );
  expect(tally).toEqual({ ok: 1, 'Someone else changed this record while you were editing': 9 });
});

it('gives a retired tank’s name to a new one, but never one name to two in use', async () => {
  const tank = await w.make.tank({ name: 'North 1' });
  expect((await refusalOf(w.make.tank({ name: 'north 1', terminalName: 'EUROPOORT' }))).field).toBe('name');
  await w.ops.patch(`/tanks/${tank.id}`, { retired: true });
  expect(await w.make.tank({ name: 'North 1', terminalName: 'EUROPOORT', companyId: w.b.id })).toMatchObject({
    terminalName: 'Europoort',
  });
});

it('leaves one admin when two demote each other', async () => {
  const second = await w.signIn(
    (await w.admin.post('/users', { email: 'second@outturn.test', role: 'admin' })).email,
  );
  const admins = [w.admin, second];
  const tally = await atOnce(2, (index) =>
    admins[index].send('PATCH', `/users/${admins[1 - index].session.user.id}`, { role: 'ops_staff' }),
  );
  expect(tally.ok).toBe(1);
  expect(await w.sql("select from users where role = 'admin'")).toHaveLength(1);
});
