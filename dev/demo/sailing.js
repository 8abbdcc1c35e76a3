import { distanceNm, longitudeNear, unwrapped } from '@outturn/domain/geo/routes';

const rounded = (degrees) => Number(degrees.toFixed(5));

/** Where a vessel is after sailing some miles along a route. It stops at either end. */
export function positionAlong(route, miles, speedKn) {
  let left = Math.max(miles, 0);
  for (let index = 1; index < route.length; index += 1) {
    const [from, to] = unwrapped(route.slice(index - 1, index + 1));
    const length = distanceNm(from, to);
    if (left < length) {
      const [north, east] = [to[0] - from[0], to[1] - from[1]];
      const course = (Math.atan2(east * Math.cos((from[0] * Math.PI) / 180), north) * 180) / Math.PI;
      return {
        lat: rounded(from[0] + (north * left) / length),
        lon: rounded(longitudeNear(from[1] + (east * left) / length, 0)),
        heading: Math.round(course + 360) % 360,
        speedKn: miles > 0 ? speedKn : 0,
      };
    }
    left -= length;
  }
  const [lat, lon] = route.at(-1);
  return { lat, lon, heading: null, speedKn: 0 };
}
