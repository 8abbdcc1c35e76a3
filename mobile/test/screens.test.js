import { screen, waitFor } from '@testing-library/react-native';
import { create, get } from 'react-native-passkeys';
import { ADDRESSES } from '../../dev/harness/addresses';
import { SCREENS } from '../src/navigation/screens';
import { open, sees, tap, w } from './app';

const WHO = { readFinance: 'finance', writeFinance: 'finance', administer: 'admin' };

it('has exactly the screens that the browser test visits', () => {
  expect(
    Object.fromEntries(Object.values(SCREENS).map(({ path, may = 'readOperations' }) => [`/${path}`, may])),
  ).toEqual(ADDRESSES);
});

async function makeRecords() {
  const contracts = await w.make.contract();
  const cargoes = await w.make.cargoAt('at_terminal', {
    contractId: contracts.id,
    documents: [{ type: 'other' }],
  });
  const [tanks, invoices] = [await w.make.tank(), await w.make.invoice({ cargoId: cargoes.id })];
  await w.ops.post(`/vessels/${cargoes.vesselId}/positions`, { lat: 0, lon: 0, speedKn: 0, heading: 12 });
  return {
    contracts,
    cargoes,
    tanks,
    invoices,
    vessels: { id: cargoes.vesselId },
    movements: await w.ops.post(`/tanks/${tanks.id}/movements`, {
      direction: 'in',
      qty: 99_000,
      cargoId: cargoes.id,
    }),
    batches: await w.make.batch({ cargoId: cargoes.id, outputs: [{ product: 'Jet', qty: 0 }] }),
    payments: await w.finance.post('/payments', { invoiceId: invoices.id, amount: 5 }),
    ports: w.to,
    users: w.viewerA.session.user,
    companies: w.a,
    passkeys: w.a,
  };
}

// Text outside a Text component crashes a phone, though a browser shows it.
const looseText = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? looseText(child) : node.type === 'Text' ? [] : child,
  );

it.each(Object.entries(ADDRESSES))('%s renders', async (address, permission) => {
  const records = await makeRecords();
  await open(
    WHO[permission] ?? 'ops',
    address.replace(/(\w+)\/:id/, (_, area) => `${area}/${records[area].id}`),
  );
  await waitFor(() => expect(w.requests).toContain('GET /alerts/unread'));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading…').length).toBe(0));
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(
    screen.queryAllByText(/Something went wrong|Not available|could not be loaded|undefined|NaN/).length,
  ).toBe(0);
  expect(looseText({ children: [screen.toJSON()].flat() })).toEqual([]);
});

it('adds a passkey and signs in with it', async () => {
  const passkey = { id: 'AAAA', response: { clientDataJSON: 'e30' } };
  create.mockResolvedValue(passkey);
  get.mockResolvedValue(passkey);
  await open('viewerA', '/settings');
  await tap('Add a passkey');
  await sees('Never used');
  await tap('Sign out', 'Use a passkey');
  await sees('Vessels at sea');
});
