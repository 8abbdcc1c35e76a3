import { milestoneAdded } from '@outturn/domain/alerts/rules/milestoneAdded';
import { staffAnd } from '@outturn/domain/api/live';
import { planMilestone } from '@outturn/domain/vessels/rules';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { followedVessels, milestones } from './queries.js';

/** Tells those who read a milestone to read again, and gives what it is about. */
async function announcing(call, vesselId, cargoId) {
  const [vessel, cargo] = await Promise.all([
    followedVessels.get(call, vesselId),
    cargoes.find(call, cargoId),
  ]);
  call.announce('vessel', vessel.id, cargo ? staffAnd(cargo.companyId) : staffAnd(...vessel.followerIds));
  return { vessel, cargo };
}

export async function addMilestone(call) {
  const { vessel, cargo } = await announcing(call, call.params.id, call.body.cargoId);
  const milestone = planMilestone(vessel, call.body, { cargo, now: call.now });
  raise(call, milestoneAdded(vessel, milestone, cargo));
  return milestones.get(call, await milestones.add(call, milestone));
}

export async function removeMilestone(call) {
  const { vesselId, cargoId } = await milestones.get(call);
  await announcing(call, vesselId, cargoId);
  await milestones.remove(call);
}
