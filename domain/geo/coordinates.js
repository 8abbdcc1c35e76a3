import { problem } from '../refusal.js';

const AXES = {
  lat: { limit: 90, hemispheres: 'NS', unreadable: 'notLatitude' },
  lon: { limit: 180, hemispheres: 'EW', unreadable: 'notLongitude' },
};
const LONGEST_COORDINATE = 40;
const DECIMAL_DEGREES = /^[-+]?\d*\.?\d+(e[-+]\d+)?$/i;
const ANGLE = /^([NSEW]?) ?([-+]?)((?:\d{1,3} ){0,2}\d{1,3}(?:\.\d+)?) ?([NSEW]?)$/;

function readAngle(typed, hemispheres) {
  const plain = typed
    .toUpperCase()
    .replace(',', '.')
    .replace(/[−–]/, '-')
    .replace(/(\d)-(?=\d)/g, '$1 ')
    .replace(/[\s°º˚'’′"”″:]+/g, ' ')
    .trim();
  const match = ANGLE.exec(plain);
  if (!match) return NaN;

  const [, before, sign, figures, after] = match;
  const hemisphere = before + after;
  const [degrees, minutes = 0, seconds = 0] = figures.split(' ').map(Number);
  const isContradictory = hemisphere.length > 1 || !hemispheres.includes(hemisphere) || (hemisphere && sign);
  // "51 4" could as well be two coordinates or a lost decimal mark.
  const isUnmarked = figures.includes(' ') && !hemisphere && !/[°º˚:]/.test(typed);
  if (isContradictory || isUnmarked || minutes >= 60 || seconds >= 60) return NaN;

  const angle = Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
  return sign === '-' || hemisphere === hemispheres[1] ? 0 - angle : angle;
}

/** Reads decimal degrees, or degrees and minutes as in 25°10.5'N, giving `{ value }` or `{ problem }`. */
export function readCoordinate(typed, axis) {
  const { limit, hemispheres, unreadable } = AXES[axis];
  if (typed.length > LONGEST_COORDINATE) return { problem: problem(unreadable) };
  const value = DECIMAL_DEGREES.test(typed) ? Number(typed) : readAngle(typed, hemispheres);
  return Math.abs(value) <= limit ? { value } : { problem: problem(unreadable) };
}

// The ways that a line separates latitude from longitude, most explicit first.
const PAIRS = [
  /^([^;\t]+)[;\t]+([^;\t]+)$/,
  /^(\d.*[NS])[\s,/]*(\d.*[EW])$/i,
  /^([NS].*?)[\s,/]*([EW].*)$/i,
  /^(\S+?),?\s+(\S+)$/,
  /^([^,]+),([^,]+)$/,
];

function readWaypoint(line) {
  if (line.length > 2 * LONGEST_COORDINATE) return null;
  const halves = PAIRS.map((pair) => pair.exec(line)).find(Boolean);
  const point = halves && [readCoordinate(halves[1], 'lat').value, readCoordinate(halves[2], 'lon').value];
  return point && !point.includes(undefined) ? point : null;
}

/** Reads one "latitude, longitude" a line. A problem names the first line that is not one. */
export function readWaypoints(typed) {
  const value = [];
  for (const [index, line] of typed.split(/\r\n?|\n/).entries()) {
    const bare = line
      .replace(/[[\]()]/g, '')
      .trim()
      .replace(/[,;]$/, '');
    if (!bare) continue;
    const point = readWaypoint(bare);
    if (!point) return { problem: problem('notWaypoint', null, { line: index + 1 }) };
    value.push(point);
  }
  return { value };
}

export const writeWaypoints = (points) => points.map((point) => point.join(', ')).join('\n');

function writeCoordinate(value, axis) {
  const tenthsOfMinutes = Math.round(Math.abs(value) * 600);
  const minutes = ((tenthsOfMinutes % 600) / 10).toFixed(1).padStart(4, '0');
  return `${Math.floor(tenthsOfMinutes / 600)}°${minutes}'${AXES[axis].hemispheres[value < 0 ? 1 : 0]}`;
}

export const writePosition = ({ lat, lon }) =>
  `${writeCoordinate(lat, 'lat')} ${writeCoordinate(lon, 'lon')}`;
