import { EVERYONE } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { refusal } from '@outturn/domain/refusal';
import zoneAt from '@photostructure/tz-lookup';
import sql from 'sql-template-tag';
import { remindOfCargoes } from '../alerts/timed.js';
import { wholeList } from '../db/paging.js';
import { update } from '../db/statements.js';
import { isTimeZone } from '../zones.js';
import { ports } from './queries.js';

function zoneOf({ timeZone, lat, lon }) {
  if (timeZone && !isTimeZone(timeZone)) throw refusal(422, 'notTimeZone', 'timeZone');
  return timeZone ?? zoneAt(lat, lon);
}

export async function addPort(call) {
  const id = await ports.add(call, { ...call.body, timeZone: zoneOf(call.body) });
  call.announce('port', id, EVERYONE);
  return ports.get(call, id);
}

export async function editPort(call) {
  const port = await ports.getLocked(call);
  const changes = changesIn(port, call.body);
  if (isEmpty(changes)) return port;

  // A zone that came from the position follows it; one that was chosen stays.
  const chosenZone = port.timeZone === zoneAt(port.lat, port.lon) ? null : port.timeZone;
  const timeZone = zoneOf({ ...port, timeZone: chosenZone, ...changes });
  call.db.later(update('ports', port.id, { ...changes, timeZone }));
  call.announce('port', port.id, EVERYONE);
  if (timeZone !== port.timeZone) await remindOfCargoes(call, sql`c.load_port_id = ${port.id}`);
  return ports.get(call);
}

export function removePort(call) {
  call.announce('port', call.params.id, EVERYONE);
  return ports.remove(call);
}

export function listTimeZones({ query: { q = '' } }) {
  const wanted = q.toLowerCase().replaceAll(' ', '_');
  return wholeList(
    Intl.supportedValuesOf('timeZone')
      .filter((zone) => zone.toLowerCase().includes(wanted))
      .map((id) => ({ id })),
  );
}
