import { etaChanged } from '@outturn/domain/alerts/rules/etaChanged';
import { milestoneAdded } from '@outturn/domain/alerts/rules/milestoneAdded';
import { vesselSilent } from '@outturn/domain/alerts/rules/vesselSilent';
import { staffAnd } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { planEta, planMilestone, VOYAGE_HISTORY_FIELDS } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { assign, columns, insert, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { followedVessels, getVessel, milestones, vessels } from './queries.js';

const keepHistory = historian('vessel', VOYAGE_HISTORY_FIELDS);

export async function addVessel(call) {
  const { name, imo, type, ...state } = call.body;
  const id = await vessels.add(call, { name, imo, type });
  call.db.later(insert('vessel_states', { id, ...state, announcedEta: state.eta }));
  call.announce('vessel', id, staffAnd());

  const vessel = await getVessel(call, id);
  if (vessel.eta) keepHistory(call, { before: {}, after: vessel });
  return vessel;
}

export async function editVessel(call) {
  const { db, params, body, now } = call;
  vessels.lock(call, params.id);
  const [before, etas] = await Promise.all([
    getVessel(call),
    db.row(
      sql`select ${columns('s', 'announcedEta announcedAt')} from vessel_states s where id = ${params.id}`,
    ),
  ]);
  const changes = changesIn(before, body);
  if (isEmpty(changes)) return before;

  const { name, imo, type, ...state } = changes;
  const { announced, slip } = planEta({ ...before, ...etas }, changes, { reason: body.reason, now });
  if (name || imo || type) db.later(assign('vessels', params.id, { name, imo, type }));
  db.later(update('vessel_states', params.id, { ...state, ...announced }));

  const [after, followed] = await Promise.all([getVessel(call), followedVessels.get(call)]);
  if ('eta' in changes || 'destPortId' in changes) keepHistory(call, { before, after });
  raise(call, [...etaChanged(followed, slip), ...vesselSilent(followed, now)]);
  call.announce('vessel', params.id, staffAnd(...followed.followerIds));
  return after;
}

export function removeVessel(call) {
  call.announce('vessel', call.params.id, staffAnd());
  return vessels.remove(call);
}

export async function addMilestone(call) {
  const [vessel, cargo] = await Promise.all([
    followedVessels.get(call),
    cargoes.find(call, call.body.cargoId),
  ]);
  const milestone = planMilestone(vessel, call.body, { cargo, now: call.now });
  raise(call, milestoneAdded(vessel, milestone, cargo));
  call.announce('vessel', vessel.id, cargo ? staffAnd(cargo.companyId) : staffAnd(...vessel.followerIds));
  return milestones.get(call, await milestones.add(call, milestone));
}
