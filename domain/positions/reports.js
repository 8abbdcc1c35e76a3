import { readCoordinate } from '../geo/coordinates.js';
import { isFuture } from '../time.js';
import { bareImo, hasValidCheckDigit, isImo } from '../vessels/numbers.js';
import { usableHeading, usableSpeed } from '../vessels/rules.js';
import { readTime } from './times.js';

const AIS_NO_LATITUDE = 91;
const AIS_NO_LONGITUDE = 181;

const decimal = (cell) => (cell === '' ? NaN : Number(cell.replace(',', '.')));

// A spreadsheet or a data frame may have saved an identifier as 9382061.0.
const identifier = (cell) => bareImo(cell).replace(/\.0$/, '');

/** Finds a row's vessel by its id, IMO number or MMSI. MMSIs change hands, so another ship's IMO number rules it out. */
export function vesselFinder(fleet) {
  const byImo = new Map(fleet.map(({ imo, id }) => [imo, id]));
  const byMmsi = new Map(fleet.map(({ mmsi, id }) => [mmsi, id]));
  const ids = new Set(byImo.values());
  return (cells) => {
    if (ids.has(cells.id)) return { vesselId: cells.id };
    const [imo, mmsi] = [identifier(cells.imo), identifier(cells.mmsi)];
    const vesselId = byImo.get(imo) ?? (isImo(imo) && hasValidCheckDigit(imo) ? null : byMmsi.get(mmsi));
    if (vesselId) return { vesselId };
    if (isImo(imo)) return { fault: 'unknownVessel', value: `IMO ${imo}` };
    return /^\d{7,9}$/.test(mmsi) ? { fault: 'unknownVessel', value: `MMSI ${mmsi}` } : { fault: 'noVessel' };
  };
}

/** A row's cells as `{ report }`, or as the `{ fault, value }` that skips it. */
export function readReport(cells, { findVessel, dateOrder, now }) {
  const vessel = findVessel(cells);
  if (vessel.fault) return vessel;
  if (
    !cells.lat ||
    !cells.lon ||
    decimal(cells.lat) === AIS_NO_LATITUDE ||
    decimal(cells.lon) === AIS_NO_LONGITUDE
  )
    return { fault: 'noPosition' };

  const [lat, lon] = [readCoordinate(cells.lat, 'lat'), readCoordinate(cells.lon, 'lon')];
  if (lat.problem) return { fault: 'badLatitude', value: cells.lat };
  if (lon.problem) return { fault: 'badLongitude', value: cells.lon };

  const reportedAt = readTime(cells.time, dateOrder);
  if (!reportedAt) return { fault: 'badTime', value: cells.time };
  if (isFuture(reportedAt, now)) return { fault: 'futureTime', value: cells.time };

  const [speedKn, heading] = [usableSpeed(decimal(cells.speed)), usableHeading(decimal(cells.heading))];
  return {
    report: { vesselId: vessel.vesselId, reportedAt, lat: lat.value, lon: lon.value, speedKn, heading },
  };
}
