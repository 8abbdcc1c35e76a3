import { contracts } from './queries.js';
import { addContract, editContract, removeContract } from './service.js';

export default {
  'GET /contracts': contracts.page,
  'POST /contracts': addContract,
  'GET /contracts/:id': contracts.get,
  'PATCH /contracts/:id': editContract,
  'DELETE /contracts/:id': removeContract,
};
