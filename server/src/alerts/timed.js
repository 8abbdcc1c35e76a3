import { DOCUMENT_NOTICE, documentMissing } from '@outturn/domain/alerts/rules/documentMissing';
import { invoiceOverdue } from '@outturn/domain/alerts/rules/invoiceOverdue';
import { LAYCAN_NOTICE, laycanNear } from '@outturn/domain/alerts/rules/laycanNear';
import { vesselSilent } from '@outturn/domain/alerts/rules/vesselSilent';
import { DAY, shifted, utcDate } from '@outturn/domain/time';
import { SILENCE_LIMIT } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { datedCargoes } from '../cargoes/queries.js';
import { documents } from '../documents/queries.js';
import { invoices } from '../invoices/queries.js';
import { followedVessels } from '../vessels/queries.js';
import { startOfDay } from '../zones.js';
import { raise } from './raise.js';

/*
 * The timed rules judge the present state. Each function here fetches the records, within `scope`, that may
 * meet one, with a day's margin for time zones, and lets the rule decide.
 */

export const EVERYTHING = sql`true`;

const dateAhead = (now, notice) => utcDate(shifted(now, notice + DAY));

export async function laycanAlerts(call, scope, most = null) {
  const candidates = await datedCargoes.all(
    call,
    sql`${scope} and c.stage in ('nominated', 'vessel_assigned')
      and c.laycan_start <= ${dateAhead(call.now, LAYCAN_NOTICE)} and c.laycan_end >= ${utcDate(shifted(call.now, -DAY))}
      order by c.laycan_start limit ${most}`,
  );
  return candidates.flatMap((cargo) => laycanNear(cargo, call.now));
}

export async function documentAlerts(call, scope, most = null) {
  const candidates = await documents.all(
    call,
    sql`d.required and d.file_name is null and not d.lapsed and d.due_at <= ${dateAhead(call.now, DOCUMENT_NOTICE)}
      and exists (select from cargoes c where c.id = d.cargo_id and ${scope} and c.stage <> 'cancelled' offset 0)
      order by d.due_at limit ${most}`,
  );
  if (candidates.length === 0) return [];
  const owners = await datedCargoes.all(call, sql`c.id = any (${candidates.map(({ cargoId }) => cargoId)})`);
  const cargoesById = new Map(owners.map((cargo) => [cargo.id, cargo]));
  return candidates.flatMap((document) => {
    const cargo = cargoesById.get(document.cargoId);
    return documentMissing(cargo, document, startOfDay(document.dueAt, cargo.loadPortZone), call.now);
  });
}

export async function silenceAlerts(call, scope, most = null) {
  const candidates = await followedVessels.all(
    call,
    sql`${scope} and s.status <> 'idle' and coalesce(s.position_at, s.created_at) <= ${shifted(call.now, -SILENCE_LIMIT)} limit ${most}`,
  );
  return candidates.flatMap((vessel) => vesselSilent(vessel, call.now));
}

export async function overdueAlerts(call, scope, most = null) {
  const candidates = await invoices.all(
    call,
    sql`${scope} and i.unsettled and i.due_date < ${call.today()} order by i.due_date limit ${most}`,
  );
  return candidates.flatMap(invoiceOverdue);
}

export async function remindOfCargoes(call, scope) {
  const reminders = await Promise.all([laycanAlerts(call, scope), documentAlerts(call, scope)]);
  raise(call, reminders.flat());
}

export async function reportSilence(call, scope) {
  raise(call, await silenceAlerts(call, scope));
}

// Late invoices and documents pile up, so those whose `once` key is stored are not fetched every minute.
const unannounced = (key) => sql`not exists (select from alerts where once = concat_ws(' ', ${key}))`;

const TIMED_RULES = [
  [laycanAlerts, EVERYTHING],
  [documentAlerts, unannounced(sql`'document', d.id, d.due_at, d.company_id`)],
  [silenceAlerts, EVERYTHING],
  [overdueAlerts, unannounced(sql`'overdue', i.id, i.due_date, i.company_id`)],
];

export async function raiseTimedAlerts(job) {
  for (const [alertsOf, scope] of TIMED_RULES) {
    await job.transact(async (call) => raise(call, await alertsOf(call, scope)));
  }
}
