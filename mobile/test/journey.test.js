import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { chooseFromMenu, open, pickDate, sees, seesNo, signIn, tap, type, w } from './app';

it('takes a cargo from nomination to delivery, for its own customer’s eyes only', async () => {
  await w.make.vessel({ name: 'Tern' });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///bill.pdf', name: 'bill.pdf', size: 900 }] });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///1.jpg', fileName: 'scan.jpg', fileSize: 900 }],
  });

  await open('ops');
  await tap(
    'Cargoes',
    'Create',
    'Customer: Choose',
    'Alder Refining',
    'Load port: Choose',
    'Ras Tanura',
    'Discharge port: Choose',
    'Rotterdam',
    'Certificate of quality',
  );
  await type({ Grade: 'Arab Light', 'Nominated quantity': '1,000,000' });
  await pickDate('Laycan start', w.day(10));
  await tap(
    'Save',
    'Assign vessel',
    'Vessel: Choose',
    'Tern',
    'Assign vessel',
    'Start loading',
    'Confirm',
    'Mark in transit',
  );
  await type({ 'Loaded quantity': '998 500' });
  await tap('Mark in transit', 'Store offshore', 'Confirm');
  await seesNo('Store offshore');
  await tap('Mark at terminal', 'Confirm', 'Start refining', 'Confirm');
  await sees('Missing documents: Bill of lading, Certificate of quality');

  await chooseFromMenu('Upload: Certificate of quality', 'Choose a photo');
  await sees('scan.jpg');
  await tap('Confirm delivery');
  await type({ 'Received quantity': '996,900' });
  await tap('Confirm delivery');
  await chooseFromMenu('Upload: Bill of lading', 'Choose a file');
  await seesNo('Missing documents: Bill of lading');
  await tap('Confirm delivery');
  await seesNo('Confirm delivery');
  await sees('Outturn −1,600 bbl · −0.16%');
  expect(await w.viewerA.items('/cargoes')).toMatchObject([
    { stage: 'delivered', laycanStart: w.day(10), receivedQty: 996_900 },
  ]);

  await tap('Back', 'Dashboard', 'Your profile and settings', 'Sign out');
  await signIn('viewerB');
  await tap('Cargoes');
  await sees('No cargoes yet');
});
