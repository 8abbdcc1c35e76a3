import { DAY, HOUR, shifted } from '@outturn/domain/time';
import { beforeAll, expect, it } from 'vitest';
import { EMAILS } from '../../../dev/harness/business.js';
import { watch } from '../../../dev/harness/socket.js';
import { useServer } from '../../../dev/harness/suite.js';

const w = useServer();
const PEOPLE = Object.keys(EMAILS);
const OPERATIONS = ['admin', 'ops'];
const WITH_A = [...OPERATIONS, 'viewerA', 'financeA'];
const FINANCE = ['finance', 'financeA'];

const heard = {};
beforeAll(async () => {
  const other = await w.addServer();
  for (const who of PEOPLE) heard[who] = await watch(other.url, w[who]);
  await w.admin.post('/users', { email: 'left@outturn.test', role: 'ops_staff', active: false });
});

/** Events keep their order, so once each socket has heard one that came later, none is still on its way. */
async function settled() {
  for (const who of PEOPLE) {
    const ownEvents = () => heard[who].changes.filter(({ kind }) => kind === 'me').length;
    const before = ownEvents();
    await w[who].patch('/me', { name: crypto.randomUUID() });
    await expect.poll(ownEvents, { interval: 5 }).toBe(before + 1);
  }
  await expect.poll(() => w.sql('select task_identifier from graphile_worker.jobs')).toEqual([]);
}

/** Who learns, by each channel, of the alerts that `cause` raises. */
async function reachOf(cause) {
  await settled();
  for (const who of PEOPLE) await w[who].send('POST', '/alerts/read', { all: true });
  for (const { changes, pushes } of Object.values(heard)) changes.length = pushes.length = 0;
  w.mailbox.messages.length = 0;
  await cause();
  await settled();

  const read = async (path) =>
    Object.fromEntries(
      await Promise.all(PEOPLE.map(async (who) => [who, (await w[who].send('GET', path)).body])),
    );
  const [lists, counts] = [await read('/alerts?unread=true'), await read('/alerts/unread')];
  const each = (countOf) => PEOPLE.flatMap((who) => Array(countOf(who) ?? 0).fill(who));
  return {
    alert: Object.values(lists).find(({ items }) => items?.length)?.items[0],
    list: each((who) => lists[who].items?.length),
    count: each((who) => counts[who].unread),
    live: each((who) => heard[who].changes.filter(({ kind, id }) => kind === 'alert' && id).length),
    push: each((who) => heard[who].pushes.length),
    mail: w.mailbox.messages.map(({ to }) => to).sort(),
  };
}

const followedVessel = async (fields) =>
  `/vessels/${(await w.make.cargo({ vesselId: (await w.make.vessel(fields)).id })).vesselId}`;
const editCargo =
  (fields) =>
  ({ id }) =>
    w.ops.patch(`/cargoes/${id}`, fields);
const assigned = () => w.make.cargoAt('vessel_assigned');
const nothing = () => {};

