import { tankNearlyFull } from '@outturn/domain/alerts/rules/tankNearlyFull';
import { staffAnd } from '@outturn/domain/api/live';
import { changesIn } from '@outturn/domain/edits';
import { greatest, least, negated, sum } from '@outturn/domain/numbers/exact';
import { heldQty } from '@outturn/domain/tanks/lots';
import {
  bookingTime,
  planCorrection,
  planMovement,
  signedQty,
  stands,
} from '@outturn/domain/tanks/movements';
import { chartDates, closingLevels, monthSummary } from '@outturn/domain/tanks/periods';
import { checkTankEdit, planTank, withSpace } from '@outturn/domain/tanks/rules';
import { raise } from './alerts.js';
import { cargoes, withCargoReference } from './cargoes.js';
import { withCompanyName } from './people.js';
import { ownCompany, pageOf, table, wholeList } from './table.js';

const net = (entries) => sum(entries.map(signedQty));
const distinct = (records, keyOf) => [...new Set(records.map(keyOf))];

const movements = table('movement', {
  present: (movement, call) => ({
    ...withCargoReference(withCompanyName(movement, call), call),
    corrected: movements.rows(call).some(({ correctsId }) => correctsId === movement.id),
  }),
  audience: null,
});

/** Sorts as the ledger does: by time, and a correction in its original's place. Ids count upwards here. */
const placeOf = (call, entry) =>
  entry.correctsId ? placeOf(call, movements.stored(call, entry.correctsId)) : entry.at + entry.id;

const ledgerOf = (call, tankId = call.params.id) =>
  movements.select(call, { tankId }).sort((a, b) => placeOf(call, b).localeCompare(placeOf(call, a)));

export const tanks = table('tank', {
  defaults: { companyId: null, retired: false, version: 1 },
  search: ['name', 'terminalName', 'companyName'],
  visible: (tank, call) => ownCompany(tank, call) || ledgerOf(call, tank.id).length > 0,
  filters: {
    usableBy: (tank, companyId) => [null, companyId].includes(tank.companyId),
    dedicated: (tank, isDedicated) => Boolean(tank.companyId) === isDedicated,
  },
  present(tank, call) {
    const stock = net(ledgerOf(call, tank.id));
    const level = ownCompany(tank, call)
      ? { balance: stock }
      : { balance: null, capacity: null, version: null };
    return withSpace({ ...withCompanyName(tank, call), stock, ...level });
  },
});

function getTank(call, id = call.params.id) {
  const ledger = ledgerOf(call, id);
  const owners = distinct(ledger, ({ companyId }) => companyId).map((companyId) =>
    withCompanyName({ companyId, stock: net(movements.select(call, { tankId: id, companyId })) }, call),
  );
  return {
    ...tanks.get(call, id),
    owners: owners.filter(({ stock }) => stock).sort((a, b) => b.stock - a.stock),
    hasMovements: ledger.length > 0,
  };
}

export function totalsBy(call, fields) {
  const groups = distinct(tanks.select(call, { retired: false }), (tank) => JSON.stringify(tank, fields));
  return groups
    .sort()
    .map(JSON.parse)
    .map((group) => {
      const own = tanks.select(call, { ...group, retired: false });
      const total = (field) =>
        own.some((tank) => tank[field] !== null) ? sum(own.map((tank) => tank[field] ?? 0)) : null;
      return withSpace({
        ...group,
        tanks: own.length,
        stock: total('stock'),
        balance: total('balance'),
        capacity: total('capacity'),
      });
    });
}

function inAndOut(entries) {
  const isInflow = ({ direction, kind }) => (direction === 'in') !== (kind === 'reversal');
  return {
    inQty: net(entries.filter(isInflow)),
    outQty: negated(net(entries.filter((entry) => !isInflow(entry)))),
  };
}

const extremesSince = (call, tankId, since) => (companyId) => {
  const ledger = ledgerOf(call, tankId);
  const own = ledger.filter((entry) => entry.companyId === companyId);
  const moments = [since, ...ledger.map((entry) => placeOf(call, entry)).filter((place) => place > since)];
  const levels = (entries) =>
    moments.map((moment) => net(entries.filter((entry) => placeOf(call, entry) <= moment)));
  return {
    stock: net(own),
    lowestStock: levels(own).reduce((a, b) => least(a, b)),
    highestLevel: levels(ledger).reduce((a, b) => greatest(a, b)),
  };
};

