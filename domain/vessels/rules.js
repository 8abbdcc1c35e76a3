import { checkAboard } from '../cargoes/rules.js';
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

/**
 * What changes to a vessel mean for its ETA: the `slip` to announce, if there is one, and what to store as
 * `announced`. That outlives a cleared ETA, until another destination begins a new voyage.
 */
export function planEta({ eta: previous, announcedEta, destPortId }, changes, { reason, now }) {
  const { eta = previous } = changes;
  const known = 'destPortId' in changes && !(previous && eta) ? null : announcedEta;
  refuseIfAny([eta !== previous && (previous || known) && !reason && problem('reasonRequired', 'reason')]);

  const isFar = (other) => eta && other && Math.abs(millisecondsBetween(other, eta)) > ETA_TOLERANCE;
  const isNewLeg = Boolean(destPortId && changes.destPortId);
  const from = isNewLeg && eta !== previous ? previous : [known, previous].find(isFar);
  return {
    slip: from && { from, previous, eta, reason, isNewLeg },
    announced: from || !known ? { announcedEta: eta, announcedAt: now } : {},
  };
}

export function planMilestone(vessel, input, { cargo, now }) {
  if (input.cargoId) checkAboard(cargo, vessel.id, 'cargoId');
  refuseIfAny([futureInstant('at', input.at, now)]);
  return {
    vesselId: vessel.id,
    kind: input.kind,
    at: input.at ?? now,
    note: input.note ?? '',
    cargoId: cargo?.id ?? null,
    companyId: cargo?.companyId ?? null,
  };
}

/** Splits a new vessel into the vessel itself and its first position, if it has one. */
export function planVessel(
  { lat = null, lon = null, speedKn = null, heading = null, positionAt, ...vessel },
  now,
) {
  refuseIfAny([
    (lat === null) !== (lon === null) && problem('required', lat === null ? 'lat' : 'lon'),
    futureInstant('positionAt', positionAt, now),
  ]);
  return { vessel, fix: lat !== null && { lat, lon, speedKn, heading, reportedAt: positionAt ?? now } };
}

export function planPosition(vesselId, { reportedAt, ...input }, now) {
  refuseIfAny([futureInstant('reportedAt', reportedAt, now)]);
  return { vesselId, speedKn: null, heading: null, ...input, reportedAt: reportedAt ?? now };
}

/** A report is stored once. Another position for the same time must not pass as saved. */
export function checkSameReport({ lat, lon }, stored) {
  refuseIfAny([(stored.lat !== lat || stored.lon !== lon) && problem('otherReport', 'reportedAt')]);
  return stored;
}