it.each([
  ['stageChanged', 'cargo_update info', WITH_A, assigned, editCargo({ stage: 'loading' })],
  [
    'cargoCancelled',
    'cargo_update warning',
    WITH_A,
    assigned,
    editCargo({ stage: 'cancelled', reason: 'Sold' }),
  ],
  [
    'vesselReplaced',
    'operational info',
    WITH_A,
    assigned,
    async (cargo) => editCargo({ vesselId: (await w.make.vessel()).id, reason: 'Engine' })(cargo),
  ],
  [
    'batchCompleted',
    'operational info',
    WITH_A,
    () => w.make.batch(),
    ({ id }) => w.ops.patch(`/batches/${id}`, { status: 'completed' }),
  ],
  [
    'vesselMilestone',
    'operational info',
    WITH_A,
    followedVessel,
    (path) => w.ops.post(`${path}/milestones`, { kind: 'departed' }),
  ],
  [
    'cargoMilestone',
    'operational info',
    WITH_A,
    assigned,
    ({ id, vesselId }) => w.ops.post(`/vessels/${vesselId}/milestones`, { kind: 'loading_end', cargoId: id }),
  ],
  [
    'etaLater',
    'eta_change warning',
    WITH_A,
    () => followedVessel({ eta: shifted(w.clock.now(), DAY) }),
    (path) => w.ops.patch(path, { eta: shifted(w.clock.now(), 2 * DAY), reason: 'Fog' }),
  ],
  ['laycanNear', 'laycan info', WITH_A, nothing, () => w.make.cargo({ laycanStart: w.day(3) })],
  [
    'documentMissing',
    'documentation warning',
    WITH_A,
    nothing,
    () => w.make.cargo({ documents: [{ type: 'bill_of_lading', required: true, dueAt: w.day(1) }] }),
  ],
  ['invoiceIssued', 'financial info', FINANCE, nothing, () => w.make.invoice()],
  [
    'invoicePaid',
    'financial info',
    FINANCE,
    () => w.make.invoice(),
    ({ id }) => w.finance.post('/payments', { invoiceId: id, amount: 10_000 }),
  ],
  [
    'invoiceReopened',
    'financial info',
    FINANCE,
    async () => w.finance.post('/payments', { invoiceId: (await w.make.invoice()).id, amount: 10_000 }),
    ({ id }) => w.finance.post(`/payments/${id}/reversal`, { reason: 'Wrong invoice' }),
  ],
  [
    'invoiceOverdue',
    'financial warning',
    FINANCE,
    () => w.make.invoice(),
    ({ id }) => w.finance.patch(`/invoices/${id}`, { dueDate: w.day(-1) }),
  ],
  ['tankNearlyFull', 'critical critical', WITH_A, nothing, () => w.make.tank({ balance: 95_000 })],
  [
    'tankNearlyFull',
    'critical critical',
    OPERATIONS,
    nothing,
    () => w.make.tank({ balance: 95_000, companyId: null, ownerId: w.a.id }),
  ],
  [
    'vesselSilent',
    'critical critical',
    WITH_A,
    () => followedVessel({ status: 'ballast' }),
    (path) =>
      w.ops.post(`${path}/positions`, { lat: 1, lon: 1, reportedAt: shifted(w.clock.now(), -13 * HOUR) }),
  ],
  [
    'notice',
    'operational info',
    WITH_A,
    nothing,
    () => w.admin.post('/alerts', { title: 'Berth', body: 'Changed', companyId: w.a.id }),
  ],
  [
    'notice',
    'operational info',
    PEOPLE.slice(0, -1),
    nothing,
    () => w.ops.post('/alerts', { title: 'Fog', body: 'Delays', companyId: null }),
  ],
])('%s (%s) reaches %j and nobody else', async (rule, kind, audience, prepare, cause) => {
  const subject = await prepare();
  const [category, severity] = kind.split(' ');
  expect(await reachOf(() => cause(subject))).toEqual({
    alert: expect.objectContaining({ rule, category, severity }),
    list: audience,
    count: audience,
    live: audience,
    push: audience,
    mail: severity === 'critical' ? audience.map((who) => EMAILS[who]).sort() : [],
  });
});

it('obeys a toggle for pushes only, and never for a critical alert', async () => {
  await w.viewerA.patch('/me', { locale: 'es', alertPrefs: { cargo_update: false, critical: false } });
  expect(await reachOf(assigned)).toMatchObject({ list: WITH_A, push: [...OPERATIONS, 'financeA'] });
  expect(await reachOf(() => w.make.tank({ name: '<b>%{level}</b>', balance: 96_000 }))).toMatchObject({
    push: WITH_A,
  });

  const mail = w.mailbox.messages.find(({ to }) => to === EMAILS.viewerA);
  expect(mail.subject).toBe('Crítico: El tanque <b>%{level}</b> está al 96\u00a0%');
  expect(mail.html).toContain('&lt;b&gt;%{level}&lt;/b&gt;');
  expect(heard.ops.pushes[0].body).toBe('4,000 bbl of space left at Europoort.');
});

it('keeps each user’s read marks their own', async () => {
  const { alert } = await reachOf(assigned);
  expect(await w.viewerA.post('/alerts/read', { ids: [alert.id] })).toEqual({ unread: 0 });
  expect((await w.viewerA.items('/alerts'))[0]).toMatchObject({ id: alert.id, read: true });
  expect((await w.financeA.items('/alerts'))[0]).toMatchObject({ id: alert.id, read: false });
});

it('sends a live event only to those who may read the record', async () => {
  const tank = await w.make.tank({ companyId: null, balance: 10, ownerId: w.b.id });
  await reachOf(async () => {
    await w.ops.post(`${await followedVessel()}/positions`, { lat: 5, lon: 6 });
    await w.ops.post(`/tanks/${tank.id}/movements`, { direction: 'in', qty: 5, companyId: w.a.id });
    await w.make.invoice({ status: 'draft' });
  });
  const kinds = (who) =>
    heard[who].changes.map(({ kind }) => kind).filter((kind) => !['me', 'alert'].includes(kind));
  expect(kinds('financeA')).toEqual(['cargo', 'position', 'tank']);
  expect(kinds('finance')).toEqual(['vessel', 'cargo', 'position', 'tank', 'invoice']);
  expect([...kinds('financeB'), ...kinds('pending')]).toEqual([]);
});

it('applies a new company to an open socket, and closes it on deactivation', async () => {
  const path = `/users/${w.viewerA.session.user.id}`;
  await w.admin.patch(path, { companyId: w.b.id });
  expect((await reachOf(assigned)).live).not.toContain('viewerA');
  await w.admin.patch(path, { active: false });
  await expect.poll(() => heard.viewerA.closeCode).toBe(4401);
  expect((await watch(w.url, w.viewerA)).closeCode).toBe(4401);
});
