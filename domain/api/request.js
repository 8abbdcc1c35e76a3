import { id } from '../fields.js';
import { found } from '../refusal.js';
import { validated } from '../validation.js';

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** A request's clean parts. An id that cannot be one answers like any other missing record. */
export const readRequest = (endpoint, { params, query, body }) => ({
  params: 'id' in params ? { id: found(id.safeParse(params.id).data) } : {},
  query: endpoint.query && validated(endpoint.query, withoutBlanks(query)),
  body: endpoint.body && validated(endpoint.body, body === undefined ? {} : body),
});
