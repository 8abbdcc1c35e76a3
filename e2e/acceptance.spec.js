import { expect } from '@playwright/test';
import { DESK, personAt, test } from './support.js';

test('1. a new viewer on an empty database sees zeros and “No cargoes yet”', async ({ stack, open }) => {
  await stack.createAdmin('admin@outturn.test');
  const admin = await open('admin');
  await admin.tap('Not now', 'Admin', 'Companies', 'Create');
  await admin.type({ Name: 'Alder Refining' });
  await admin.pick('Country', 'Netherlands', 'nether');
  await admin.tap('Save', 'Add user');
  await admin.type({ Name: 'Vera Smit', 'E-mail address': 'Vera@Alder.test' });
  await admin.tap('Save');
  await stack.mailbox.waitFor(
    ({ to, subject }) => to === 'vera@alder.test' && subject === 'Welcome to Outturn',
  );

  const viewer = await open('vera@alder.test');
  await viewer.tap('Not now');
  for (const card of [
    'Vessels at sea 0',
    'Tank utilisation 0%',
    'Active batches 0',
    'Open contracts 0',
    'Nominated 0',
  ]) {
    await expect(viewer.role('button', new RegExp(`^${card}`))).toBeVisible();
  }
  await viewer.tap('Cargoes');
  await viewer.sees('No cargoes yet');
  await expect(viewer.role('button', 'Create')).toBeHidden();
});

test('2. a new cargo is nominated, and its customer sees it without touching the screen', async ({
  w,
  open,
}) => {
  const viewer = await open('viewerA', '/cargoes');
  await viewer.sees('No cargoes yet');
  const ops = await open('ops', '/cargoes');
  await ops.tap('Create');
  await ops.pick('Customer', 'Alder Refining');
  await ops.pick('Load port', 'Ras Tanura');
  await ops.pick('Discharge port', 'Rotterdam');
  await ops.type({ Grade: 'Arab Light', 'Nominated quantity': '1 000 000', 'Laycan start': w.day(10) });
  await ops.sees('Read as 1,000,000 bbl');
  await ops.tap('Save');
  await ops.sees('OT-1001', 'Nominated', /^Opens in/);
  await viewer.sees('OT-1001', '1,000,000 bbl');
});

test('3. another company’s cargo is absent, and a direct read is refused', async ({ w, open }) => {
  const cargo = await w.make.cargo();
  const viewer = await open('viewerB', '/cargoes');
  await viewer.sees('No cargoes yet');
  await viewer.page.goto(`/cargoes/${cargo.id}`);
  await viewer.sees('This record does not exist, or you cannot see it');
});

test('4. a cargo with no vessel is blocked with “Assign a vessel first”', async ({ w, open }) => {
  const path = `/cargoes/${(await w.make.cargo()).id}`;
  const ops = await open('ops', path);
  await ops.sees('Assign a vessel first');
  await ops.tap('Assign vessel');
  await ops.role('dialog', 'Assign vessel').getByRole('button', { name: 'Assign vessel' }).click();
  await expect(ops.page.getByRole('alert')).toHaveText(['Assign a vessel first', /Assign a vessel first/]);
  expect((await w.ops.get(path)).stage).toBe('nominated');
});

test('5. discharging 510,000 of 500,000 is rejected, and 250,000 shows 50%', async ({ w, open }) => {
  const ops = await open('ops', `/cargoes/${(await w.make.cargoAt('at_terminal')).id}`);
  await ops.tap('Update: Quantities');
  await ops.type({ 'Discharged quantity': '510,000' });
  await ops.tap('Save');
  await ops.sees('Exceeds loaded quantity');
  await ops.type({ 'Discharged quantity': '250,000' });
  await ops.tap('Save');
  await ops.sees('250,000 bbl', '50%');
});

test('6. 6,000 into a tank at 90,000 gives 96%, a critical alert and a push', async ({ w, open }) => {
  const tank = await w.make.tank({ name: 'T-9', balance: 90_000 });
  const viewer = await open('viewerA', '/alerts');
  const ops = await open('ops', `/tanks/${tank.id}`);
  await ops.tap('Record movement');
  await ops.type({ Quantity: '6000' });
  await ops.tap('Save');
  await viewer.page.getByRole('alert').getByText('Tank T-9 is at 96%').click();
  await viewer.sees('96,000 bbl', '96%');
  await ops.sees('96,000 bbl', '96%');
  await viewer.tap('Back');
  await viewer.sees('Critical', 'Tank T-9 is at 96%');
});

