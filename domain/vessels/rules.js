import { problem, refuseIfAny } from '../refusal.js';
import { futureInstant, HOUR, millisecondsBetween } from '../time.js';

export const AT_SEA = ['laden_voyage', 'ballast'];
export const SILENCE_LIMIT = 12 * HOUR;
export const VOYAGE_HISTORY_FIELDS = ['eta', 'destPortName'];

/** With more vessels than this, the map draws only the chosen one's route. */
export const MOST_ROUTES_ON_MAP = 40;

const ETA_TOLERANCE = 6 * HOUR;
const AIS_SPEED_UNAVAILABLE = 102.3;

export const usableSpeed = (knots) => (knots >= 0 && knots < AIS_SPEED_UNAVAILABLE ? knots : null);
export const usableHeading = (degrees) => (degrees >= 0 && degrees <= 360 ? degrees % 360 : null);

/** A vessel that never reported counts as silent from the time it was added. */
export const isSilent = (vessel, now) =>
  Boolean(vessel.status) &&
  vessel.status !== 'idle' &&
  millisecondsBetween(vessel.positionAt ?? vessel.createdAt, now) >= SILENCE_LIMIT;

export function checkVesselEdit(vessel, changes, reason) {
  refuseIfAny(['eta' in changes && vessel.eta && !reason && problem('reasonRequired', 'reason')]);
}

/**
 * What a new ETA means for followers: `slippedFrom` is the ETA to announce a change from, if one is due,
 * and `announcedEta` what they know afterwards.
 */
export function planEta({ eta: previous, announcedEta }, eta) {
  if (!previous || !eta) return { announcedEta: eta, slippedFrom: null };
  const slippedFrom =
    [announcedEta, previous].find((known) => Math.abs(millisecondsBetween(known, eta)) > ETA_TOLERANCE) ??
    null;
  return { announcedEta: slippedFrom ? eta : announcedEta, slippedFrom };
}

export function planMilestone(vessel, input, { cargo, now }) {
  refuseIfAny([
    input.cargoId && cargo?.vesselId !== vessel.id && problem('cargoNotAboard', 'cargoId'),
    futureInstant('at', input.at, now),
  ]);
  return {
    vesselId: vessel.id,
    kind: input.kind,
    at: input.at ?? now,
    note: input.note ?? '',
    cargoId: cargo?.id ?? null,
    companyId: cargo?.companyId ?? null,
  };
}

export function planPosition(vesselId, { reportedAt, ...input }, now) {
  refuseIfAny([futureInstant('reportedAt', reportedAt, now)]);
  return { vesselId, speedKn: null, heading: null, ...input, reportedAt: reportedAt ?? now };
}
