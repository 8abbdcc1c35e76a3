import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { adapterFor } from '../../dev/fake/adapter';
import { boundedQueries } from '../src/offline/snapshot';
import { open, sees, seesNo, signIn, startApp, tap, type, w } from './app';

const snapshot = () => AsyncStorage.getItem('outturn.snapshot');
const snapshotHolds = (text) => waitFor(async () => expect(await snapshot()).toContain(text));

it('pays once when the reply is lost and the form is saved again', async () => {
  const { id } = await w.make.invoice();
  await open('finance', `/invoices/${id}`);
  await tap('Record payment');
  await type({ Amount: '4,000' });
  w.fail('POST /payments', { lostReply: true });
  await tap('Save');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await tap('Save');
  await sees('Part paid');
  expect(w.requests.filter((request) => request === 'POST /payments')).toHaveLength(2);
  expect(await w.finance.items('/payments')).toHaveLength(1);
});

it.each([
  [403, 'Your role does not allow this'],
  [422, 'Exceeds loaded quantity'],
])('shows the server’s message for a %i and keeps what was typed', async (status, message) => {
  await open('ops', `/cargoes/${(await w.make.cargo()).id}/edit`);
  await type({ Grade: 'Murban' });
  w.fail('PATCH /cargoes', { status });
  await tap('Save');
  await sees(message);
  expect(screen.getByLabelText('Grade')).toHaveDisplayValue('Murban');
});

it('answers expired tokens with one refresh, and signs out only when that is refused', async () => {
  await w.make.cargo();
  await open('viewerA', '/cargoes');
  await sees('OT-1001');
  w.expireNewestToken();
  await tap('OT-1001');
  await sees('No batches yet');
  expect(w.requests.filter((request) => request === 'POST /session/refresh')).toHaveLength(1);

  w.expireNewestToken();
  w.fail('POST /session/refresh', { status: 503 });
  await act(() => w.make.cargo());
  await sees("You're offline");
  await sees('Quantities');

  w.fail('POST /session/refresh', { status: 401 });
  await sees(/^Your session has ended/);
  expect(await snapshot()).toBeNull();
  await signIn('viewerA');
  await sees('Quantities');
});

it('gives up on a slow read after 15 s and offers a retry', async () => {
  await w.make.cargo();
  const limits = new Set();
  function hurried(config) {
    limits.add(config.timeout);
    return adapterFor(w)({ ...config, timeout: config.timeout / 5 });
  }
  await open('viewerA', '/cargoes', { adapter: hurried });
  await sees('OT-1001');
  w.fail('GET /cargoes/', { hold: new Promise(() => {}) });
  await tap('OT-1001');
  await sees('The server is taking too long to answer');
  expect([...limits]).toEqual([15_000]);
  await tap('Retry');
  await sees('Quantities');
});

it('shows a failure as a failure, not as zeros', async () => {
  w.fail('GET /dashboard', { status: 500, times: 99 });
  await open('viewerA');
  await sees('This could not be loaded');
  await seesNo('Vessels at sea');
});

it('starts offline from its snapshot, blocks writes, and recovers by itself', async () => {
  await w.make.cargo({ nominatedQty: 654_321 });
  await open('ops');
  await snapshotHolds('"nominatedQty":654321');
  screen.unmount();

  w.setOffline(true);
  startApp('/cargoes');
  await sees('OT-1001');
  await sees("You're offline");
  expect(screen.getByLabelText('Nominate cargo')).toBeDisabled();
  w.setOffline(false);
  await w.make.cargo();
  await sees('OT-1002');
});

it('drops a record that answers 404 from the snapshot', async () => {
  await open('viewerA', `/contracts/${(await w.make.contract({ terms: 'Confidential' })).id}`);
  await snapshotHolds('Confidential');
  await act(async () =>
    w.ops.patch(`/contracts/${(await w.ops.items('/contracts'))[0].id}`, { companyId: w.b.id }),
  );
  await sees('Not available');
  await waitFor(async () => expect(await snapshot()).not.toContain('Confidential'));
});

it('shows nothing of a user who signed out mid-request to the next', async () => {
  await w.make.cargo();
  let release;
  w.fail('GET /cargoes', { hold: new Promise((resolve) => (release = resolve)) });
  await open('viewerA', '/settings');
  await tap('Sign out');
  await signIn('viewerB');
  await tap('Cargoes');
  await act(async () => release());
  await sees('No cargoes yet');
  await snapshotHolds('/cargoes');
  expect(await snapshot()).not.toContain('OT-1001');
});

it('bounds the snapshot, keeping the main lists’ first pages before anything newer', () => {
  const query = (url, dataUpdatedAt, data) => ({
    queryKey: ['scope', { url }],
    state: { data, dataUpdatedAt },
  });
  const records = Array.from({ length: 500 }, (_, index) =>
    query(`/cargoes/${index}`, index + 1, { text: 'x'.repeat(5000) }),
  );
  const kept = boundedQueries([...records, query('/cargoes', 0, { pages: [1, 2], pageParams: [null, 'a'] })]);
  expect(JSON.stringify(kept).length).toBeLessThan(660_000);
  expect(kept[0].state.data.pages).toEqual([1]);
  expect(kept[1].queryKey[1].url).toBe('/cargoes/499');
});
