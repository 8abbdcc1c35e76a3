import { differences } from '@outturn/domain/edits';
import { followedSince } from './following.js';
import { ownCompany, table, without } from './table.js';

export const history = table('history', {
  visible: (entry, call) => ownCompany(entry, call) || entry.at >= followedSince(call, entry.recordId),
  present: (entry) => without(entry, 'recordId companyId actorId'),
  audience: null,
});

export const historyOf = (records) => history.pageOf(records, 'recordId');

export function keepHistory(call, fields, { before, after, ...entry }) {
  const changes = differences(before ?? {}, after, fields);
  if (changes.length === 0 && !entry.action) return;
  const { user, now, body } = call;
  const action = before ? 'changed' : 'created';
  history.add(call, {
    recordId: after.id,
    companyId: after.companyId,
    actorId: user.id,
    actorName: user.name,
    at: now,
    action,
    subject: null,
    changes,
    reason: body?.reason || null,
    ...entry,
  });
}
