import { cargoDetail, cargoSummary } from '@outturn/domain/cargoes/derived';
import { TOLERANCE } from '@outturn/domain/cargoes/quantities';
import { addDays, DAY, shifted, toInstant } from '@outturn/domain/time';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, equals, isAnyOf, matches } from '../db/statements.js';
import { documents } from '../documents/queries.js';
import { startOfDay } from '../zones.js';

const SUMMARY = sql`
  ${columns('c', 'id reference companyId contractId vesselId product grade unit stage tankId batchId version')},
  ${columns('c', 'nominatedQty loadedQty dischargedQty receivedQty deliveredAt')},
  ${columns('c', 'loadPortId dischargePortId laycanStart laycanEnd')},
  (select name from companies where id = c.company_id) as "companyName",
  (select name from vessels where id = c.vessel_id) as "vesselName",
  (select name from ports where id = c.load_port_id) as "loadPortName",
  (select name from ports where id = c.discharge_port_id) as "dischargePortName",
  case when c.stage not in ('delivered', 'cancelled') then
    (select json_build_object('eta', eta, 'destPortId', dest_port_id) from vessel_states where id = c.vessel_id)
  end as voyage`;

export const cargoes = collection({
  table: 'cargoes',
  alias: 'c',
  select: SUMMARY,
  order: newestFirst('c'),
  // The trigram index finds one or two letters only at the start of a word.
  search: (pattern, word) =>
    matches('c.search')(/^[a-z]{1,2}$/i.test(word) ? `% ${word.toLowerCase()}%` : pattern),
  filters: {
    stage: isAnyOf('c.stage'),
    product: isAnyOf('c.product'),
    unit: equals('c.unit'),
    companyId: equals('c.company_id'),
    vesselId: equals('c.vessel_id'),
    contractId: equals('c.contract_id'),
    deliveredWithinDays: (days, { now }) => sql`c.delivered_at >= ${shifted(now, -days * DAY)}`,
    outturn: (verdict) =>
      sql`(abs(c.received_qty - c.loaded_qty) > c.loaded_qty * ${TOLERANCE}) = ${verdict === 'flagged'}`,
  },
  pagesAsJson: true,
  present: (cargo) =>
    Object.assign(cargoSummary(cargo), { deliveredAt: cargo.deliveredAt && toInstant(cargo.deliveredAt) }),
});

/** Cargoes with their stage dates, and their laycan as instants at the load port. */
export const datedCargoes = collection({
  table: 'cargoes',
  alias: 'c',
  select: sql`
    ${SUMMARY}, ${columns('c', 'stageDates cancelReason')},
    (select reference from contracts where id = c.contract_id) as "contractReference",
    (select time_zone from ports where id = c.load_port_id) as "loadPortZone"`,
  present: (cargo) =>
    Object.assign(cargoSummary(cargo), {
      laycanOpensAt: startOfDay(cargo.laycanStart, cargo.loadPortZone),
      laycanClosesAt: startOfDay(addDays(cargo.laycanEnd, 1), cargo.loadPortZone),
    }),
});

export async function getCargo(call, id = call.params.id) {
  const [cargo, checklist] = await Promise.all([
    datedCargoes.get(call, id),
    documents.all(call, sql`d.cargo_id = ${id} order by d.seq`),
  ]);
  return cargoDetail(cargo, checklist);
}

export function getLockedCargo(call, id = call.params.id) {
  cargoes.lock(call, id);
  return getCargo(call, id);
}
