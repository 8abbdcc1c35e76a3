import { HOUR, MINUTE, shifted } from '@outturn/domain/time';
import { beforeAll, expect, it } from 'vitest';
import { EMAILS } from '../../../dev/harness/business.js';
import { useServer } from '../../../dev/harness/suite.js';
import { runTask } from '../jobs/runner.js';

const w = useServer({ settings: { TIME_ZONE: 'Asia/Singapore' } });
let other;
beforeAll(async () => void (other = await w.addServer()));

const severities = async ({ id }) =>
  (
    await w.sql(
      "select severity from alerts where target_id = $1 and (once is not null or severity = 'critical') order by seq",
      [id],
    )
  ).map(({ severity }) => severity);

/** A record's timed alerts after two servers have both looked, at that time. */
async function alertsAt(time, record) {
  w.clock.set(time);
  await Promise.all([w, other].map(({ services }) => runTask(services, 'raiseTimedAlerts')));
  return severities(record);
}

const midnightAtLoadPort = (date) => `${date}T00:00:00+03:00`;

it('reminds of a laycan 72 h and 24 h before midnight at the load port, and again for a new date', async () => {
  const cargo = await w.make.cargo({ laycanStart: w.day(5) });
  const opens = midnightAtLoadPort(cargo.laycanStart);
  expect(await alertsAt(shifted(opens, -72 * HOUR - MINUTE), cargo)).toEqual([]);
  expect(await alertsAt(shifted(opens, -72 * HOUR), cargo)).toEqual(['info']);
  expect(await alertsAt(shifted(opens, -24 * HOUR - MINUTE), cargo)).toEqual(['info']);
  expect(await alertsAt(shifted(opens, -24 * HOUR), cargo)).toEqual(['info', 'warning']);
  expect(await alertsAt(shifted(opens, 5 * HOUR), cargo)).toEqual(['info', 'warning']);
  await w.ops.patch(`/cargoes/${cargo.id}`, { laycanStart: w.day(2) });
  expect(await severities(cargo)).toEqual(['info', 'warning', 'info']);
});

it('gives a cargo nominated 10 h before its laycan the last reminder only, and a loading or cancelled one none', async () => {
  const laycanStart = w.day(6);
  const loading = await w.make.cargoAt('loading', { laycanStart });
  const cancelled = await w.make.cargo({
    laycanStart,
    documents: [{ type: 'other', required: true, dueAt: laycanStart }],
  });
  await w.ops.patch(`/cargoes/${cancelled.id}`, { stage: 'cancelled', reason: 'Sold' });
  const time = shifted(midnightAtLoadPort(laycanStart), -10 * HOUR);
  expect([...(await alertsAt(time, loading)), ...(await severities(cancelled))]).toEqual([]);
  expect(await alertsAt(time, await w.make.cargo({ laycanStart }))).toEqual(['warning']);
});

it('reminds of a required document 48 h before its deadline, once', async () => {
  const dueAt = w.day(5);
  const cargo = await w.make.cargo({
    documents: [
      { type: 'bill_of_lading', required: true, dueAt },
      { type: 'other', dueAt },
    ],
  });
  const deadline = midnightAtLoadPort(dueAt);
  expect(await alertsAt(shifted(deadline, -48 * HOUR - MINUTE), cargo)).toEqual([]);
  expect(await alertsAt(shifted(deadline, -48 * HOUR), cargo)).toEqual(['warning']);
  expect(await alertsAt(shifted(deadline, HOUR), cargo)).toEqual(['warning']);
});

it('makes a part-paid invoice late at the operator’s midnight, with one alert', async () => {
  const invoice = await w.make.invoice({ dueDate: w.day(2) });
  await w.finance.post('/payments', { invoiceId: invoice.id, amount: 4000 });
  const lastMinute = `${invoice.dueDate}T23:59:00+08:00`;
  expect(await alertsAt(lastMinute, invoice)).toEqual([]);
  expect(await alertsAt(shifted(lastMinute, MINUTE), invoice)).toEqual(['warning']);
  expect(await w.financeA.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'part_paid',
    daysOverdue: 1,
  });
  expect((await w.financeA.items('/alerts?category=financial'))[0].body).toContain('USD 6,000.00');
  expect(await alertsAt(shifted(lastMinute, 50 * HOUR), invoice)).toEqual(['warning']);
});

it('starts a stock month at the operator’s midnight', async () => {
  const tank = await w.make.tank({ balance: 100, openedAt: '2024-03-31T16:00:00Z' });
  expect(await w.ops.get(`/tanks/${tank.id}/summary?month=2024-04`)).toMatchObject({ opening: 0, in: 100 });
});

it('reports 12 h of silence once an episode, and never for an idle vessel', async () => {
  const [vessel, idle] = [await w.make.vessel({ status: 'laden_voyage' }), await w.make.vessel()];
  const report = (reportedAt) =>
    w.ops.post(`/vessels/${vessel.id}/positions`, { lat: 1, lon: 1, reportedAt });
  const { reportedAt } = await report();
  expect(await alertsAt(shifted(reportedAt, 12 * HOUR - MINUTE), vessel)).toEqual([]);
  expect(await alertsAt(shifted(reportedAt, 12 * HOUR), vessel)).toEqual(['critical']);
  expect(await alertsAt(shifted(reportedAt, 30 * HOUR), idle)).toEqual([]);
  await report(shifted(reportedAt, HOUR));
  expect(await severities(vessel)).toEqual(['critical']);
  await report();
  expect(await alertsAt(shifted(reportedAt, 43 * HOUR), vessel)).toEqual(['critical', 'critical']);
});

it('reports a tank at 95% again only after it fell below', async () => {
  const tank = await w.make.tank({ balance: 94_999.999 });
  const after = async (direction, qty) =>
    (await w.ops.post(`/tanks/${tank.id}/movements`, { direction, qty })) && (await severities(tank)).length;
  expect([
    await after('in', 0.001),
    await after('in', 1000),
    await after('out', 1000),
    await after('out', 1),
    await after('in', 1),
    await after('out', 1),
  ]).toEqual([1, 1, 1, 1, 2, 2]);
  await w.ops.patch(`/tanks/${tank.id}`, { capacity: 96_000 });
  expect(await severities(tank)).toHaveLength(3);
});

it('saves while the mail server is down, and mails when it is back', async () => {
  await w.mailbox.stop();
  await w.make.tank({ name: 'Late', balance: 99_000 });
  await expect
    .poll(() => w.sql('select from graphile_worker.jobs where last_error is not null'))
    .not.toEqual([]);
  await w.mailbox.restart();
  const mail = await w.mailbox.waitFor(({ to, subject }) => to === EMAILS.ops && subject.includes('Late'));
  expect(mail.subject).toBe('Critical: Tank Late is at 99%');
});

it('clears away what has expired', async () => {
  await runTask(w.services, 'tidyUp');
  expect(
    await w.sql('select from session_tokens where expires_at < $1', [shifted(w.clock.now(), -MINUTE)]),
  ).toEqual([]);
  expect((await w.ops.get('/me')).email).toBe(EMAILS.ops);
});

it('raises on its return what fell due while every server was down', async () => {
  const invoice = await w.make.invoice({ dueDate: w.day(2) });
  await w.stopServers();
  w.clock.advance(100 * HOUR);
  await w.addServer();
  await expect.poll(() => severities(invoice)).toEqual(['warning']);
});
