import { expect } from '@playwright/test';
import sharp from 'sharp';
import { pdfOf } from '../dev/harness/files.js';
import { DESK, test } from './support.js';

test('a cargo goes through every stage, three tanks and the refinery to delivery', async ({ w, open }) => {
  const documents = ['bill_of_lading', 'certificate_of_quality'].map((type) => ({ type, required: true }));
  const path = `/cargoes/${(await w.make.cargo({ documents })).id}`;
  for (const name of ['Tern', 'Skua']) await w.make.vessel({ name });
  for (const name of ['North', 'South', 'West']) await w.make.tank({ name, capacity: 500_000 });
  await w.ops.patch('/me', { alertPrefs: { cargo_update: false, operational: false } });
  const ops = await open('ops', path, { viewport: DESK });

  await ops.tap('Assign vessel');
  await ops.pick('Vessel', 'Tern');
  await ops.tap('Assign vessel', 'Replace vessel');
  await ops.pick('New vessel', 'Skua');
  await ops.type({ Reason: 'Engine trouble' });
  await ops.tap('Save', 'Start loading', 'Confirm', 'Mark in transit');
  await ops.type({ 'Loaded quantity': '1,000,000' });
  await ops.tap('Mark in transit', 'Store offshore', 'Confirm');
  await expect(ops.role('button', 'Store offshore')).toBeHidden();
  await ops.tap('Mark at terminal', 'Confirm');

  for (const [tank, Quantity] of [
    ['North', '400,000'],
    ['South', '350,000'],
    ['West', '24,400'],
  ]) {
    await ops.tap('Record movement');
    await ops.pick('Tank', tank);
    await ops.type({ Quantity });
    await ops.tap('Save');
  }
  await ops.tap(/^West/, 'Correct: +24,400 bbl');
  await ops.type({ 'Right quantity': '244,000', Reason: 'Dropped a zero' });
  await ops.tap('Save', 'Back');
  await ops.sees('400,000 bbl', '350,000 bbl', '244,000 bbl');

  await ops.tap('Start refining', 'Confirm', 'Add batch', 'Add output');
  await ops.type({ 'Crude intake': '900,000', Product: 'Gasoline', Quantity: '1,000,000' });
  await ops.tap('Save', 'Save anyway', 'Start', 'Confirm', 'Complete', 'Confirm');
  await ops.sees('Completed', '90%', '111.1%');
  await ops.tap('Back');

  const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await ops.upload('Upload: Bill of lading', {
    name: 'bill.pdf',
    mimeType: 'application/pdf',
    buffer: await pdfOf('Bill of lading'),
  });
  await ops.sees('bill.pdf');
  await expect(ops.text(/^(Uploading|Processing)/)).toBeHidden();
  await ops.upload('Upload: Certificate of quality', {
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
    buffer: photo,
  });
  const [viewer] = await Promise.all([
    ops.page.waitForEvent('popup'),
    ops.tap('Certificate of quality scan.jpg'),
  ]);
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await viewer.close();

  await ops.tap('Confirm delivery');
  await ops.type({ 'Received quantity': '994,000' });
  await ops.tap('Confirm delivery', 'Deliver anyway');
  await (await open('viewerA', path)).sees('Delivered', 'Skua', 'bill.pdf', 'Outturn −6,000 bbl · −0.60%');
});

test('an invoice is drafted, issued, mispaid, put right and settled, on a German keyboard', async ({
  w,
  open,
}) => {
  const finance = await open('finance', `/cargoes/${(await w.make.cargo()).id}`, { locale: 'de-DE' });
  await finance.tap('New invoice');
  await finance.type({ Description: 'Freight', Amount: '10.500,30' });
  await finance.tap('Add line');
  await finance.type({ Description: 'Rebate', Amount: '-5.00' });
  await finance.sees('Write the number like 1.250,5');
  await finance.type({ Amount: '-500' });
  await finance.tap('Save draft');
  await finance.sees('The customer does not see a draft.');
  await finance.tap('Issue invoice', 'Confirm', 'Record payment');
  await finance.type({ Amount: '400' });
  await finance.tap('Save', 'Reverse: USD 400.00');
  await finance.type({ Reason: 'Typo' });
  await finance.tap('Reverse payment');
  await finance.sees('Reversed');
  await finance.tap('Record payment', 'Full amount', 'Save');
  await (await open('financeA', '/invoices')).sees('You owe', 'USD 10,000.30', 'Settled in full');
});

