import { millisecondsBetween, MINUTE } from '../../time.js';
import { toFollowersAndOperations } from '../audience.js';

export function etaChanged(vessel, slippedFrom, reason) {
  if (!slippedFrom) return [];
  const shift = millisecondsBetween(slippedFrom, vessel.eta);
  const minutes = Math.round(Math.abs(shift) / MINUTE);
  return toFollowersAndOperations(vessel, {
    rule: shift > 0 ? 'etaLater' : 'etaEarlier',
    category: 'eta_change',
    severity: 'warning',
    params: {
      vessel: vessel.name,
      shift: `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`,
      eta: { instant: vessel.eta },
      reason,
    },
  });
}
