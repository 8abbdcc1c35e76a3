import { etaChanged } from '@outturn/domain/alerts/rules/etaChanged';
import { milestoneAdded } from '@outturn/domain/alerts/rules/milestoneAdded';
import { staffAnd } from '@outturn/domain/api/live';
import { changesIn } from '@outturn/domain/edits';
import { distanceToGoNm } from '@outturn/domain/geo/routes';
import { rowOfObject } from '@outturn/domain/positions/columns';
import { importPositions } from '@outturn/domain/positions/import';
import { isFuture } from '@outturn/domain/time';
import {
  checkSameReport,
  planEta,
  planMilestone,
  planPosition,
  planVessel,
  VOYAGE_HISTORY_FIELDS,
} from '@outturn/domain/vessels/rules';
import { csvRows } from '@outturn/server/positions/csvRows';
import { raise } from './alerts.js';
import { cargoes, withCargoReference } from './cargoes.js';
import { cargoesAboard, followedSince, followerIds, linkedSince } from './following.js';
import { history, historyOf, keepHistory } from './history.js';
import { portName, ports } from './ports.js';
import { nulls, ownCompany, pageOf, table, without } from './table.js';

const NO_STATE = nulls(
  'mmsi status lat lon speedKn heading positionAt eta destPortId destPortName createdAt version',
);

const followed = (call, vessel) => ({
  ...vessel,
  followedSince: Object.fromEntries(
    followerIds(call, vessel.id).map((companyId) => [companyId, linkedSince(call, vessel.id, companyId)]),
  ),
});
const audience = (vessel, call) => staffAnd(...followerIds(call, vessel.id));

function isSinceLink(call, { vesselId, recordedAt }, at) {
  const since = followedSince(call, vesselId);
  return recordedAt >= since && !isFuture(since, at);
}

export const vessels = table('vessel', {
  defaults: { ...NO_STATE, status: 'idle', routePlan: [], version: 1 },
  unique: 'imo',
  search: ['name', 'imo', 'type', 'mmsi'],
  visible: ({ id }, call) =>
    followedSince(call, id) || cargoes.all(call, ({ linkedAt }) => linkedAt[id]).length > 0,
  present: (vessel, call) => ({
    ...without(vessel, 'routePlan announcedEta announcedAt'),
    destPortName: portName(call, vessel.destPortId),
    ...(!followedSince(call, vessel.id) && NO_STATE),
  }),
  audience,
});

const positions = table('position', {
  visible: (report, call) => isSinceLink(call, report, report.reportedAt),
  present: (report) => without(report, 'recordedAt'),
  audience: null,
});

const milestones = table('milestone', {
  visible: (milestone, call) =>
    milestone.cargoId ? ownCompany(milestone, call) : isSinceLink(call, milestone, milestone.at),
  present: (milestone, call) => withCargoReference(without(milestone, 'companyId recordedAt'), call),
  audience: null,
});

function getVessel(call, id = call.params.id) {
  const vessel = {
    ...vessels.get(call, id),
    routePlan: followedSince(call, id) ? vessels.stored(call, id).routePlan : null,
  };
  return { ...vessel, distanceToGoNm: distanceToGoNm(vessel) };
}

const trackOf = (call) =>
  positions
    .select(call, { vesselId: vessels.get(call).id })
    .sort((a, b) => a.reportedAt.localeCompare(b.reportedAt));

function storeReport(call, report, source) {
  const { vesselId, reportedAt, ...fix } = report;
  if (positions.select(call, { vesselId, reportedAt }).length > 0) return false;
  positions.add(call, { ...report, source, recordedAt: call.now });
  const vessel = vessels.stored(call, vesselId);
  const marker = reportedAt > (vessel.positionAt ?? '') ? { ...fix, positionAt: reportedAt } : undefined;
  call.announce('position', vesselId, audience(Object.assign(vessel, marker), call), marker);
  return true;
}

