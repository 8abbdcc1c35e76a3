import { isInAudience } from '@outturn/domain/access';
import { audienceOf } from '@outturn/domain/alerts/audience';
import { notice } from '@outturn/domain/alerts/rules/notice';
import { presentAlert } from '@outturn/domain/alerts/text';
import { only } from '@outturn/domain/api/live';
import { MAX_UNREAD_COUNT } from '@outturn/domain/limits';
import { followedSince } from './following.js';
import { table } from './table.js';

export const alerts = table('alert', {
  visible: (alert, call) =>
    isInAudience(call.user, audienceOf(alert)) &&
    (alert.targetType !== 'vessel' || followedSince(call, alert.targetId)),
  present: (alert, call) =>
    presentAlert({ ...alert, read: alert.readBy.includes(call.user.id) }, call.wording),
  search: ['title', 'body'],
  filters: { unread: (alert, isUnread) => isUnread !== alert.read },
  audience: audienceOf,
});

export function raise(call, candidates) {
  const isRepeat = (alert) =>
    alert.once &&
    alerts.rows(call).some(({ once, companyId }) => once === alert.once && companyId === alert.companyId);
  return candidates
    .filter((alert) => !isRepeat(alert))
    .map((alert) => alerts.add(call, { ...alert, createdAt: call.now, readBy: [] }));
}

const countUnread = (call) => ({
  unread: Math.min(alerts.select(call, { unread: true }).length, MAX_UNREAD_COUNT),
});

export default {
  'GET /alerts': alerts.page,
  'POST /alerts': (call) => raise(call, notice(call.body))[0],
  'GET /alerts/unread': countUnread,
  'POST /alerts/read'(call) {
    for (const alert of alerts.rows(call))
      if (call.body.all || call.body.ids.includes(alert.id)) alert.readBy.push(call.user.id);
    call.announce('alert', null, only(call.user));
    return countUnread(call);
  },
};
