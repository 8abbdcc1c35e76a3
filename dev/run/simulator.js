import { routeAhead } from '@outturn/domain/geo/routes';
import { HOUR, toInstant } from '@outturn/domain/time';
import { AT_SEA } from '@outturn/domain/vessels/rules';
import { positionAlong } from '../demo/sailing.js';
import { SILENT_VESSEL } from '../demo/voyages.js';
import { createClient } from '../harness/client.js';

const KEY_NAME = 'Voyage simulator';
const REPORT_EVERY_MS = 20_000;
const CATCH_UP_STEP = 4 * HOUR;
const USUAL_SPEED_KN = 13;

/** A vessel's reports from its last one until now, along what is left of its route. */
export function reportsSince(vessel, now) {
  const here = [vessel.lat, vessel.lon];
  const route =
    AT_SEA.includes(vessel.status) && vessel.routePlan.length > 0
      ? routeAhead(here, vessel.routePlan)
      : [here];
  const speedKn = vessel.speedKn || USUAL_SPEED_KN;
  const last = Date.parse(vessel.positionAt);
  const reports = [];
  for (let time = now; time > last; time -= CATCH_UP_STEP) {
    reports.push({
      imo: vessel.imo,
      reportedAt: toInstant(time),
      ...positionAlong(route, ((time - last) / HOUR) * speedKn, speedKn),
    });
  }
  return reports;
}

/** Sails the fleet as an AIS provider would report it: through the feed, with a feed key. */
export async function startSimulator({ transport, admin }) {
  const formerKey = (await admin.items('/feed-keys')).find(({ name }) => name === KEY_NAME);
  if (formerKey) await admin.delete(`/feed-keys/${formerKey.id}`);
  const feed = createClient(transport, { token: (await admin.post('/feed-keys', { name: KEY_NAME })).key });

  async function report() {
    const { vessels } = await admin.get('/fleet');
    const reporting = vessels.filter(({ name, status }) => name !== SILENT_VESSEL && status !== 'idle');
    const states = await Promise.all(reporting.map(({ id }) => admin.get(`/vessels/${id}`)));
    await feed.post(
      '/positions',
      states.flatMap((vessel) => reportsSince(vessel, Date.now())),
    );
  }

  await report();
  const timer = setInterval(() => {
    report().catch((error) => {
      console.warn(`The simulator could not report: ${error.message}`);
      if (error.status < 500) clearInterval(timer);
    });
  }, REPORT_EVERY_MS);
  return () => clearInterval(timer);
}
