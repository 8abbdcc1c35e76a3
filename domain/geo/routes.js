// Points are [latitude, longitude] in degrees.

const EARTH_RADIUS_NM = 3440.065;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** The same meridian, written within 180° of another. */
export const longitudeNear = (lon, reference) => lon - 360 * Math.round((lon - reference) / 360);

/** A line whose longitudes run on past ±180°, so that each leg takes the short way round. */
export function unwrapped(points, startNear = points[0]?.[1]) {
  let previous = startNear;
  return points.map(([lat, lon]) => {
    previous = longitudeNear(lon, previous);
    return [lat, previous];
  });
}

export function distanceNm([lat1, lon1], [lat2, lon2]) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(lat2 - lat1) + Math.cos(radians(lat1)) * Math.cos(radians(lat2)) * haversine(lon2 - lon1);
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(Math.sqrt(arc), 1));
}

export const lengthNm = (points) =>
  points.slice(1).reduce((total, point, index) => total + distanceNm(points[index], point), 0);

function distanceFromLeg(position, leg) {
  const [from, to] = unwrapped(leg, position[1]);
  const narrowing = Math.cos(radians(position[0])) ** 2;
  const [north, east] = [to[0] - from[0], to[1] - from[1]];
  const along =
    ((position[0] - from[0]) * north + (position[1] - from[1]) * east * narrowing) /
    (north ** 2 + east ** 2 * narrowing || 1);
  const share = Math.min(Math.max(along, 0), 1);
  return distanceNm(position, [from[0] + north * share, from[1] + east * share]);
}

/** What is left of a route: from the position to the end of its nearest leg, and on from there. */
export function routeAhead(position, route) {
  const distances = route.map((point, index) =>
    distanceFromLeg(position, [route[Math.max(index - 1, 0)], point]),
  );
  return [position, ...route.slice(distances.indexOf(Math.min(...distances)))];
}

export const distanceToGoNm = ({ lat, lon, routePlan }) =>
  lat === null || !routePlan?.length ? null : Math.round(lengthNm(routeAhead([lat, lon], routePlan)));

/** The smallest box around some points. Its east edge lies beyond 180° when it spans that meridian. */
export function boundsOf(points) {
  const lats = points.map(([lat]) => lat).sort((a, b) => a - b);
  const lons = points.map(([, lon]) => longitudeNear(lon, 0)).sort((a, b) => a - b);
  let [west, east] = [lons[0], lons.at(-1)];
  lons.slice(1).forEach((lon, index) => {
    if (lons[index] + 360 - lon < east - west) [west, east] = [lon, lons[index] + 360];
  });
  return { south: lats[0], north: lats.at(-1), west, east };
}
