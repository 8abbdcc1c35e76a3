import { audienceOf } from '@outturn/domain/alerts/audience';
import sql from 'sql-template-tag';
import { ADDRESSED_ALERT } from './queries.js';

/** Stores a rule's alerts in the caller's transaction. Await it only to learn which were new. */
export function raise(call, alerts) {
  if (alerts.length === 0) return [];
  return call.db.later(
    sql`select ${ADDRESSED_ALERT} from raise_alerts(${JSON.stringify(alerts)}) a`,
    (raised) => {
      for (const alert of raised) call.announce('alert', alert.id, audienceOf(alert));
      return raised;
    },
  );
}
