import { boundsOf, routeAhead, unwrapped } from '@outturn/domain/geo/routes';
import { colour } from '../theme';

const WHOLE_WORLD = { south: -40, north: 60, west: -110, east: 140 };

export const pointOf = ({ lat, lon }) => [lat, lon];
export const isLocated = (place) => typeof place?.lat === 'number';

/** The area to show for some points: across the 180th meridian if that is shorter, and never closer than `least` degrees. */
export function frameOf(points, least = 5) {
  if (points.length === 0) return WHOLE_WORLD;
  const { south, north, west, east } = boundsOf(points);
  const margin = Math.max(least - Math.max(north - south, east - west), 0) / 2;
  return { south: south - margin, north: north + margin, west: west - margin, east: east + margin };
}

const line = (key, points, style) =>
  points?.length > 1 ? [{ key, points: unwrapped(points), ...style }] : [];

export const planLine = (key, points, isFaint) =>
  line(key, points, {
    colour: isFaint ? '#7F93B8' : colour.accent,
    width: isFaint ? 1.25 : 2,
    dashes: [4, 6],
  });

/** A vessel's track, solid, and what is left of its planned route, dashed. */
export function voyageLines(vessel, track, isFaint) {
  const plan = vessel.routePlan ?? [];
  const ahead = isLocated(vessel) && plan.length > 0 ? routeAhead(pointOf(vessel), plan) : plan;
  return [
    ...planLine(`plan ${vessel.id}`, ahead, isFaint),
    ...line(`track ${vessel.id}`, track?.points, { colour: colour.ink, width: 2 }),
  ];
}
