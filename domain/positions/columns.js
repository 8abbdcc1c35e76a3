// What providers call each column, best name first.
const NAMES = {
  id: 'vesselid',
  imo: 'imo imonumber imono imonr vesselimo shipimo',
  mmsi: 'mmsi mmsinumber vesselmmsi shipmmsi',
  time: 'reportedat basedatetime datetime timestamp positiontime positiontimestamp positionat msgtime dtpos tstamp time date',
  date: 'date',
  lat: 'lat latitude',
  lon: 'lon longitude lng long',
  speed: 'speedkn sog speed speedoverground speedknots',
  heading: 'heading trueheading hdg',
};

/** "# Timestamp", "date_time_utc" and "Speed (kn)" become timestamp, datetime and speed. */
const bareName = (name) =>
  name
    .toLowerCase()
    .replace(/[([].*|[^a-z]/g, '')
    .replace(/utc$/, '');

/** The index of each known column among a header's names, or -1. */
export function findColumns(names) {
  const bare = names.map(bareName);
  const indexOf = (known) => bare.indexOf(known.split(' ').find((name) => bare.includes(name)));
  return Object.fromEntries(Object.entries(NAMES).map(([column, known]) => [column, indexOf(known)]));
}

export const missingColumns = ({ id, imo, mmsi, time, lat, lon }) =>
  Object.entries({ imo: Math.max(id, imo, mmsi), reportedAt: time, lat, lon })
    .filter(([, index]) => index < 0)
    .map(([field]) => field);

/** A row's known cells as text. A date and a time of day in columns of their own are joined. */
export function pickCells(values, columns) {
  const cell = (column) => {
    const value = columns[column] < 0 ? null : values[columns[column]];
    return ['string', 'number'].includes(typeof value) ? String(value).trim() : '';
  };
  const time = /^\d\d?:/.test(cell('time')) ? `${cell('date')} ${cell('time')}` : cell('time');
  return {
    id: cell('id'),
    imo: cell('imo'),
    mmsi: cell('mmsi'),
    time,
    lat: cell('lat'),
    lon: cell('lon'),
    speed: cell('speed'),
    heading: cell('heading'),
  };
}

let lastLayout = {};

/** An entry of a JSON feed as a row. Entries nearly always share their keys, so the last layout is kept. */
export function rowOfObject(entry, line) {
  if (!entry || typeof entry !== 'object' || Array.isArray(entry)) return { line, fault: 'unreadableRow' };
  const names = Object.keys(entry);
  if (lastLayout.key !== names.join()) lastLayout = { key: names.join(), columns: findColumns(names) };
  return { line, cells: pickCells(Object.values(entry), lastLayout.columns) };
}
