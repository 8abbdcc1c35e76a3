import sharp from 'sharp';
import { expect, it } from 'vitest';
import { pdfOf, uploadOf } from '../../../dev/harness/files.js';
import { refusalOf, useServer } from '../../../dev/harness/suite.js';

const w = useServer();

const newPath = async () =>
  `/documents/${(await w.make.cargo({ documents: [{ type: 'other' }] })).documents[0].id}/file`;
const photo = () => sharp({ create: { width: 400, height: 200, channels: 3, background: 'navy' } }).jpeg();

it('judges a file by its content, and gives a PDF back byte for byte', async () => {
  const [path, pdf] = [await newPath(), await pdfOf('Bill')];
  expect(await w.ops.put(path, uploadOf(pdf, 'connaissement%20n°1 提单.jpg'))).toMatchObject({
    fileName: 'connaissement n°1 提单.pdf',
    fileType: 'application/pdf',
  });
  const { body, headers } = await w.viewerA.send('GET', path);
  expect(body).toEqual(pdf);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'content-disposition': expect.stringMatching(/^attachment; filename=/),
  });
});

it('keeps an invoice copy’s own file name from those who may not open it', async () => {
  const cargo = await w.make.cargo({ documents: [{ type: 'invoice_copy' }] });
  await w.ops.put(
    `/documents/${cargo.documents[0].id}/file`,
    uploadOf(await pdfOf('Invoice'), 'USD 81,250,000.pdf'),
  );
  expect((await w.viewerA.get(`/cargoes/${cargo.id}`)).documents[0].fileName).toBe(`${cargo.reference}.pdf`);
});

it('turns a photo upright and drops its location', async () => {
  const path = await newPath();
  const taken = await photo()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 54/1 0/1' } })
    .toBuffer();
  expect((await sharp(taken).metadata()).exif).toBeDefined();
  await w.ops.put(path, uploadOf(taken, 'photo.jpg'));
  const { exif, width, height } = await sharp(await w.ops.get(path)).metadata();
  expect({ exif, width, height }).toEqual({ exif: undefined, width: 200, height: 400 });
});

it('refuses what is no document, is damaged or is too large, and keeps the file it had', async () => {
  const [path, pdf] = [await newPath(), await pdfOf('Bill')];
  await w.ops.put(path, uploadOf(pdf, 'bill.pdf'));
  const refusalFor = (bytes) => refusalOf(w.ops.put(path, uploadOf(bytes, 'bill.pdf')));
  expect((await refusalFor('<script>alert(1)</script>')).code).toBe('notDocument');
  expect((await refusalFor('')).code).toBe('notDocument');
  expect((await refusalFor((await photo().toBuffer()).subarray(0, 100))).code).toBe('damagedPhoto');
  expect(await refusalFor(Buffer.concat([pdf, Buffer.alloc(20 * 1024 * 1024)]))).toMatchObject({
    status: 413,
    message: 'This is larger than the limit of 20 MB',
  });
  expect(
    (await refusalOf(w.ops.put(path, '--x\r\nbroken', { 'content-type': 'multipart/form-data; boundary=x' })))
      .field,
  ).toBe('file');
  expect(await w.ops.get(path)).toEqual(pdf);
});