test('a stale edit shows the newer record and keeps what was typed, by keyboard alone', async ({
  w,
  open,
}) => {
  const path = `/cargoes/${(await w.make.cargo()).id}`;
  const ops = await open('ops', path, { viewport: DESK });
  await ops.role('button', 'Edit').press('Enter');
  await ops.type({ Grade: 'Arab Heavy' });
  await ops.page.keyboard.press('Escape');
  await ops.role('button', 'Keep editing').press('Enter');

  await w.ops.patch(path, { nominatedQty: 900_000 });
  await ops.role('textbox', 'Grade').press('Enter');
  await ops.sees('Nominated quantity: 1,000,000 bbl → 900,000 bbl');
  await ops.role('textbox', 'Grade').press('Enter');
  await expect.poll(() => w.ops.get(path)).toMatchObject({ grade: 'Arab Heavy', nominatedQty: 900_000 });
});

test('imported positions move a customer’s marker, and a route is planned by pasting and tapping', async ({
  w,
  open,
}) => {
  const vessel = await w.make.vessel({ name: 'Tern', destPortId: w.to.id });
  await w.make.cargo({ vesselId: vessel.id });
  const viewer = await open('viewerA', '/map');
  await viewer.sees(/^A vessel appears here/);

  const ops = await open('ops', '/vessels', { viewport: DESK });
  await ops.tap('Import positions');
  await ops.upload('Choose a file', {
    name: 'ais.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`IMO;Timestamp;Lat;Lon;SOG\n${vessel.imo};01/02/2024 10:00;45,5;-9,5;12,5`),
  });
  await ops.tap('Day comes first', 'Done');
  await viewer.tap('Tern');
  await viewer.sees('12.5 kn');

  await ops.tap(/^Tern/, 'Add position');
  await ops.type({ Latitude: "48°30.0'N", Longitude: "6°00.0'W", Speed: '9' });
  await ops.tap('Save', 'Plan route');
  await viewer.sees('9 kn');
  await ops.type({ Waypoints: "48.5, -6\n50°00'N 2°30'W" });
  await ops
    .role('dialog', 'Plan route')
    .locator('.leaflet-container')
    .click({ position: { x: 60, y: 60 } });
  await ops.tap('Save');
  await ops.sees('3 waypoints');

  await viewer.tap('Close', 'Rotterdam');
  await viewer.sees('Netherlands', 'NLRTM', 'Vessels due');
  await viewer.tap('Close', 'Product', 'LPG');
  await viewer.sees('0 vessels');
});

test('a tank added from its picker is chosen, and takes no more than the cargo has left', async ({
  w,
  open,
}) => {
  const cargo = await w.make.cargoAt('at_terminal');
  await w.ops.patch(`/cargoes/${cargo.id}`, { loadedQty: 90_000 });
  await w.ops.post(`/tanks/${(await w.make.tank()).id}/movements`, {
    direction: 'in',
    qty: 60_000,
    cargoId: cargo.id,
  });
  const ops = await open('ops', `/cargoes/${cargo.id}`, { viewport: DESK });
  await ops.tap('Record movement', /^Tank: /, 'Add tank');
  await ops.type({ Terminal: 'Botlek', 'Tank name': 'B-2', Capacity: '500,000' });
  await ops.tap('Save');
  await ops.sees('B-2 · Botlek', 'Use maximum: 30,000 bbl');
  await ops.type({ Quantity: '300,000' });
  await ops.sees('Only 30,000 bbl of OT-1001 is not yet in a tank.');
});

test('the browser’s Back withdraws a question about the screen that it leaves', async ({ w, open }) => {
  const { id } = await w.make.cargoAt('vessel_assigned');
  const ops = await open('ops', '/cargoes');
  await ops.tap(/^OT-1001/, 'Start loading');
  await expect(ops.role('button', 'Confirm')).toBeVisible();
  await ops.page.goBack();
  await expect(ops.role('button', 'Confirm')).toBeHidden();
  expect((await w.ops.get(`/cargoes/${id}`)).stage).toBe('vessel_assigned');
});
