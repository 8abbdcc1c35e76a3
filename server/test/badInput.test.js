import { ENDPOINTS } from '@outturn/domain/api/endpoints';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { useServer } from '../../dev/harness/suite.js';
import { makeSamples } from './samples.js';

const w = useServer();
let samples;
beforeAll(async () => void (samples = await makeSamples(w)));

const JSON_TYPE = { 'content-type': 'application/json' };
const NESTED = '['.repeat(5000) + ']'.repeat(5000);

// As JSON text, since JavaScript cannot write some of them.
const NEVER_VALID = ['1e999', '"a\\u0000b\\ud800"', `"${'x'.repeat(5000)}"`, NESTED, '{"toString":1}'];
const ODD = [
  'null',
  'true',
  '0',
  '-1',
  '1e308',
  '1e-7',
  '999999999999999',
  '""',
  '"NaN"',
  '"2027-02-30"',
  '"0000-01-01"',
  '"9999-12-31T23:59:59-23:59"',
  `"'; drop table cargoes; --%{x}$&"`,
  `"${crypto.randomUUID()}"`,
  '[]',
  '[null]',
  '{}',
];
const RANDOM = fc.sample(fc.json({ maxDepth: 2 }), { seed: 20_270_107, numRuns: 4 });
const cursorOf = (json) => Buffer.from(json).toString('base64url');
const QUERY_VALUES = [
  '%00',
  '-1',
  '1e99',
  'NaN',
  ',',
  '%5C',
  '%ED%A0%80',
  'x'.repeat(3000),
  '2199-12',
  'true',
  ...['[1e99]', '["\\u0000","x"]', '[null]', '{}'].map(cursorOf),
];

const clientFor = ({ may }) =>
  ({ administer: w.admin, readFinance: w.finance, writeFinance: w.finance })[may] ?? w.ops;
const endpoints = (has) =>
  Object.entries(ENDPOINTS)
    .filter(([name, endpoint]) => has(endpoint, name))
    .map(([name, endpoint]) => [...name.split(' '), endpoint]);
const stored = () =>
  w.sql(
    'select (select count(*) from history) as history, (select count(*) from movements) as movements, (select count(*) from alerts) as alerts',
  );

it.each(endpoints(({ body }) => body))(
  '%s %s names a bad field and never fails',
  async (method, route, endpoint) => {
    const send = (text) => clientFor(endpoint).send(method, samples.pathOf(route), text, JSON_TYPE);
    const withField = (field, json) =>
      JSON.stringify({ ...samples.bodyOf(route, endpoint.body), [field]: '§' }).replace('"§"', () => json);

    for (const field of Object.keys(endpoint.body.shape)) {
      const before = await stored();
      for (const json of NEVER_VALID) {
        const { status, body } = await send(withField(field, json));
        if (field === 'refreshToken') expect([401, 422]).toContain(status);
        else
          expect(
            [status, body.details?.map((detail) => detail.field.split('.')[0])],
            `${field}: ${json.slice(0, 30)}`,
          ).toEqual([422, expect.arrayContaining([field])]);
      }
      expect(await stored()).toEqual(before);
      for (const json of [...ODD, ...RANDOM])
        expect((await send(withField(field, json))).status, `${field}: ${json}`).toBeLessThan(500);
    }
    for (const text of ['', '{', 'NaN', 'null', '[]', '"text"', NESTED, '{"__proto__":{"a":1}}'])
      expect([400, 422], text.slice(0, 30)).toContain((await send(text)).status);
  },
);

it.each(endpoints(({ query, upload }) => query && !upload))(
  '%s %s bears any query',
  async (method, route, endpoint) => {
    for (const name of Object.keys(endpoint.query.shape)) {
      for (const value of [...QUERY_VALUES, `a&${name}=b`]) {
        expect([200, 422], `${name}=${value}`).toContain(
          (await clientFor(endpoint).send(method, `${samples.pathOf(route)}?${name}=${value}`)).status,
        );
      }
    }
  },
);

it.each(endpoints((_, name) => name.includes(':id')))(
  '%s %s treats a bad id as missing',
  async (method, route, endpoint) => {
    for (const id of ['1', 'undefined', '%00', "'"])
      expect((await clientFor(endpoint).send(method, route.replace(':id', id))).status).toBe(404);
  },
);

it('refuses an oversized body, a foreign type and a broken address in the usual shape', async () => {
  expect(await w.ops.send('POST', '/cargoes', { grade: 'x'.repeat(1_100_000) })).toMatchObject({
    status: 413,
    body: { message: 'This is larger than the limit of 1 MB' },
  });
  expect(await w.ops.send('POST', '/cargoes', '<a/>', { 'content-type': 'text/xml' })).toMatchObject({
    status: 415,
    body: { code: 'unsupportedType' },
  });
  expect(await w.ops.send('GET', '/cargoes/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { details: expect.any(Array) },
  });
  expect(await w.ops.send('GET', '/nothing')).toMatchObject({ status: 404, body: { code: 'notFound' } });
});
