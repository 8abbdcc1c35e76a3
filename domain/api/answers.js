import * as z from 'zod';
import { AGEING } from '../invoices/standing.js';
import * as words from '../vocabulary.js';

// What the API answers. These make the OpenAPI document, and tests hold every answer to them.

const record = z.strictObject;
const text = z.string();
const yesNo = z.boolean();
const whole = z.int();
const number = z.number();
const id = z.guid();
const date = z.iso.date();
const instant = z.iso.datetime();
const total = z.union([number, text.describe('Decimal text, when a number could not hold every digit')]);
const fraction = number.nullable();
const unit = z.enum(words.UNITS);
const product = z.enum(words.PRODUCTS);
const stage = z.enum(words.STAGES);
const orNull = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.nullable()]));
const owned = { companyId: id, companyName: text };
const ofCargo = { cargoId: id, cargoReference: text };

export const page = (item) => record({ items: z.array(item), nextCursor: text.nullable() });
export const done = record({ ok: z.literal(true) });
export const passkeyOptions = z.looseObject({ challenge: text });

export const company = record({ id, name: text, country: text, active: yesNo, version: whole });
const person = record({
  id,
  email: text,
  name: text,
  version: whole,
  ...orNull({ role: z.enum(words.ROLES), ...owned }),
});
export const user = person.extend({ active: yesNo, pending: yesNo });
export const me = person.extend({
  locale: z.enum(words.LOCALES),
  alertPrefs: z.record(z.enum(words.ALERT_CATEGORIES), yesNo),
  pushTokens: z.array(text),
  passkeyOffered: yesNo,
  operatorName: text,
});
export const session = record({ token: text, refreshToken: text.optional(), user: me });
export const key = record({ id, name: text, createdAt: instant, lastUsedAt: instant.nullable() });
export const newFeedKey = key.extend({ key: text });

export const historyEntry = record({
  id,
  at: instant,
  actorName: text,
  action: text,
  changes: z.array(record({ field: text, from: z.unknown(), to: z.unknown() })),
  ...orNull({ subject: z.unknown(), reason: text }),
});

export const timeZone = record({ id: text });
export const port = record({
  id,
  name: text,
  country: text,
  locode: text,
  lat: number,
  lon: number,
  timeZone: text,
  version: whole,
  ...orNull({ berths: whole, maxDraftM: number }),
});

const hull = { id, name: text, imo: text, type: z.enum(words.VESSEL_TYPES) };
const fix = { lat: number, lon: number, ...orNull({ speedKn: number, heading: number }) };
export const vesselSummary = record({
  ...hull,
  ...orNull({
    ...fix,
    mmsi: text,
    status: z.enum(words.VESSEL_STATUSES),
    eta: instant,
    destPortId: id,
    destPortName: text,
    positionAt: instant,
    createdAt: instant,
    version: whole,
  }),
});
export const vessel = vesselSummary.extend(
  orNull({ routePlan: z.array(z.array(number)), distanceToGoNm: whole }),
);
export const position = record({
  id: text,
  vesselId: id,
  ...fix,
  reportedAt: instant,
  source: z.enum(['manual', 'feed']),
});
export const track = record({ points: z.array(z.array(number)) });
export const milestone = record({
  id,
  vesselId: id,
  kind: z.enum(words.MILESTONE_KINDS),
  at: instant,
  note: text,
  ...orNull(ofCargo),
});
export const fleet = record({
  vessels: z.array(
    record({
      id,
      name: text,
      status: z.enum(words.VESSEL_STATUSES),
      lat: number,
      lon: number,
      heading: number.nullable(),
      products: z.array(product),
      routePlan: z.array(z.array(number)).optional(),
    }),
  ),
  ports: z.array(port.pick({ id: true, name: true, lat: true, lon: true })),
});
export const feedReport = record({
  stored: whole,
  repeated: whole,
  unknown: whole,
  skipped: whole,
  problems: z.array(record({ line: whole, code: text, message: text })),
});

export const contract = record({
  id,
  ...owned,
  reference: text,
  product,
  qty: number,
  unit,
  startDate: date,
  endDate: date,
  terms: text.nullable(),
  status: z.enum(words.CONTRACT_STATUSES),
  liftedQty: total,
  cargoCount: whole,
  version: whole,
});

export const document = record({
  id,
  cargoId: id,
  type: z.enum(words.DOCUMENT_TYPES),
  required: yesNo,
  filedLate: yesNo,
  version: whole,
  ...orNull({
    title: text,
    dueAt: date,
    fileUrl: text,
    fileName: text,
    fileType: text,
    fileSize: whole,
    uploadedAt: instant,
  }),
});