test('7. a movement out of 200,000 is rejected, and the balance is unchanged', async ({ w, open }) => {
  const ops = await open('ops', `/tanks/${(await w.make.tank({ balance: 96_000 })).id}`);
  await ops.tap('Record movement', 'Out of the tank');
  await ops.type({ Quantity: '200,000' });
  await ops.tap('Save');
  await expect(ops.page.getByRole('alert').first()).toHaveText('Only 96,000 bbl in stock');
  await ops.tap('Close', 'Discard');
  await ops.sees('96,000 bbl');
});

test('8. an ETA moved by 10 h alerts the customer, and the alert opens the vessel', async ({ w, open }) => {
  const vessel = await w.make.vessel({ name: 'Tern', eta: `${w.day(9)}T02:00:00Z` });
  await w.make.cargo({ vesselId: vessel.id });
  const ops = await open('ops', `/vessels/${vessel.id}`, { timezoneId: 'Asia/Singapore' });
  await ops.tap('Status and ETA');
  await ops.type({ ETA: `${w.day(9)}T20:00`, Reason: 'Monsoon' });
  await ops.tap('Save');
  await ops.sees('Reason: Monsoon');

  const viewer = await open('viewerA');
  await viewer.tap('Alerts, 1 unread', /Tern: ETA 10 h later/);
  await expect(viewer.page).toHaveURL(`/vessels/${vessel.id}`);
  await viewer.tap('Back');
  await expect(viewer.role('tab', 'Alerts')).toBeVisible();
});

test('9. a viewer has no Finance tab, and invoice reads are refused', async ({ w, open }) => {
  const path = `/invoices/${(await w.make.invoice()).id}`;
  const viewer = await open('viewerA');
  await expect(viewer.page.getByRole('tab')).toHaveText([/Dashboard/, /Map/, /Cargoes/, /Alerts/]);
  await viewer.page.goto(path);
  await viewer.sees('Your role does not allow this');
  expect((await w.viewerA.send('GET', path)).status).toBe(403);
});

test('10. paying 4,000 of 10,000 leaves 6,000, and 7,000 more is rejected', async ({ w, open }) => {
  const finance = await open('finance', `/invoices/${(await w.make.invoice()).id}`, { viewport: DESK });
  await finance.tap('Record payment');
  await finance.type({ Amount: '4,000' });
  await finance.page.keyboard.press('Enter');
  await finance.sees('Part paid', 'USD 6,000.00');
  await finance.tap('Record payment');
  await finance.type({ Amount: '7,000' });
  await finance.tap('Save');
  await finance.sees('Only USD 6,000.00 is outstanding');
});

test('11. reopened with no network, it shows cached lists under a banner and disables Create', async ({
  w,
  open,
}) => {
  await w.make.cargo();
  await w.make.tank({ name: 'T-9' });
  const { page } = await open('ops', '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller && /(?=.*OT-1001)(?=.*T-9)/.test(localStorage['outturn.snapshot']),
  );
  const context = page.context();
  await page.close();
  await context.setOffline(true);
  await w.stopServers();

  const ops = personAt(await context.newPage());
  await ops.page.goto('/cargoes');
  await ops.sees("You're offline", /^Last updated/, 'OT-1001');
  await expect(ops.role('button', 'Nominate cargo')).toBeDisabled();
  await ops.tap(/^OT-1001/);
  await ops.sees('1,000,000 bbl', 'Not saved on this device');
  await ops.tap('Back', 'Dashboard', 'Storage');
  await ops.sees('T-9');

  await w.addServer();
  await context.setOffline(false);
  await expect(ops.role('button', 'Add tank')).toBeEnabled();
});

test('12. delivery is blocked with the list of missing documents', async ({ w, open }) => {
  const path = `/cargoes/${(await w.make.cargoAt('at_terminal', { documents: [{ type: 'bill_of_lading', required: true }] })).id}`;
  const ops = await open('ops', path);
  await ops.sees('Missing documents: Bill of lading');
  await ops.tap('Confirm delivery');
  await ops.type({ 'Received quantity': '499,000' });
  await ops.tap('Confirm delivery');
  await expect(ops.page.getByRole('alert')).toContainText('Missing documents: Bill of lading');
  expect((await w.ops.get(path)).stage).toBe('at_terminal');
});
