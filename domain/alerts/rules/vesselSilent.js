import { isSilent } from '../../vessels/rules.js';
import { toFollowersAndOperations } from '../audience.js';

/** `heardAt`, the time of the last report that was fresh when it came, names the episode. */
export function vesselSilent(vessel, now) {
  if (!isSilent(vessel, now)) return [];
  return toFollowersAndOperations(vessel, {
    rule: 'vesselSilent',
    category: 'critical',
    severity: 'critical',
    once: `silence ${vessel.id} ${vessel.heardAt}`,
    params: { vessel: vessel.name, since: { instant: vessel.positionAt ?? vessel.createdAt } },
  });
}
