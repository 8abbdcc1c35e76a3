import { staffAnd } from '@outturn/domain/api/live';
import { checkOpen, checkWithdrawable } from '@outturn/domain/cargoes/rules';
import { isOpen } from '@outturn/domain/cargoes/stages';
import {
  attachingTo,
  DOCUMENT_HISTORY_FIELDS,
  documentLabel,
  mayOpen,
  NO_FILE,
} from '@outturn/domain/documents/rules';
import { changesIn } from '@outturn/domain/edits';
import { found, refusal } from '@outturn/domain/refusal';
import { raise } from './alerts.js';
import { cargoes, documentAlerts, documents, getCargo } from './cargoes.js';
import { keepHistory } from './history.js';
import { pageOf } from './table.js';

function afterSaving(call, action, before, after = {}) {
  const document = { ...before, ...after };
  const cargo = getCargo(call, document.cargoId);
  keepHistory(call, DOCUMENT_HISTORY_FIELDS, {
    action,
    before,
    after,
    recordId: cargo.id,
    companyId: cargo.companyId,
    subject: documentLabel(document),
  });
  raise(call, documentAlerts(cargo, call.now));
  call.announce('cargo', cargo.id, staffAnd(cargo.companyId));
  return after;
}

function getChangeable(call, check = checkWithdrawable) {
  const document = documents.get(call);
  check(getCargo(call, document.cargoId), document);
  return document;
}

export default {
  'GET /cargoes/:id/documents': (call) => pageOf(getCargo(call).documents, call.query),
  'POST /cargoes/:id/documents'(call) {
    const { id: cargoId, companyId } = cargoes.get(call);
    return afterSaving(
      call,
      'documentAdded',
      undefined,
      documents.add(call, { ...call.body, cargoId, companyId, filedLate: !isOpen(cargoes.get(call)) }),
    );
  },
  'GET /documents/:id': documents.get,
  'PATCH /documents/:id'(call) {
    const before = getChangeable(call, checkOpen);
    return afterSaving(call, 'documentChanged', before, documents.update(call, changesIn(before, call.body)));
  },
  'DELETE /documents/:id'(call) {
    const before = getChangeable(call);
    documents.remove(call);
    afterSaving(call, 'documentRemoved', before);
  },

  // A file is taken at its word here. Judging its content is the real server's business.
  async 'PUT /documents/:id/file'(call) {
    const before = documents.get(call).fileName ? getChangeable(call) : documents.get(call);
    const file = call.upload.get('file');
    const content = Buffer.from(await file.arrayBuffer());
    const fileType = file.name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
    return afterSaving(
      call,
      attachingTo(before),
      before,
      documents.update(call, {
        fileName: file.name,
        fileType,
        fileSize: content.length,
        uploadedAt: call.now,
        filedLate: !isOpen(cargoes.get(call, before.cargoId)),
        content,
      }),
    );
  },
  'DELETE /documents/:id/file'(call) {
    const before = getChangeable(call);
    return afterSaving(call, 'fileRemoved', before, documents.update(call, { ...NO_FILE, content: null }));
  },
  'GET /documents/:id/file'(call) {
    if (!mayOpen(call.user, documents.get(call))) throw refusal(403, 'forbidden');
    return found(documents.stored(call, call.params.id).content);
  },
};
