import { historyOf } from '../history/history.js';
import { batches } from './queries.js';
import { addBatch, editBatch } from './service.js';

export default {
  'GET /batches': batches.page,
  'POST /batches': addBatch,
  'GET /batches/:id': batches.get,
  'PATCH /batches/:id': editBatch,
  'GET /batches/:id/history': historyOf(batches),
};
