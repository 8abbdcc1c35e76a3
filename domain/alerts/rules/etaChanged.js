import { millisecondsBetween, MINUTE } from '../../time.js';
import { toFollowersAndOperations } from '../audience.js';

function movedFrom(from, vessel, { eta, reason }) {
  const shift = millisecondsBetween(from, eta);
  const minutes = Math.round(Math.abs(shift) / MINUTE);
  return {
    rule: shift > 0 ? 'etaLater' : 'etaEarlier',
    category: 'eta_change',
    severity: 'warning',
    params: {
      vessel: vessel.name,
      shift: `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`,
      eta: { instant: eta },
      reason,
    },
  };
}

/** A follower who came after the last announcement is told only of the move from the ETA that it could see. */
export function etaChanged(vessel, slip) {
  if (!slip) return [];
  return toFollowersAndOperations(vessel, movedFrom(slip.from, vessel, slip), (since) => {
    const from = millisecondsBetween(since, slip.announcedAt) < 0 ? slip.previous : slip.from;
    return from && movedFrom(from, vessel, slip);
  });
}
