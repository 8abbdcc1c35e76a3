import { addDays, utcDate } from '@outturn/domain/time';

export const EMAILS = {
  admin: 'admin@outturn.test',
  ops: 'ops@outturn.test',
  finance: 'finance@outturn.test',
  viewerA: 'viewer@alder.test',
  financeA: 'finance@alder.test',
  viewerB: 'viewer@birch.test',
  financeB: 'finance@birch.test',
  pending: 'pending@outturn.test',
};

const WAY_TO_TERMINAL = ['vessel_assigned', 'loading', 'in_transit', 'at_terminal'];

/** Makes records through the API, with plausible values for whatever a test does not care about. */
function makers({ ops, finance }, { a, from, to }, day) {
  let serial = 0;
  const next = () => (serial += 1);
  const make = {
    nomination: (fields) => ({
      companyId: a.id,
      product: 'crude',
      grade: 'Arab Light',
      unit: 'bbl',
      nominatedQty: 1_000_000,
      loadPortId: from.id,
      dischargePortId: to.id,
      laycanStart: day(20),
      laycanEnd: day(22),
      ...fields,
    }),
    cargo: (fields) => ops.post('/cargoes', make.nomination(fields)),
    vessel: (fields) =>
      ops.post('/vessels', {
        name: `Petrel ${next()}`,
        imo: String(9_100_000 + serial),
        type: 'Suezmax',
        ...fields,
      }),
    tank: (fields) =>
      ops.post('/tanks', {
        terminalName: 'Europoort',
        name: `T-${next()}`,
        product: 'crude',
        unit: 'bbl',
        capacity: 100_000,
        companyId: a.id,
        ...fields,
      }),
    contract: (fields) =>
      ops.post('/contracts', {
        companyId: a.id,
        reference: `TERM-${next()}`,
        product: 'crude',
        unit: 'bbl',
        qty: 2_000_000,
        startDate: day(-10),
        endDate: day(300),
        ...fields,
      }),
    batch: async (fields) =>
      ops.post('/batches', {
        cargoId: fields?.cargoId ?? (await make.cargo()).id,
        plannedIntake: 1_000_000,
        ...fields,
      }),
    invoice: ({ amount = 10_000, ...fields } = {}) =>
      finance.post('/invoices', {
        companyId: a.id,
        kind: 'receivable',
        currency: 'USD',
        lines: [{ desc: 'Storage', amount }],
        dueDate: day(30),
        status: 'issued',
        ...fields,
      }),

    /** A cargo on a vessel, taken as far as a stage on the direct way to the terminal. */
    async cargoAt(stage, { loadedQty = 500_000, ...fields } = {}) {
      let cargo = await make.cargo({ ...fields, vesselId: fields.vesselId ?? (await make.vessel()).id });
      for (const step of WAY_TO_TERMINAL.slice(0, WAY_TO_TERMINAL.indexOf(stage) + 1)) {
        cargo = await ops.patch(`/cargoes/${cargo.id}`, {
          stage: step,
          ...(step === 'in_transit' && { loadedQty }),
        });
      }
      return cargo;
    },
  };
  return make;
}

/** Two customers, two ports and a signed-in user of every role, on the real server or on the fake. */
export async function setUpBusiness(backend) {
  await backend.createAdmin(EMAILS.admin);
  const admin = await backend.signIn(EMAILS.admin);
  const a = await admin.post('/companies', { name: 'Alder Refining', country: 'NL' });
  const b = await admin.post('/companies', { name: 'Birch Trading', country: 'SG' });

  const people = {
    ops: { name: 'Olga Brandt', role: 'ops_staff' },
    finance: { name: 'Femi Adeyemi', role: 'finance_staff' },
    viewerA: { name: 'Vera Smit', role: 'customer_viewer', companyId: a.id },
    financeA: { name: 'Frits Kok', role: 'customer_finance', companyId: a.id },
    viewerB: { name: 'Victor Lim', role: 'customer_viewer', companyId: b.id },
    financeB: { name: 'Farah Noor', role: 'customer_finance', companyId: b.id },
    pending: { name: 'Pat Doyle' },
  };
  const clients = { admin };
  await Promise.all(
    Object.entries(people).map(async ([who, fields]) => {
      await admin.post('/users', { email: EMAILS[who], ...fields });
      clients[who] = await backend.signIn(EMAILS[who]);
    }),
  );
  await Promise.all(Object.values(clients).map((client) => client.patch('/me', { passkeyOffered: true })));

  const from = await clients.ops.post('/ports', {
    name: 'Ras Tanura',
    country: 'SA',
    locode: 'SARTA',
    lat: 26.63333,
    lon: 50.16667,
  });
  const to = await clients.ops.post('/ports', {
    name: 'Rotterdam',
    country: 'NL',
    locode: 'NLRTM',
    lat: 51.9,
    lon: 4.48333,
  });
  const day = (offset) => addDays(utcDate(backend.clock.now()), offset);
  return { ...backend, ...clients, a, b, from, to, day, make: makers(clients, { a, from, to }, day) };
}
