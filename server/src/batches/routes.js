import { historyOf } from '../history/history.js';
import { batches } from './queries.js';
import { addBatch, editBatch, removeBatch } from './service.js';

export default {
  'GET /batches': batches.page,
  'POST /batches': addBatch,
  'GET /batches/:id': batches.get,
  'PATCH /batches/:id': editBatch,
  'DELETE /batches/:id': removeBatch,
  'GET /batches/:id/history': historyOf(batches),
};
