import { cargoes } from '../cargoes/queries.js';
import { receiveFile, sendFile } from './files.js';
import { documents } from './queries.js';
import { addDocument, attachFile, editDocument, removeDocument, removeFile } from './service.js';

export default {
  'GET /cargoes/:id/documents': (call) => documents.pageOf(call, cargoes, 'd.cargo_id'),
  'POST /cargoes/:id/documents': addDocument,
  'GET /documents/:id': documents.get,
  'PATCH /documents/:id': editDocument,
  'DELETE /documents/:id': removeDocument,
  'GET /documents/:id/file': sendFile,
  'DELETE /documents/:id/file': removeFile,

  async 'PUT /documents/:id/file'(call) {
    const file = await receiveFile(call.request);
    return call.transact((write) => attachFile(write, file));
  },
};
