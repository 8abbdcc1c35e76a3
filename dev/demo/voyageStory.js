import { lengthNm } from '@outturn/domain/geo/routes';
import { hasValidCheckDigit } from '@outturn/domain/vessels/numbers';
import { wordingIn } from '@outturn/domain/wording/shared';
import { pdfOf, uploadOf } from '../harness/files.js';
import { positionAlong } from './sailing.js';

const NOMINATED_DAYS_AHEAD = 11;
const FIXED_DAYS_AHEAD = 9;
const LOADING_DAYS = 1.2;
const DISCHARGE_DAYS = 1.4;

const inventedImo = (index) =>
  [...'0123456789'].map((digit) => `${991_040 + index * 37}${digit}`).find(hasValidCheckDigit);

async function attachDocuments({ ops }, cargo, types) {
  for (const document of cargo.documents.filter(({ type }) => types.includes(type))) {
    const pdf = await pdfOf(wordingIn('en').t(`documentType.${document.type}`), [
      `${cargo.reference}, ${cargo.grade}, for ${cargo.companyName}`,
      `${cargo.loadPortName} to ${cargo.dischargePortName}`,
      'Demo data. Not a real document.',
    ]);
    await ops.put(
      `/documents/${document.id}/file`,
      uploadOf(pdf, `${cargo.reference} ${document.type.replaceAll('_', ' ')}.pdf`),
    );
  }
}

function tellCargo(
  story,
  voyage,
  key,
  { company, contract, loss = 0.0017, deliversAfter = 4, refined, lacksCertificate, ...nomination },
) {
  const { on, date, ids, ops } = story;
  const { sailsOnDay: sails, arrives } = voyage;
  const loadedQty = Math.round(nomination.nominatedQty * (0.9925 + (key.length % 5) * 0.00413));
  const receivedQty = Math.round(loadedQty * (1 - loss));
  const edit = (fields) => () => ops.patch(`/cargoes/${ids[key]}`, fields);
  const log = (kind) => () => ops.post(`/vessels/${voyage.id}/milestones`, { kind, cargoId: ids[key] });
  story.quantities[key] = { loadedQty, receivedQty };

  on(sails - NOMINATED_DAYS_AHEAD, async () => {
    const { id } = await ops.post('/cargoes', {
      ...nomination,
      companyId: ids[company],
      contractId: ids[contract],
      loadPortId: ids[voyage.from],
      dischargePortId: ids[voyage.to],
      laycanStart: date(sails - 2),
      laycanEnd: date(sails),
      documents: [
        { type: 'bill_of_lading', required: true },
        { type: 'certificate_of_quality', required: true, dueAt: date(sails + 10) },
        { type: 'certificate_of_quantity' },
      ],
    });
    ids[key] = id;
  });
  on(sails - FIXED_DAYS_AHEAD, () => edit({ stage: 'vessel_assigned', vesselId: voyage.id })());
  on(sails - LOADING_DAYS, edit({ stage: 'loading' }), log('loading_start'));
  on(sails - 0.15, log('loading_end'));
  on(sails, async () => {
    const cargo = await edit({ stage: 'in_transit', loadedQty })();
    await attachDocuments(story, cargo, [
      'bill_of_lading',
      'certificate_of_quantity',
      ...(lacksCertificate ? [] : ['certificate_of_quality']),
    ]);
  });
  if (voyage.storesOffshore) return on(arrives, edit({ stage: 'offshore_storage' }));

  on(arrives + 0.25, edit({ stage: 'at_terminal' }), log('discharge_start'));
  on(arrives + 0.75, edit({ dischargedQty: Math.round(loadedQty * 0.00058) * 1000 }));
  on(
    arrives + DISCHARGE_DAYS,
    edit({ dischargedQty: Math.round(loadedQty * (1 - loss * 0.7)) }),
    log('discharge_end'),
  );
  if (refined) on(arrives + 3, edit({ stage: 'refining' }));
  on(arrives + deliversAfter, edit({ stage: 'delivered', receivedQty }));
}

/** Puts a voyage and its cargoes on the timeline, and returns its position report for any day. */
export function tellVoyage(story, plan, index) {
  const { on, instant, ids, ops } = story;
  const { route, speedKn, sailsOnDay: sails, delay } = plan;
  const voyage = { ...plan, arrives: sails + lengthNm(route) / speedKn / 24 };
  const { arrives } = voyage;
  const [joins, berths] = [sails - NOMINATED_DAYS_AHEAD, sails - LOADING_DAYS - 0.1];
  const imo = inventedImo(index);
  const edit = (fields) => ops.patch(`/vessels/${voyage.id}`, fields);
  const log = (kind, note) => () => ops.post(`/vessels/${voyage.id}/milestones`, { kind, note });

  on(joins, async () => {
    const approach = plan.comesInBallast
      ? { status: 'ballast', destPortId: ids[plan.from], eta: instant(berths), routePlan: route.toReversed() }
      : { status: 'at_anchor' };
    voyage.id = (
      await ops.post('/vessels', {
        ...plan.vessel,
        imo,
        mmsi: String(538_090_210 + index * 113),
        ...approach,
      })
    ).id;
  });
  on(berths, () => edit({ status: 'berthed' }), log('all_fast'));
  on(sails + 0.01, log('departed'), () =>
    edit({
      status: 'laden_voyage',
      destPortId: ids[plan.to],
      routePlan: route,
      eta: instant(arrives - (delay?.hours ?? 0) / 24),
    }),
  );
  if (delay) on(delay.day, () => edit({ eta: instant(arrives), reason: delay.reason }));
  on(arrives, log('nor_tendered', 'Tendered at the pilot station'), () =>
    edit({
      status: plan.storesOffshore ? 'offshore_storage' : 'berthed',
      eta: null,
      routePlan: [],
      reason: 'Arrived',
    }),
  );
  if (!plan.storesOffshore) on(arrives + 2, () => edit({ status: 'idle', destPortId: null }));
  for (const [key, cargo] of Object.entries(plan.cargoes)) tellCargo(story, voyage, key, cargo);

  return (day) => {
    if (day < joins || day > (plan.silentFromDay ?? 0)) return [];
    const position =
      plan.comesInBallast && day < berths
        ? positionAlong(route.toReversed(), lengthNm(route) - (berths - day) * 24 * speedKn, speedKn)
        : positionAlong(route, (day - sails) * 24 * speedKn, speedKn);
    return [{ imo, reportedAt: instant(day), ...position }];
  };
}
