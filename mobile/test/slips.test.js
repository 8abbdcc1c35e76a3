import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { chooseFromMenu, open, sees, seesNo, tap, type, w } from './app';

it('does not deliver a cargo when the keyboard is put away', async () => {
  await open('ops', `/cargoes/${(await w.make.cargoAt('at_terminal')).id}/delivery`);
  await type({ 'Received quantity': '499,000' });
  await act(async () => fireEvent(screen.getByLabelText('Received quantity'), 'submitEditing'));
  await tap('Close', 'Discard');
  await sees('Quantities');
  expect(await w.ops.items('/cargoes')).toMatchObject([{ stage: 'at_terminal' }]);
  await tap('Back');
  await sees('Delivered, 30 days');
  expect(screen.getByLabelText('Cargoes')).toBeSelected();
});

it('asks about a tenfold loaded quantity, and offers what tanks received as the discharged one', async () => {
  const { id } = await w.make.cargoAt('at_terminal');
  await w.ops.post(`/tanks/${(await w.make.tank()).id}/movements`, {
    direction: 'in',
    qty: 90_000,
    cargoId: id,
  });
  await open('ops', `/cargoes/${id}/quantities`);
  await type({ 'Loaded quantity': '9,980,000' });
  await tap('Use the 90,000 bbl booked into tanks', 'Save');
  await sees('9,980,000 bbl loaded?');
  await tap('Go back');
  await type({ 'Loaded quantity': '998,000' });
  await tap('Save');
  await sees('908,000 bbl to go');
});

it('takes a wrong file back, and delivery waits for the right one', async () => {
  const { id } = await w.make.cargoAt('at_terminal', {
    documents: [{ type: 'bill_of_lading', required: true }],
  });
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///wrong.pdf', name: 'wrong.pdf', size: 900 }],
  });
  await open('ops', `/cargoes/${id}`);
  await chooseFromMenu('Upload: Bill of lading', 'Choose a file');
  await sees('wrong.pdf');
  await chooseFromMenu('More: Bill of lading', 'Remove the file');
  await tap('Confirm');
  await sees('Missing documents: Bill of lading');
  await seesNo(/wrong\.pdf/);
});

it('replaces a co-loaded vessel for both customers, and names them before a note goes to both', async () => {
  const { id, vesselId } = await w.make.cargoAt('loading');
  await w.make.cargoAt('loading', { vesselId, companyId: w.b.id });
  await w.make.vessel({ name: 'Skua' });
  await open('ops', `/cargoes/${id}/vessel`);
  await tap('New vessel: Choose', 'Skua', 'OT-1002 · Arab Light');
  await type({ Reason: 'Failed vetting' });
  await tap('Save');
  await seesNo('New vessel');
  await tap('Vessel', 'Add milestone', 'All fast');
  await type({ Note: 'Birch parcel first' });
  await tap('Save');
  await sees(/read by Birch Trading, Alder Refining/);
  await tap('Save anyway', 'Delete: All fast', 'Delete');
  await sees('No milestones yet');
});

it('does not let the load port’s ETA pass as the discharge port’s', async () => {
  const vessel = await w.make.vessel({ destPortId: w.from.id, eta: `${w.day(1)}T08:00:00Z` });
  await open('ops', `/cargoes/${(await w.make.cargoAt('in_transit', { vesselId: vessel.id })).id}`);
  await tap('Status and ETA');
  await type({ Reason: 'Sailed' });
  await tap('Save');
  await sees(/has no ETA for Rotterdam/);
  expect(await w.ops.items('/vessels')).toMatchObject([
    { status: 'laden_voyage', destPortId: w.to.id, eta: null },
  ]);
});

it('points out decimals in yen before it asks whether to issue', async () => {
  await open('finance', `/invoices/new?cargoId=${(await w.make.cargo()).id}`);
  await type({ Description: 'Freight', Amount: '100.5' });
  await tap('Currency: USD', 'JPY', 'Issue invoice');
  await sees('JPY has no decimals');
  await seesNo(/^Issue for/);
});

it('asks before it makes someone staff, who see every customer', async () => {
  await open('admin', `/admin/users/${w.financeA.session.user.id}/edit`);
  await tap('Finance staff', 'Save');
  await sees('Is Frits Kok one of your own staff?');
  expect((await w.financeA.get('/me')).role).toBe('customer_finance');
  await tap('Confirm');
  await waitFor(async () => expect((await w.financeA.get('/me')).role).toBe('finance_staff'));
});
