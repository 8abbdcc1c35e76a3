import { dischargeProgress, TOLERANCE } from '@outturn/domain/cargoes/quantities';
import { cargoDetail } from '@outturn/domain/cargoes/rules';
import { addDays, DAY, shifted } from '@outturn/domain/time';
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
  (select name from ports where id = c.discharge_port_id) as "dischargePortName"`;

export const cargoes = collection({
  table: 'cargoes',
  alias: 'c',
  select: SUMMARY,
  order: newestFirst('c'),
  search: matches('c.search'),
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
  present: (cargo) => Object.assign(cargo, { dischargeProgress: dischargeProgress(cargo) }),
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
    Object.assign(cargo, {
      laycanOpensAt: startOfDay(cargo.laycanStart, cargo.loadPortZone),
      laycanClosesAt: startOfDay(addDays(cargo.laycanEnd, 1), cargo.loadPortZone),
    }),
});

export async function getCargo(call, id = call.params.id) {
  const [cargo, checklist, vessel] = await Promise.all([
    datedCargoes.get(call, id),
    documents.all(call, sql`d.cargo_id = ${id} order by d.seq`),
    call.db.row(
      sql`select ${columns('s', 'eta destPortId')} from vessel_states s where id = (select vessel_id from cargoes where id = ${id})`,
    ),
  ]);
  return cargoDetail(cargo, checklist, vessel);
}

export function getLockedCargo(call, id = call.params.id) {
  cargoes.lock(call, id);
  return getCargo(call, id);
}
