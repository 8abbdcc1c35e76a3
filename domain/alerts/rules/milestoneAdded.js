import { isFuture } from '../../time.js';
import { toFollowersAndOperations } from '../audience.js';
import { aboutCargo } from '../subjects.js';

/** A cargo's milestone is its own company's business; a vessel-wide one is every follower's. */
export function milestoneAdded(vessel, milestone, cargo) {
  const alert = {
    rule: 'vesselMilestone',
    category: 'operational',
    severity: 'info',
    params: {
      vessel: vessel.name,
      milestone: { term: `milestone.${milestone.kind}` },
      at: { instant: milestone.at },
    },
  };
  return cargo
    ? aboutCargo(cargo, { ...alert, rule: 'cargoMilestone' })
    : toFollowersAndOperations(vessel, alert, (since) => !isFuture(since, milestone.at) && alert);
}
