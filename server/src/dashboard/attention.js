import { may } from '@outturn/domain/access';
import { ATTENTION_PER_KIND, needsAttention } from '@outturn/domain/alerts/attention';
import { HIGH_LEVEL } from '@outturn/domain/tanks/rules';
import sql from 'sql-template-tag';
import { documentAlerts, EVERYTHING, laycanAlerts, overdueAlerts, silenceAlerts } from '../alerts/timed.js';
import { tanks } from '../tanks/queries.js';

// The queries fetch with a margin that the rules then trim, so they ask for more than is shown.
const CANDIDATES = 3 * ATTENTION_PER_KIND;

export async function attentionOf(call) {
  const [fullTanks, silent, withoutVessel, missingDocuments, overdue] = await Promise.all([
    tanks.all(
      call,
      sql`l.balance >= l.capacity * ${HIGH_LEVEL} order by l.balance / l.capacity desc limit ${CANDIDATES}`,
    ),
    silenceAlerts(call, EVERYTHING, CANDIDATES),
    laycanAlerts(call, sql`c.vessel_id is null`, CANDIDATES),
    documentAlerts(call, EVERYTHING, CANDIDATES),
    may(call.user, 'readFinance') ? overdueAlerts(call, EVERYTHING, CANDIDATES) : [],
  ]);
  return needsAttention(
    call.user,
    { fullTanks, silent, withoutVessel, missingDocuments, overdue },
    call.wording,
  );
}
