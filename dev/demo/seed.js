import { DAY, MINUTE, toInstant, utcDate } from '@outturn/domain/time';
import { runTask } from '@outturn/server/jobs/runner';
import { tellFinance } from './financeStory.js';
import { COMPANIES, LOGINS } from './logins.js';
import { PORTS } from './ports.js';
import { tellStorage } from './storageStory.js';
import { VOYAGES } from './voyages.js';
import { tellVoyage } from './voyageStory.js';

const FIRST_DAY = -54;
const REPORTS_A_DAY = 6;

const CONTRACTS = {
  maasTerm: {
    company: 'maas',
    reference: 'MVR-TERM-07',
    product: 'crude',
    unit: 'bbl',
    qty: 9_000_000,
    terms:
      'DAP Rotterdam. Dated Brent plus the grade differential, averaged over five days around the bill of lading. Payment within 30 days. Outturn losses above 0.5% are for the seller.',
  },
  lionTerm: {
    company: 'lion',
    reference: 'LSE-TERM-02',
    product: 'crude',
    unit: 'bbl',
    qty: 3_000_000,
    terms: 'FOB Ras Tanura at the official selling price of the month of loading. Laytime 72 hours.',
  },
  kaiyoLpg: {
    company: 'kaiyo',
    reference: 'KPC-LPG-11',
    product: 'lpg',
    unit: 'mt',
    qty: 264_000,
    terms: 'CFR Chiba, six cargoes spread evenly over the period. Invoiced in yen.',
  },
};

async function openForBusiness(stack, date) {
  const ids = {};
  await stack.createAdmin(LOGINS.admin.email);
  const admin = await stack.signIn(LOGINS.admin.email);
  for (const [key, company] of Object.entries(COMPANIES))
    ids[key] = (await admin.post('/companies', company)).id;

  const clients = {};
  for (const [who, { company, ...user }] of Object.entries(LOGINS)) {
    if (who !== 'admin') await admin.post('/users', { ...user, companyId: ids[company] });
    clients[who] = await stack.signIn(user.email);
    await clients[who].patch('/me', { name: user.name, passkeyOffered: true });
  }

  for (const [key, port] of Object.entries(PORTS)) ids[key] = (await clients.ops.post('/ports', port)).id;
  for (const [key, { company, ...contract }] of Object.entries(CONTRACTS)) {
    ids[key] = (
      await clients.ops.post('/contracts', {
        ...contract,
        companyId: ids[company],
        startDate: date(-60),
        endDate: date(304),
      })
    ).id;
  }
  return { ids, clients };
}

function tellOfficeLife({ on, date, ids, ops }, clients) {
  const nominate = (company, grade, nominatedQty, from, to, laycanDay) => () =>
    ops.post('/cargoes', {
      companyId: ids[company],
      product: 'crude',
      unit: 'bbl',
      grade,
      nominatedQty,
      loadPortId: ids[from],
      dischargePortId: ids[to],
      laycanStart: date(laycanDay),
      laycanEnd: date(laycanDay + 2),
      documents: [{ type: 'bill_of_lading', required: true }],
    });

  on(
    -16,
    async () =>
      (ids.withdrawn = (await nominate('adria', 'Bonny Light', 650_000, 'bonny', 'trieste', -3)()).id),
  );
  on(-13, () =>
    ops.patch(`/cargoes/${ids.withdrawn}`, {
      stage: 'cancelled',
      reason: 'Refinery turnaround brought forward',
    }),
  );
  on(-0.9, nominate('adria', 'Arab Light', 1_000_000, 'rasTanura', 'trieste', 17));
  on(-0.3, nominate('maas', 'Oseberg', 600_000, 'mongstad', 'rotterdam', 2));
  on(-0.6, () =>
    ops.post('/alerts', {
      companyId: null,
      title: 'Fog at the Maas approach',
      body: 'Pilotage for deep-draught vessels may be suspended overnight. We will update ETAs as berths are confirmed.',
    }),
  );
  for (const day of [-28, -2])
    on(
      day,
      ...Object.values(clients).map((client) => () => client.send('POST', '/alerts/read', { all: true })),
    );
}

/** Lives through the last weeks of a working business by the API alone, with the server's clock set back. */
export async function seedDemo(stack) {
  const today = Math.floor(Date.now() / MINUTE) * MINUTE;
  const instant = (day) => toInstant(today + Math.round((day * DAY) / MINUTE) * MINUTE);
  const date = (day) => utcDate(instant(day));
  const timeline = [];
  const on = (day, ...steps) => timeline.push({ day, steps });

  stack.clock.set(instant(FIRST_DAY));
  const { ids, clients } = await openForBusiness(stack, date);
  const story = { ...clients, on, instant, date, ids, quantities: {}, firstDay: FIRST_DAY };

  const reporters = VOYAGES.map((voyage, index) => tellVoyage(story, voyage, index));
  for (let report = FIRST_DAY * REPORTS_A_DAY; report <= 0; report += 1) {
    const day = report / REPORTS_A_DAY;
    on(day, () =>
      clients.ops.post(
        '/positions',
        reporters.flatMap((reportOn) => reportOn(day)),
      ),
    );
  }
  tellStorage(story);
  tellFinance(story);
  tellOfficeLife(story, clients);

  for (const { day, steps } of timeline.filter((event) => event.day <= 0).sort((a, b) => a.day - b.day)) {
    stack.clock.set(instant(day));
    for (const step of steps) await step();
  }
  await runTask(stack.services, 'raiseTimedAlerts');
}
