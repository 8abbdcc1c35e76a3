import { differences } from '@outturn/domain/edits';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, insert } from '../db/statements.js';

const entries = collection({
  table: 'history',
  alias: 'h',
  select: columns('h', 'id at actorName action subject changes reason'),
  order: newestFirst('h'),
});

/** The route that lists the history of a collection's records. */
export const historyOf = (records) => (call) => entries.pageOf(call, records, 'h.record_id');

/** Makes the function that keeps, in the caller's transaction, how `fields` of a kind of record changed. */
export const historian =
  (recordType, fields) =>
  (
    call,
    {
      before,
      after,
      action = before ? 'changed' : 'created',
      recordId = after.id,
      companyId = after.companyId,
      subject,
    },
  ) =>
    call.db.later(
      insert('history', {
        recordType,
        recordId,
        companyId: companyId ?? null,
        actorName: call.user.name,
        action,
        subject: subject ? JSON.stringify(subject) : null,
        changes: differences(before ?? {}, after, fields),
        reason: call.body?.reason || null,
      }),
    );
