import { ENDPOINTS } from '@outturn/domain/api/endpoints';
import { beforeAll, expect, it } from 'vitest';
import { createClient } from '../../dev/harness/client.js';
import { useServer } from '../../dev/harness/suite.js';
import { makeSamples } from './samples.js';

const w = useServer();

const READERS = ['viewerA', 'financeA', 'viewerB', 'financeB', 'ops', 'finance', 'admin'];
const CALLERS = [...READERS, 'pending', 'feed', 'nobody'];

// Written out apart from the permissions in the code, so that a slip in either shows.
const TABLE = [
  [
    CALLERS,
    'GET /health, POST /session/passcode, POST /session/challenge, POST /session, POST /session/refresh',
  ],
  [
    [...READERS, 'pending'],
    `GET /me, PATCH /me, PUT /me/push-token, GET /passkeys, POST /passkeys/challenge, POST /passkeys,
    PATCH /passkeys/:id, DELETE /passkeys/:id, DELETE /session, DELETE /sessions`,
  ],
  [
    READERS,
    `GET /dashboard, GET /companies, GET /companies/:id, GET /ports, GET /ports/:id, GET /time-zones, GET /fleet,
    GET /vessels, GET /vessels/:id, GET /vessels/:id/history, GET /vessels/:id/track, GET /vessels/:id/positions,
    GET /vessels/:id/milestones, GET /contracts, GET /contracts/:id, GET /cargoes, GET /cargoes/:id,
    GET /cargoes/:id/history, GET /cargoes/:id/tanks, GET /cargoes/:id/documents, GET /documents/:id,
    GET /documents/:id/file, GET /terminals, GET /tanks, GET /tanks/:id, GET /tanks/:id/summary,
    GET /tanks/:id/levels, GET /tanks/:id/movements, GET /movements/:id, GET /batches, GET /batches/:id,
    GET /batches/:id/history, GET /alerts, GET /alerts/unread, POST /alerts/read`,
  ],
  [
    ['ops'],
    `POST /ports, PATCH /ports/:id, DELETE /ports/:id, POST /vessels, PATCH /vessels/:id, DELETE /vessels/:id,
    POST /vessels/:id/positions, POST /vessels/:id/milestones, POST /contracts, PATCH /contracts/:id,
    DELETE /contracts/:id, POST /cargoes, PATCH /cargoes/:id, POST /cargoes/:id/documents, PATCH /documents/:id,
    DELETE /documents/:id, PUT /documents/:id/file, POST /tanks, PATCH /tanks/:id, DELETE /tanks/:id,
    POST /tanks/:id/movements, POST /movements/:id/correction, POST /batches, PATCH /batches/:id,
    DELETE /batches/:id, POST /vessels/:id/replacement, DELETE /milestones/:id, DELETE /documents/:id/file`,
  ],
  [['ops', 'feed'], 'POST /positions'],
  [['ops', 'admin'], 'POST /alerts'],
  [
    ['financeA', 'financeB', 'finance'],
    'GET /invoices, GET /invoices/totals, GET /invoices/:id, GET /invoices/:id/history, GET /payments, GET /payments/:id',
  ],
  [
    ['finance'],
    'POST /invoices, PATCH /invoices/:id, DELETE /invoices/:id, POST /payments, POST /payments/:id/reversal',
  ],
  [
    ['admin'],
    `POST /companies, PATCH /companies/:id, DELETE /companies/:id, GET /users, POST /users, GET /users/:id,
    PATCH /users/:id, DELETE /users/:id, GET /users/:id/history, GET /feed-keys, POST /feed-keys,
    DELETE /feed-keys/:id`,
  ],
];
const ROWS = TABLE.flatMap(([allowed, names]) => names.split(/,\s+/).map((name) => [name, allowed]));

let samples;
beforeAll(async () => {
  samples = await makeSamples(w);
  w.feed = createClient(w.transport, { token: samples.records['feed-keys'].key });
  w.nobody = createClient(w.transport);
});

it('covers every route that the server publishes', async () => {
  const { paths } = await w.nobody.get('/openapi.json');
  const published = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace('{id}', ':id')}`,
    ),
  );
  expect(ROWS.map(([name]) => name).sort()).toEqual(published.sort());
});

function expectedStatus(name, allowed, who) {
  if (!allowed.includes(who)) return who === 'nobody' ? 401 : 403;
  if (name.startsWith('GET'))
    return name.includes(':id') && who.endsWith('B') && !name.includes('/ports') ? 404 : 200;
  if (name.startsWith('DELETE') && name.includes(':id')) return 404;
  return ENDPOINTS[name].body || ENDPOINTS[name].upload ? 422 : 200;
}

// Those who may write send what cannot be stored, and delete what is not there: passing the guard is the point.
it.each(ROWS)('%s', async (name, allowed) => {
  const [method, route] = name.split(' ');
  const statuses = {};
  for (const who of CALLERS) {
    const path =
      method === 'DELETE' && allowed.includes(who)
        ? route.replace(':id', crypto.randomUUID())
        : samples.pathOf(route);
    statuses[who] = (
      await w[who].send(method, path, ['GET', 'DELETE'].includes(method) ? undefined : { nonsense: true })
    ).status;
    if (name.startsWith('DELETE /session') && statuses[who] === 200)
      w[who] = await w.signIn(w[who].session.user.email);
  }
  expect(statuses).toEqual(
    Object.fromEntries(CALLERS.map((who) => [who, expectedStatus(name, allowed, who)])),
  );
});

it('shows another customer nothing of these records in any list', async () => {
  const { ports: _ports, ...ofCompanyA } = samples.records;
  const secrets = new RegExp([...Object.values(ofCompanyA).map(({ id }) => id), 'Alder'].join('|'));
  const lists = ROWS.filter(([name, allowed]) => /^GET [^:]+$/.test(name) && allowed.includes('financeB'));
  for (const [name] of lists)
    expect(JSON.stringify(await w.financeB.get(name.slice(4))), name).not.toMatch(secrets);
});
