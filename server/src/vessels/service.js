import { etaChanged } from '@outturn/domain/alerts/rules/etaChanged';
import { vesselSilent } from '@outturn/domain/alerts/rules/vesselSilent';
import { staffAnd } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { planEta, planVessel, VOYAGE_HISTORY_FIELDS } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { assign, columns, insert, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { withNamesakesApart } from '../history/namesakes.js';
import { storeReports } from '../positions/store.js';
import { followedVessels, getVessel, vessels } from './queries.js';

const keepHistory = historian('vessel', VOYAGE_HISTORY_FIELDS);

export async function addVessel(call) {
  const { vessel: given, fix } = planVessel(call.body, call.now);
  const { name, imo, type, ...state } = given;
  const id = await vessels.add(call, { name, imo, type });
  call.db.later(insert('vessel_states', { id, ...state, announcedEta: state.eta }));
  call.announce('vessel', id, staffAnd());
  if (fix) await storeReports(call, [{ vesselId: id, ...fix }], 'manual');

  const vessel = await getVessel(call, id);
  if (vessel.eta) keepHistory(call, { before: {}, after: vessel });
  return vessel;
}

/** The ETA that was last announced, and those that have given way since. */
const etasOf = ({ db, params }) =>
  db.row(sql`
    select ${columns('s', 'announcedEta')}, to_json(array (
      select json_build_object('eta', change -> 'from', 'at', h.at) from history h, jsonb_array_elements(h.changes) change
      where h.record_id = s.id and h.at > s.announced_at and change ->> 'field' = 'eta' order by h.seq
    )) as replaced
    from vessel_states s where id = ${params.id}`);

export async function editVessel(call) {
  const { db, params, body, now } = call;
  vessels.lock(call, params.id);
  const [before, etas] = await Promise.all([getVessel(call), etasOf(call)]);
  const changes = changesIn(before, body);
  if (isEmpty(changes)) return before;

  const { name, imo, type, ...state } = changes;
  const { announced, slip } = planEta({ ...before, ...etas }, changes, { reason: body.reason, now });
  if (name || imo || type) db.later(assign('vessels', params.id, { name, imo, type }));
  db.later(update('vessel_states', params.id, { ...state, ...announced }));

  const [after, followed] = await Promise.all([getVessel(call), followedVessels.get(call)]);
  if ('eta' in changes || 'destPortId' in changes)
    keepHistory(call, await withNamesakesApart(call, before, after));
  raise(call, [
    ...etaChanged(followed, slip, { ...etas, destPortName: after.destPortName }),
    ...vesselSilent(followed, now),
  ]);
  call.announce('vessel', params.id, staffAnd(...followed.followerIds));
  return after;
}

export function removeVessel(call) {
  call.announce('vessel', call.params.id, staffAnd());
  return vessels.remove(call);
}