export const cargoSummary = record({
  id,
  reference: text,
  ...owned,
  product,
  grade: text,
  unit,
  nominatedQty: number,
  dischargedQty: number,
  dischargeProgress: fraction,
  stage,
  loadPortId: id,
  loadPortName: text,
  dischargePortId: id,
  dischargePortName: text,
  laycanStart: date,
  laycanEnd: date,
  version: whole,
  ...orNull({
    contractId: id,
    vesselId: id,
    vesselName: text,
    loadedQty: number,
    receivedQty: number,
    tankId: id,
    batchId: id,
    deliveredAt: instant,
    eta: instant,
    etaPortName: text,
  }),
});
export const cargo = cargoSummary.extend({
  stageDates: z.partialRecord(stage, instant),
  nextStages: z.array(stage),
  laycanOpensAt: instant,
  laycanClosesAt: instant,
  loadPortZone: text,
  documents: z.array(document),
  ...orNull({
    contractReference: text,
    cancelReason: text,
    outturn: record({ qty: total, ratio: number, flagged: yesNo }),
  }),
});

const level = orNull({ capacity: total, balance: total, available: total, utilisation: number });
export const tankSummary = record({
  id,
  terminalName: text,
  name: text,
  product,
  unit,
  retired: yesNo,
  stock: total,
  ...level,
  ...orNull({ ...owned, version: whole }),
});
export const tank = tankSummary.extend({
  owners: z.array(record({ ...owned, stock: total })),
  hasMovements: yesNo,
});
const storageTotal = record({ unit, tanks: whole, stock: total, ...level });
export const terminal = storageTotal.extend({ terminalName: text });
export const holding = record({
  tankId: id,
  name: text,
  terminalName: text,
  inQty: total,
  outQty: total,
  heldQty: total,
});
export const movement = record({
  id,
  tankId: id,
  ...owned,
  kind: z.enum(['movement', 'reversal', 'correction']),
  direction: z.enum(words.DIRECTIONS),
  qty: number,
  at: instant,
  corrected: yesNo,
  actorName: text,
  ...orNull({ ...ofCargo, correctsId: id, reason: text }),
});
export const ledgerLine = movement.extend({ balanceAfter: total.nullable() });
export const monthSummary = record({ month: text, opening: total, in: total, out: total, closing: total });
export const closingLevel = record({ date, level: total });

export const batch = record({
  id,
  reference: text,
  ...owned,
  ...ofCargo,
  grade: text,
  unit,
  status: z.enum(words.BATCH_STATUSES),
  plannedIntake: number,
  crudeIntake: number,
  outputs: z.array(record({ product: text, qty: number })),
  outputQty: total,
  progress: fraction,
  yield: fraction,
  version: whole,
  ...orNull({ startedAt: instant, completedAt: instant }),
});

export const invoice = record({
  id,
  ...owned,
  kind: z.enum(words.INVOICE_KINDS),
  currency: text,
  lines: z.array(record({ desc: text, amount: number })),
  total: number,
  paid: total,
  outstanding: total,
  dueDate: date,
  daysOverdue: whole,
  status: z.enum(words.INVOICE_STATUSES),
  version: whole,
  ...orNull({ ...ofCargo, number: text, issuedAt: instant, voidReason: text }),
});
export const invoiceTotal = record({
  kind: z.enum(words.INVOICE_KINDS),
  currency: text,
  count: whole,
  outstanding: total,
  overdue: total,
  ageing: z.record(z.enum(Object.keys(AGEING)), total),
});
export const payment = record({
  id,
  invoiceId: id,
  amount: number,
  currency: text,
  at: date,
  reversed: yesNo,
  ...orNull({ ref: text, reversesId: id, reason: text }),
});

const worded = {
  category: z.enum(words.ALERT_CATEGORIES),
  severity: z.enum(words.SEVERITIES),
  title: text,
  body: text,
  rule: text,
  params: z.looseObject({}),
  targetType: text,
  targetId: id.nullable(),
};
export const alert = record({ id, companyId: id.nullable(), ...worded, createdAt: instant, read: yesNo });
export const unread = record({ unread: whole });

export const dashboard = record({
  vesselsAtSea: whole,
  cargoesByStage: z.record(stage, whole),
  storage: z.array(storageTotal),
  activeBatches: whole,
  openContracts: whole,
  deliveries: record({ total: whole, withinTolerance: whole }),
  outstanding: z.array(invoiceTotal).nullable(),
  attention: z.array(record(worded)),
  alerts: z.array(alert),
  underWay: z.array(cargoSummary),
});
