import { documentMissing } from '@outturn/domain/alerts/rules/documentMissing';
import { laycanNear } from '@outturn/domain/alerts/rules/laycanNear';
import { stageChanged } from '@outturn/domain/alerts/rules/stageChanged';
import { vesselReplaced } from '@outturn/domain/alerts/rules/vesselReplaced';
import { cargoDetail, cargoSummary } from '@outturn/domain/cargoes/derived';
import { outturnOf } from '@outturn/domain/cargoes/quantities';
import {
  CARGO_HISTORY_FIELDS,
  checkAboard,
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
import { nulls, table, wholeList, without } from './table.js';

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
  present(cargo, call) {
    const vessel = call.state.tables.vessel?.find(({ id }) => id === cargo.vesselId);
    return cargoSummary({
      ...withCompanyName(without(cargo, 'stageDates cancelReason linkedAt'), call),
      vesselName: vessel?.name ?? null,
      loadPortName: portName(call, cargo.loadPortId),
      dischargePortName: portName(call, cargo.dischargePortId),
      voyage: vessel,
    });
  },
});

export const documents = table('document', {
  defaults: { ...nulls('title dueAt fileName fileType fileSize uploadedAt'), filedLate: false, version: 1 },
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

function applyEdit(call, before, edit) {
  const { now, state } = call;
  const changes = changesIn(before, edit);
  const contract = contracts.find(call, changes.contractId ?? before.contractId);
  const hasLinks = ['movement', 'batch', 'invoice'].some((kind) =>
    state.tables[kind]?.some(({ cargoId }) => cargoId === before.id),
  );
  cargoes.update(
    call,
    planCargoEdit(before, changes, { reason: edit.reason, contract, hasLinks, now }),
    before.id,
  );
  const after = afterSaving(call, before.id, before);
  raise(call, [...stageChanged(before, after), ...vesselReplaced(before, after, edit.reason)]);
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
  'PATCH /cargoes/:id': (call) => applyEdit(call, getCargo(call), call.body),
  'POST /vessels/:id/replacement'(call) {
    const { cargoIds, ...edit } = call.body;
    const aboard = [...new Set(cargoIds)].map((id) => getCargo(call, id));
    for (const cargo of aboard) checkAboard(cargo, call.params.id, 'cargoIds');
    return wholeList(aboard.map((cargo) => applyEdit(call, cargo, edit)));
  },
  'GET /cargoes/:id/history': historyOf(cargoes),
};
