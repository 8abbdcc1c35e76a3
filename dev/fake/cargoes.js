import { documentMissing } from '@outturn/domain/alerts/rules/documentMissing';
import { laycanNear } from '@outturn/domain/alerts/rules/laycanNear';
import { stageChanged } from '@outturn/domain/alerts/rules/stageChanged';
import { vesselReplaced } from '@outturn/domain/alerts/rules/vesselReplaced';
import { dischargeProgress, outturnOf } from '@outturn/domain/cargoes/quantities';
import {
  CARGO_HISTORY_FIELDS,
  cargoDetail,
  checkNomination,
  planCargoEdit,
} from '@outturn/domain/cargoes/rules';
import { withFileUrl } from '@outturn/domain/documents/rules';
import { changesIn } from '@outturn/domain/edits';
import { DAY, shifted, toInstant } from '@outturn/domain/time';
import { raise } from './alerts.js';
import { contracts } from './contracts.js';
import { historyOf, keepHistory } from './history.js';
import { withCompanyName } from './people.js';
import { portName } from './ports.js';
import { nulls, table, without } from './table.js';

export const cargoes = table('cargo', {
  defaults: {
    ...nulls('contractId vesselId loadedQty receivedQty tankId batchId deliveredAt cancelReason'),
    dischargedQty: 0,
    stage: 'nominated',
    version: 1,
  },
  search: ['reference', 'grade', 'vesselName', 'companyName'],
  filters: {
    deliveredWithinDays: (cargo, days, { now }) => cargo.deliveredAt >= shifted(now, -days * DAY),
    outturn: (cargo, verdict) => outturnOf(cargo)?.flagged === (verdict === 'flagged'),
  },
  present: (cargo, call) => ({
    ...withCompanyName(without(cargo, 'stageDates cancelReason linkedAt'), call),
    vesselName: call.state.tables.vessel?.find(({ id }) => id === cargo.vesselId)?.name ?? null,
    loadPortName: portName(call, cargo.loadPortId),
    dischargePortName: portName(call, cargo.dischargePortId),
    dischargeProgress: dischargeProgress(cargo),
  }),
});

export const documents = table('document', {
  defaults: { ...nulls('title dueAt fileName fileType fileSize uploadedAt'), version: 1 },
  present: (document) => withFileUrl(without(document, 'companyId content')),
  audience: null,
});

export const withCargoReference = (row, call) => ({
  ...row,
  cargoReference: cargoes.stored(call, row.cargoId)?.reference ?? null,
});

export function getCargo(call, id = call.params.id) {
  const cargo = cargoes.get(call, id);
  const { stageDates, cancelReason } = cargoes.stored(call, id);
  const dates = {
    stageDates,
    loadPortZone: 'UTC',
    laycanOpensAt: toInstant(cargo.laycanStart),
    laycanClosesAt: shifted(cargo.laycanEnd, DAY),
  };
  return cargoDetail(
    {
      ...cargo,
      ...dates,
      cancelReason,
      contractReference: contracts.stored(call, cargo.contractId)?.reference ?? null,
    },
    documents.all(call, ({ cargoId }) => cargoId === id).reverse(),
    call.state.tables.vessel?.find((vessel) => vessel.id === cargo.vesselId),
  );
}

export const documentAlerts = (cargo, now) =>
  cargo.documents.flatMap((document) =>
    document.dueAt ? documentMissing(cargo, document, toInstant(document.dueAt), now) : [],
  );

function afterSaving(call, id, before) {
  const after = getCargo(call, id);
  if (after.vesselId !== before?.vesselId) cargoes.stored(call, id).linkedAt[after.vesselId] = call.now;
  keepHistory(call, CARGO_HISTORY_FIELDS, { before, after });
  raise(call, [...laycanNear(after, call.now), ...documentAlerts(after, call.now)]);
  return after;
}

export default {
  'GET /cargoes': cargoes.page,
  'POST /cargoes'(call) {
    const { documents: checklist, ...nomination } = call.body;
    checkNomination(nomination, contracts.find(call, nomination.contractId));
    const reference = `OT-${1001 + cargoes.rows(call).length}`;
    const { id, companyId } = cargoes.add(call, {
      ...nomination,
      reference,
      stageDates: { nominated: call.now },
      linkedAt: {},
    });
    for (const document of checklist) documents.add(call, { ...document, cargoId: id, companyId });
    return afterSaving(call, id);
  },
  'GET /cargoes/:id': getCargo,
  'PATCH /cargoes/:id'(call) {
    const { body, now, state } = call;
    const before = getCargo(call);
    const changes = changesIn(before, body);
    const contract = contracts.find(call, changes.contractId ?? before.contractId);
    const hasLinks = ['movement', 'batch', 'invoice'].some((kind) =>
      state.tables[kind]?.some(({ cargoId }) => cargoId === before.id),
    );
    cargoes.update(call, planCargoEdit(before, changes, { reason: body.reason, contract, hasLinks, now }));
    const after = afterSaving(call, before.id, before);
    raise(call, [...stageChanged(before, after), ...vesselReplaced(before, after, body.reason)]);
    return after;
  },
  'GET /cargoes/:id/history': historyOf(cargoes),
};
