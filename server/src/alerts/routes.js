import { notice } from '@outturn/domain/alerts/rules/notice';
import { only } from '@outturn/domain/api/live';
import sql from 'sql-template-tag';
import { alerts, countUnread } from './queries.js';
import { raise } from './raise.js';

export default {
  'GET /alerts': alerts.page,
  'GET /alerts/unread': countUnread,

  async 'POST /alerts'(call) {
    const [{ id }] = await raise(call, notice(call.body));
    return alerts.get(call, id);
  },

  'POST /alerts/read'(call) {
    const { db, user, body } = call;
    if (body.all) {
      db.later(sql`update users set alerts_read_through = settled_alert_seq() where id = ${user.id}`);
      db.later(sql`delete from alert_reads`);
    } else {
      db.later(
        sql`insert into alert_reads (alert_seq) select seq from alerts where id = any (${body.ids}) on conflict do nothing`,
      );
    }
    call.announce('alert', null, only(user));
    return countUnread(call);
  },
};
