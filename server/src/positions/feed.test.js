import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClient } from '../../../dev/harness/client.js';
import { refusalOf, useServer } from '../../../dev/harness/suite.js';

const w = useServer();
const CSV = { 'content-type': 'text/csv' };

/** Imports a file in which § stands for a new vessel's IMO number. */
async function importing(text, query = '', headers = CSV) {
  const { id, imo } = await w.make.vessel();
  const outcome = await w.ops.post(`/positions${query}`, text.replaceAll('§', imo), headers);
  return { ...outcome, vessel: await w.ops.get(`/vessels/${id}`) };
}

it.each([
  ['NOAA’s names', 'MMSI,BaseDateTime,LAT,LON,SOG,IMO\n1,2024-03-15T14:30:00,51.5,-4.25,12.5,IMO§'],
  [
    'Danish names, day first',
    '# Timestamp,IMO,Latitude,Longitude,SOG\r\n15/03/2024 14:30:00,§,51.5,-4.25,12.5\r\n',
  ],
  [
    'semicolons and decimal commas',
    '\uFEFFimo_nr;date_time_utc;lon;lat;sog\n§;15.03.2024 14:30;-4,25;51,5;12,5',
  ],
  [
    'tabs and an empty cell',
    'Name\tIMO\tTime (UTC)\tLat\tLng\tSpeed [kn]\n\t§\t2024-03-15 16:30:00 +02:00\t51.5\t-4.25\t12.5',
  ],
  [
    'a title, empty rows and quotes',
    'Fleet report, March\n\n"IMO","Name","Timestamp","Lat","Lon","Speed"\n,,,\n"§","A, ""B""\nC","3/15/24 2:30 PM","51.5","-4.25","12.5"\n\n',
  ],
  [
    'date and time apart, in minutes',
    "imo, date, time, lat, lon, speed\r§, 15-Mar-2024, 14:30, 51°30'N, 4°15'W, 12.5",
  ],
  ['a spreadsheet’s unformatted time', 'imo;timestamp;lat;lon;speed\n§;45366,6041666667;51,5;-4,25;12,5'],
  ['Unix time', 'imo,timestamp,lat,lon,speed\n§.0,1710513000,51.5,-4.25,12.5'],
])('reads a file with %s', async (_, text) => {
  expect(await importing(text)).toMatchObject({
    stored: 1,
    skipped: 0,
    vessel: { lat: 51.5, lon: -4.25, speedKn: 12.5, positionAt: '2024-03-15T14:30:00.000Z' },
  });
});

it('skips each bad row with its line and reason, and keeps the rest', async () => {
  const rows = [
    '10:00,1,1,A',
    '10:01,91,181,A',
    '10:02,,1,A',
    '10:03,2,2,"Unclosed',
    '10:04,95,1,A',
    '25:00,1,1,A',
    '10:06,1,5,2,5,A',
    '10:07,3,3,A',
  ];
  const outcome = await importing(
    [
      'Title',
      'imo,time,lat,lon,name',
      ...rows.map((row) => `§,2024-03-15 ${row}`),
      '§,2190-01-01 00:00,9,9,A',
    ].join('\n'),
  );
  expect(outcome).toMatchObject({ stored: 3, skipped: 6, vessel: { lat: 3 } });
  expect(outcome.problems.map(({ line, code }) => `${line} ${code}`)).toEqual([
    '4 noPosition',
    '5 noPosition',
    '7 badLatitude',
    '8 badTime',
    '9 extraCells',
    '11 futureTime',
  ]);
});

it('asks for the date order unless the file proves it, however far down', async () => {
  const ambiguous = `imo,time,lat,lon\n${'§,01/02/2024 10:00,1,1\n'.repeat(5000)}`;
  expect(await refusalOf(importing(ambiguous))).toMatchObject({
    field: 'dateOrder',
    message: expect.stringContaining('“01/02/2024 10:00” on line 2'),
  });
  expect((await importing(ambiguous, '?dateOrder=mdy')).vessel.positionAt).toBe('2024-01-02T10:00:00.000Z');
  expect(await importing(`${ambiguous}§,13/01/2024 10:00,2,2`)).toMatchObject({
    stored: 2,
    repeated: 4999,
    vessel: { positionAt: '2024-02-01T10:00:00.000Z' },
  });
});

it('names the columns that it cannot find, and keeps what came before broken JSON', async () => {
  expect((await refusalOf(importing('imo,when,lat,x\n§,1,2,3'))).message).toMatch(
    /^No column was found for: Time of report, Longitude\./,
  );
  const cutOff = await importing('[{"imo":"§","time":"2024-03-15T10:00Z","lat":1,"lon":2},{"imo":', '', {
    'content-type': 'application/json',
  });
  expect(cutOff).toMatchObject({ stored: 1, problems: [{ line: 2, code: 'brokenJson' }] });
});

it('never fails on a mangled file', async () => {
  const { imo } = await w.make.vessel();
  const pieces = fc.constantFrom(
    imo,
    ',',
    ',',
    ',',
    ';',
    '"',
    '\n',
    '\r',
    '\0',
    '2024-03-15 10:00',
    '31/12/24 1:00',
    '51.5',
    '-1e999',
    '°',
    '{',
    '}',
    ']',
    '[',
    ':',
    '"lat"',
    'null',
  );
  const mangled = fc.array(fc.oneof(pieces, pieces, fc.string({ unit: 'binary', maxLength: 4 })), {
    minLength: 10,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(
      mangled,
      fc.constantFrom(['imo,time,lat,lon\n', CSV], ['[', { 'content-type': 'application/json' }]),
      async (parts, [start, headers]) => {
        expect([200, 422]).toContain(
          (await w.ops.send('POST', '/positions', start + parts.join(''), headers)).status,
        );
      },
    ),
    { seed: 180, numRuns: 300 },
  );
});

it('thins a long track and keeps both its ends', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => `§,${1_710_000_000 + index * 61},${index / 100},0`);
  const { points } = await w.ops.get(
    `/vessels/${(await importing(['imo,time,lat,lon', ...rows].join('\n'))).vessel.id}/track`,
  );
  expect([points.length, points[0], points.at(-1)]).toEqual([601, [0, 0], [29.99, 0]]);
});

it('takes a feed key until it is revoked', async () => {
  const { imo } = await w.make.vessel({ status: 'ballast' });
  const { id, key } = await w.admin.post('/feed-keys', { name: 'AIS' });
  const send = () =>
    createClient(w.transport, { token: key }).send('POST', '/positions', [
      { imo, reportedAt: '2024-03-15T10:00:00Z', lat: 1, lon: 2 },
    ]);
  expect((await send()).body.stored).toBe(1);
  expect(await w.admin.items('/feed-keys')).toEqual([
    { id, name: 'AIS', createdAt: expect.any(String), lastUsedAt: expect.any(String) },
  ]);
  await w.admin.delete(`/feed-keys/${id}`);
  expect((await send()).status).toBe(401);
});