function post(call, tank, entries) {
  const posted = entries.map((entry) => movements.add(call, { ...entry, actorName: call.user.name })).at(-1);
  const { companyId, cargoId } = posted;
  raise(call, tankNearlyFull(tank, tanks.get(call, tank.id)));
  call.announce('tank', tank.id, staffAnd(companyId));
  if (cargoId) {
    const receipts = movements.select(call, {
      cargoId,
      direction: 'in',
      kind: ['movement', 'correction'],
      corrected: false,
    });
    cargoes.stored(call, cargoId).tankId =
      receipts.sort((a, b) => b.at.localeCompare(a.at))[0]?.tankId ?? null;
    call.announce('cargo', cargoId, staffAnd(companyId));
  }
  return posted;
}

function recordMovement(call, tank = tanks.get(call), input = call.body) {
  const context = {
    cargo: cargoes.find(call, input.cargoId),
    extremesOf: extremesSince(call, tank.id, bookingTime(input, call.now) + call.newId()),
    now: call.now,
  };
  return post(call, tank, [planMovement(tank, input, context)]);
}

export default {
  'GET /terminals': (call) => wholeList(totalsBy(call, ['terminalName', 'unit'])),
  'GET /tanks'(call) {
    const listed = tanks.select(call, { retired: false, ...call.query });
    return pageOf(
      listed.reverse().sort((a, b) => a.terminalName.localeCompare(b.terminalName)),
      call.query,
    );
  },
  'POST /tanks'(call) {
    const { tank, opening } = planTank(call.body, call.now);
    const added = tanks.add(call, tank);
    if (opening) recordMovement(call, added, opening);
    return getTank(call, added.id);
  },
  'GET /tanks/:id': getTank,
  'PATCH /tanks/:id'(call) {
    const before = getTank(call);
    const changes = changesIn(before, call.body);
    checkTankEdit(before, changes);
    raise(call, tankNearlyFull(before, tanks.update(call, changes)));
    return getTank(call);
  },
  'DELETE /tanks/:id': tanks.remove,
  'GET /tanks/:id/summary'(call) {
    const { month = call.today.slice(0, 7) } = call.query;
    const ledger = ledgerOf(call);
    const netSince = net(ledger.filter(({ at }) => at.slice(0, 7) > month));
    return monthSummary(month, {
      stock: tanks.get(call).stock,
      netSince,
      ...inAndOut(ledger.filter(({ at }) => at.startsWith(month))),
    });
  },
  'GET /tanks/:id/levels': (call) =>
    wholeList(
      closingLevels(chartDates(call.today), tanks.get(call).stock, (date) =>
        net(ledgerOf(call).filter(({ at }) => at.startsWith(date))),
      ),
    ),
  'GET /tanks/:id/movements'(call) {
    const ledger = ledgerOf(call, tanks.get(call).id);
    return pageOf(
      ledger.map((movement, index) => ({
        ...movement,
        balanceAfter: stands(movement) ? net(ledger.slice(index)) : null,
      })),
      call.query,
    );
  },
  'POST /tanks/:id/movements': recordMovement,
  'GET /movements/:id': movements.get,
  'POST /movements/:id/correction'(call) {
    const original = movements.get(call);
    const tank = tanks.get(call, original.tankId);
    return post(
      call,
      tank,
      planCorrection(
        tank,
        original,
        call.body,
        extremesSince(call, tank.id, placeOf(call, original))(original.companyId),
      ),
    );
  },
  'GET /cargoes/:id/tanks'(call) {
    const { id: cargoId, companyId } = cargoes.get(call);
    const holdings = tanks
      .all(call)
      .reverse()
      .map(({ id: tankId, name, terminalName }) => {
        const flows = inAndOut(movements.select(call, { tankId, cargoId }));
        const own = ledgerOf(call, tankId)
          .filter((entry) => entry.companyId === companyId && stands(entry))
          .map((entry) => ({ cargoId: entry.cargoId, net: signedQty(entry) }));
        return { tankId, name, terminalName, ...flows, heldQty: heldQty(cargoId, own.reverse()) };
      });
    return wholeList(holdings.filter(({ inQty, outQty }) => inQty || outQty));
  },
};
