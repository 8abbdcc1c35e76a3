import { longitudeNear } from '@outturn/domain/geo/routes';
import { STATUS_TONES } from '../statusTones';

export const CLOSEST_ZOOM = 9;
export const LABEL_HEIGHT = 18;
export const labelWidth = (text) => Math.min(text.length, 24) * 6.4 + 14;

const TILE = 256;
const SYMBOL = 22;
const MOST_LABELLED = 60;

/** Mercator's north-south coordinate, in units of a degree of longitude. */
const mercator = (lat) =>
  (Math.asinh(Math.tan((Math.min(Math.max(lat, -85), 85) * Math.PI) / 180)) * 180) / Math.PI;
const fromMercator = (y) => (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;

/** For boxes given by their middle and size. */
export const overlaps = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** The centre and zoom at which a frame fills a map of some size, within its padding. */
export function cameraFor({ south, north, west, east }, { width, height }, { top, right, bottom, left }) {
  const scale = Math.min(
    Math.max(width - left - right, 1) / (east - west),
    Math.max(height - top - bottom, 1) / (mercator(north) - mercator(south)),
  );
  return {
    zoom: Math.log2((scale * 360) / TILE),
    centre: [
      fromMercator((mercator(north) + mercator(south) + (top - bottom) / scale) / 2),
      (west + east + (right - left) / scale) / 2,
    ],
  };
}

/** The places in and around the view, with their pixel positions. */
function inView(places, { west, east, south, north, width }) {
  const scale = width / (east - west);
  const area = {
    x: ((west + east) / 2) * scale,
    y: (-(mercator(north) + mercator(south)) / 2) * scale,
    width: 1.5 * width,
    height: 1.5 * (mercator(north) - mercator(south)) * scale,
  };
  return places.flatMap((place) => {
    const lon = longitudeNear(place.lon, (west + east) / 2);
    const box = { x: lon * scale, y: -mercator(place.lat) * scale, width: SYMBOL, height: SYMBOL };
    return overlaps(box, area) ? { ...place, ...box, lon } : [];
  });
}

/** Vessels that would cover each other become one mark. The more there are, the wider it gathers. */
function crowds(vessels, chosenId) {
  const reach = vessels.length > MOST_LABELLED ? 64 : SYMBOL;
  const groups = [];
  for (const vessel of vessels) {
    const group =
      vessel.id !== chosenId &&
      groups.find(
        ([first]) =>
          first.id !== chosenId &&
          Math.abs(first.x - vessel.x) < reach &&
          Math.abs(first.y - vessel.y) < reach,
      );
    if (group) group.push(vessel);
    else groups.push([vessel]);
  }
  return groups;
}

/** What to draw for a view: each mark has a position, a `name` to read out and the `art` that `MarkArt` draws. */
export function layOut({ vessels = [], ports = [], waypoints = [], chosenId }, view) {
  const ships = crowds(inView(vessels, view), chosenId).map((members) => {
    const [first] = members;
    if (members.length === 1)
      return {
        ...first,
        kind: 'vessel',
        art: { shape: 'vessel', heading: first.heading, tone: STATUS_TONES.vesselStatus[first.status] },
      };
    return {
      ...first,
      kind: 'crowd',
      members,
      name: `${first.name} +${members.length - 1}`,
      art: { shape: 'crowd', count: members.length },
    };
  });

  const pins = [];
  for (const port of inView(ports, view)) {
    const room =
      ports.length > MOST_LABELLED
        ? { ...port, width: 4 * SYMBOL, height: 4 * SYMBOL }
        : { ...port, width: 0, height: 0 };
    if (port.id === chosenId || !pins.some((pin) => overlaps(pin, room)))
      pins.push({ ...port, kind: 'port', art: { shape: 'port' } });
  }
  const dots = inView(
    waypoints.map(([lat, lon], id) => ({ id, lat, lon, kind: 'waypoint', art: { shape: 'waypoint' } })),
    view,
  );

  const marks = [...ships, ...pins].sort((a, b) => (b.id === chosenId) - (a.id === chosenId));
  const taken = [...marks];
  const middle = (((view.west + view.east) / 2) * view.width) / (view.east - view.west);
  const isWhole = ({ x, width }) => Math.abs(x - middle) < (view.width - width) / 2;
  for (const mark of marks) {
    mark.art.isChosen = mark.id === chosenId;
    if (mark.kind === 'crowd' || (marks.length > MOST_LABELLED && !mark.art.isChosen)) continue;
    const places = [1, -1].map((side) => ({
      side,
      x: mark.x,
      y: mark.y + side * (SYMBOL + 1),
      width: labelWidth(mark.name),
      height: LABEL_HEIGHT,
    }));
    const place =
      places.find((box) => isWhole(box) && !taken.some((other) => overlaps(box, other))) ??
      (mark.art.isChosen && places[0]);
    if (!place) continue;
    taken.push(place);
    Object.assign(mark.art, { label: mark.name, isLabelAbove: place.side < 0 });
  }
  return [...marks, ...dots].map((mark) => ({ ...mark, key: `${mark.kind} ${mark.id} ${mark.name}` }));
}
