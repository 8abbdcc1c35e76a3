import { presentAlert } from '@outturn/domain/alerts/text';
import { MAX_UNREAD_COUNT } from '@outturn/domain/limits';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, isAnyOf, matches } from '../db/statements.js';

const ALERT = columns('a', 'id companyId category severity rule params targetType targetId createdAt');

export const ADDRESSED_ALERT = sql`
  ${ALERT}, a.all_companies as "allCompanies",
  array_remove(array[case when for_operations then 'operations' end, case when for_finance then 'finance' end], null) as desks`;

const UNREAD = sql`
  a.seq > (select alerts_read_through from users where id = caller_id())
  and not exists (select from alert_reads where alert_seq = a.seq)`;

const NEWEST_READ = sql`greatest(
  (select alerts_read_through from users where id = caller_id()), (select max(alert_seq) from alert_reads))`;

export const alerts = collection({
  table: 'alerts',
  alias: 'a',
  select: sql`${ALERT}, not (${UNREAD}) as read`,
  order: newestFirst('a'),
  // An alert is worded when read, so it is found by the names, references and reasons in it.
  search: matches(`searchable(jsonb_path_query_array(a.params, '$.* ? (@.type() == "string")')::text)`),
  filters: {
    severity: isAnyOf('a.severity'),
    category: isAnyOf('a.category'),
    unread: (isUnread) => (isUnread ? UNREAD : sql`a.seq <= ${NEWEST_READ} and not (${UNREAD})`),
  },
  present: (alert, { wording }) => presentAlert(alert, wording),
});

export const storedAlerts = ({ db }, ids) =>
  db.rows(sql`select ${ADDRESSED_ALERT} from alerts a where id = any (${ids})`);

export const countUnread = ({ db }) =>
  db.row(
    sql`select count(*) as unread from (select from alerts a where ${UNREAD} order by seq desc limit ${MAX_UNREAD_COUNT}) newest`,
  );
