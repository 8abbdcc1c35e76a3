import { extname } from 'node:path';
import { staffAnd } from '@outturn/domain/api/live';
import { checkOpen, checkWithdrawable } from '@outturn/domain/cargoes/rules';
import { isOpen } from '@outturn/domain/cargoes/stages';
import {
  attachingTo,
  DOCUMENT_HISTORY_FIELDS,
  documentLabel,
  NO_FILE,
} from '@outturn/domain/documents/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import sql from 'sql-template-tag';
import { remindOfCargoes } from '../alerts/timed.js';
import { cargoes } from '../cargoes/queries.js';
import { insert, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { documents } from './queries.js';

const keepHistory = historian('cargo', DOCUMENT_HISTORY_FIELDS);

/** A cargo's lock covers its documents, so that none changes while its delivery is being judged. */
async function getLocked(call) {
  const cargo = await cargoes.getLocked(call, (await documents.get(call)).cargoId);
  return { cargo, before: await documents.get(call) };
}

async function afterSaving(call, cargo, { action, before, after = {} }) {
  keepHistory(call, {
    action,
    before,
    after,
    recordId: cargo.id,
    companyId: cargo.companyId,
    subject: documentLabel({ ...before, ...after }),
  });
  call.announce('cargo', cargo.id, staffAnd(cargo.companyId));
  await remindOfCargoes(call, sql`c.id = ${cargo.id}`);
  return after;
}

export async function addDocument(call) {
  const cargo = await cargoes.getLocked(call);
  const id = await documents.add(call, {
    ...call.body,
    cargoId: cargo.id,
    companyId: cargo.companyId,
    filedLate: !isOpen(cargo),
  });
  return afterSaving(call, cargo, { action: 'documentAdded', after: await documents.get(call, id) });
}

export async function editDocument(call) {
  const { cargo, before } = await getLocked(call);
  const changes = changesIn(before, call.body);
  if (isEmpty(changes)) return before;

  checkOpen(cargo);
  call.db.later(update('documents', before.id, changes));
  return afterSaving(call, cargo, { action: 'documentChanged', before, after: await documents.get(call) });
}

export async function removeDocument(call) {
  const { cargo, before } = await getLocked(call);
  checkWithdrawable(cargo, before);
  await documents.remove(call);
  await afterSaving(call, cargo, { action: 'documentRemoved', before });
}

export async function attachFile(call, { content, ...file }) {
  const { cargo, before } = await getLocked(call);
  const isRepeat =
    before.fileSize === content.length &&
    (await call.db.row(sql`select id from document_files where id = ${before.id} and content = ${content}`));
  if (isRepeat) return before;
  if (before.fileName) checkWithdrawable(cargo, before);
  // Those who may not open an invoice copy still see its name, which could give the amount away.
  if (before.type === 'invoice_copy') file.fileName = cargo.reference + extname(file.fileName);

  call.db.later(
    sql`${insert('document_files', { id: before.id, content })} on conflict (id) do update set content = excluded.content`,
  );
  call.db.later(
    update('documents', before.id, {
      ...file,
      fileSize: content.length,
      uploadedAt: call.now,
      filedLate: !isOpen(cargo),
    }),
  );
  return afterSaving(call, cargo, { action: attachingTo(before), before, after: await documents.get(call) });
}

export async function removeFile(call) {
  const { cargo, before } = await getLocked(call);
  if (!before.fileName) return before;
  checkWithdrawable(cargo, before);
  call.db.later(sql`delete from document_files where id = ${before.id}`);
  call.db.later(update('documents', before.id, NO_FILE));
  return afterSaving(call, cargo, { action: 'fileRemoved', before, after: await documents.get(call) });
}
