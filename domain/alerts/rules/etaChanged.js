import { millisecondsBetween, MINUTE } from '../../time.js';
import { toFollowersAndOperations } from '../audience.js';

const announcing = (rule, vessel, { eta, reason }, params) => ({
  rule,
  category: 'eta_change',
  severity: 'warning',
  params: { vessel: vessel.name, eta: { instant: eta }, reason, ...params },
});

function movedFrom(from, vessel, slip) {
  const shift = millisecondsBetween(from, slip.eta);
  const minutes = Math.ceil(Math.abs(shift) / MINUTE);
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 && `${minutes % 60} min`];
  return announcing(shift > 0 ? 'etaLater' : 'etaEarlier', vessel, slip, {
    shift: parts.filter(Boolean).join(' '),
  });
}

/**
 * A follower who came after the last announcement is told of the move from the first ETA that it saw.
 * `replaced` are the `{ eta, at }` that have given way since that announcement, oldest first.
 */
export function etaChanged(vessel, slip, { replaced, destPortName }) {
  if (!slip) return [];
  if (slip.isNewLeg)
    return toFollowersAndOperations(
      vessel,
      announcing(slip.eta ? 'etaNewPort' : 'etaWithdrawn', vessel, slip, { port: destPortName }),
    );

  return toFollowersAndOperations(vessel, movedFrom(slip.from, vessel, slip), (since) => {
    const seen = replaced
      .filter(({ eta, at }) => eta && millisecondsBetween(since, at) > 0)
      .map(({ eta }) => eta);
    const from = [slip.previous, ...seen].includes(slip.from)
      ? slip.from
      : [...seen, slip.previous].find((eta) => eta !== slip.eta);
    return from && movedFrom(from, vessel, slip);
  });
}
