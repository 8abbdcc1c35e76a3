import { ports } from './queries.js';
import { addPort, editPort, listTimeZones, removePort } from './service.js';

export default {
  'GET /ports': ports.page,
  'POST /ports': addPort,
  'GET /ports/:id': ports.get,
  'PATCH /ports/:id': editPort,
  'DELETE /ports/:id': removePort,
  'GET /time-zones': listTimeZones,
};