export default {
  'GET /fleet': (call) => ({
    vessels: vessels
      .all(call)
      .filter(({ lat }) => lat !== null)
      .map(({ id, name, status, lat, lon, heading }) => {
        const products = new Set(
          cargoesAboard(call, id)
            .filter((cargo) => ownCompany(cargo, call))
            .map(({ product }) => product),
        );
        return {
          id,
          name,
          status,
          lat,
          lon,
          heading,
          products: [...products],
          routePlan: getVessel(call, id).routePlan,
        };
      }),
    ports: ports.all(call).map(({ id, name, lat, lon }) => ({ id, name, lat, lon })),
  }),
  'GET /vessels': vessels.page,
  'POST /vessels'(call) {
    const { vessel, fix } = planVessel(call.body, call.now);
    const after = vessels.add(call, {
      ...vessel,
      announcedEta: call.body.eta,
      announcedAt: call.now,
      createdAt: call.now,
    });
    if (fix) storeReport(call, { vesselId: after.id, ...fix }, 'manual');
    if (after.eta) keepHistory(call, VOYAGE_HISTORY_FIELDS, { before: {}, after });
    return getVessel(call, after.id);
  },
  'GET /vessels/:id': getVessel,
  'PATCH /vessels/:id'(call) {
    const before = getVessel(call);
    const changes = changesIn(before, call.body);
    const stored = vessels.stored(call, before.id);
    const replaced = history
      .all(call, ({ recordId, at }) => recordId === before.id && at > stored.announcedAt)
      .map(({ at, changes: [{ field, from }] }) => ({ at, eta: field === 'eta' && from }))
      .reverse();
    const { announced, slip } = planEta(stored, changes, {
      reason: call.body.reason,
      now: call.now,
    });
    const after = vessels.update(call, { ...changes, ...announced });
    keepHistory(call, VOYAGE_HISTORY_FIELDS, { before, after });
    raise(call, etaChanged(followed(call, after), slip, { replaced, destPortName: after.destPortName }));
    return getVessel(call);
  },
  'DELETE /vessels/:id': vessels.remove,
  'GET /vessels/:id/history': historyOf(vessels),
  'GET /vessels/:id/track': (call) => ({ points: trackOf(call).map(({ lat, lon }) => [lat, lon]) }),
  'GET /vessels/:id/positions': (call) => pageOf(trackOf(call).reverse(), call.query),
  'POST /vessels/:id/positions'(call) {
    const report = planPosition(vessels.get(call).id, call.body, call.now);
    storeReport(call, report, 'manual');
    return checkSameReport(
      report,
      trackOf(call).find(({ reportedAt }) => reportedAt === report.reportedAt),
    );
  },
  'GET /vessels/:id/milestones': milestones.pageOf(vessels, 'vesselId'),
  'POST /vessels/:id/milestones'(call) {
    const [vessel, cargo] = [followed(call, vessels.get(call)), cargoes.find(call, call.body.cargoId)];
    const milestone = planMilestone(vessel, call.body, { cargo, now: call.now });
    raise(call, milestoneAdded(vessel, milestone, cargo));
    call.announce('vessel', vessel.id, cargo ? staffAnd(cargo.companyId) : audience(vessel, call));
    return milestones.add(call, { ...milestone, recordedAt: call.now });
  },
  'DELETE /milestones/:id'(call) {
    const { vesselId: id, cargoId } = milestones.get(call);
    call.announce(
      'vessel',
      id,
      cargoId ? staffAnd(cargoes.get(call, cargoId).companyId) : audience({ id }, call),
    );
    milestones.remove(call);
  },
  'POST /positions': (call) =>
    importPositions({
      ...call,
      readRows: () =>
        Array.isArray(call.upload)
          ? [call.upload.map((entry, index) => rowOfObject(entry, index + 1))]
          : csvRows(Buffer.from(call.upload)),
      fleet: vessels.rows(call),
      store: (reports) => reports.filter((report) => storeReport(call, report, 'feed')).length,
      dateOrder: call.query.dateOrder,
    }),
};
