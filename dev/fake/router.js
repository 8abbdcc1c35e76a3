import { may } from '@outturn/domain/access';
import { ENDPOINTS } from '@outturn/domain/api/endpoints';
import { readRequest } from '@outturn/domain/api/request';
import { found, refusal } from '@outturn/domain/refusal';
import alerts from './alerts.js';
import batches from './batches.js';
import cargoes from './cargoes.js';
import contracts from './contracts.js';
import dashboard from './dashboard.js';
import documents from './documents.js';
import invoices from './invoices.js';
import people from './people.js';
import ports from './ports.js';
import sessions from './sessions.js';
import tanks from './tanks.js';
import vessels from './vessels.js';

export const FAKE_ROUTES = Object.assign(
  { 'GET /health': () => {} },
  alerts,
  batches,
  cargoes,
  contracts,
  dashboard,
  documents,
  invoices,
  people,
  ports,
  sessions,
  tanks,
  vessels,
);

/** The endpoint that a request is for, with its `name`, `params` and `query`. */
export function matchRoute(method, url) {
  const [path, search] = url.split('?');
  const [, collection, id, ...rest] = path.split('/');
  const name = [`${method} ${path}`, [`${method} `, collection, ':id', ...rest].join('/')].find(
    (candidate) => candidate in ENDPOINTS,
  );
  return (
    name && {
      name,
      endpoint: ENDPOINTS[name],
      params: name.includes(':id') ? { id } : {},
      query: Object.fromEntries(new URLSearchParams(search)),
    }
  );
}

export async function route(call, method, url, { body, headers }) {
  const { name, endpoint, ...parts } = found(matchRoute(method, url));
  if (endpoint.may !== 'anyone') {
    if (!call.user) throw refusal(401, 'signedOut');
    if (!may(call.user, endpoint.may)) throw refusal(403, 'forbidden');
  }
  const request = readRequest(endpoint, { ...parts, body });

  const key = headers['idempotency-key'] && `${call.user?.id} ${headers['idempotency-key']}`;
  const fingerprint = JSON.stringify([name, request]);
  const first = call.state.answers.get(key);
  if (first && first.fingerprint !== fingerprint) throw refusal(422, 'keyReused');

  const answer = first?.answer ??
    (await FAKE_ROUTES[name]({ ...call, ...request, upload: body })) ?? { ok: true };
  if (key) call.state.answers.set(key, { fingerprint, answer });
  return {
    status: endpoint.status ?? 200,
    body: endpoint.answer ? JSON.parse(JSON.stringify(answer)) : answer,
  };
}
