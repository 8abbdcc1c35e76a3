import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { descending } from '../db/paging.js';
import { columns } from '../db/statements.js';
import { vessels } from '../vessels/queries.js';

const TRACK_POINTS = 600;

export const positions = collection({
  table: 'positions',
  alias: 'p',
  select: columns('p', 'vesselId lat lon speedKn heading reportedAt source'),
  order: descending({ 'p.reported_at': 'instant' }),
  present: (position) => ({ id: `${position.vesselId}@${position.reportedAt}`, ...position }),
});

// The row policy hides a follower's earlier reports either way. Saying so here lets the index skip them.
const ofVessel = (id) => sql`
  p.vessel_id = ${id} and p.reported_at >= (
    select case when caller_company() is null then '-infinity' else min(happened_since) end from followed where vessel_id = ${id}
  )`;

export async function listPositions(call) {
  const [, page] = await Promise.all([
    vessels.get(call),
    positions.page(call, { within: ofVessel(call.params.id) }),
  ]);
  return page;
}

/** The whole track if it is short, and otherwise its reports at evenly spaced times. */
export async function getTrack(call) {
  const reports = sql`from positions p where ${ofVessel(call.params.id)}`;
  const [, first] = await Promise.all([
    vessels.get(call),
    call.db.rows(sql`select lat, lon ${reports} order by reported_at limit ${TRACK_POINTS + 1}`),
  ]);
  const points =
    first.length <= TRACK_POINTS
      ? first
      : await call.db.rows(sql`
          select distinct on (sample.reported_at) sample.lat, sample.lon
          from (select reported_at as at ${reports} order by 1 limit 1) earliest,
            (select reported_at as at ${reports} order by 1 desc limit 1) latest,
            generate_series(0, ${TRACK_POINTS}) step,
            lateral (
              select reported_at, lat, lon ${reports}
                and reported_at >= (select least(latest.at, earliest.at + (latest.at - earliest.at) * step / ${TRACK_POINTS}))
              order by 1 limit 1
            ) sample
          order by sample.reported_at`);
  return { points: points.map(({ lat, lon }) => [lat, lon]) };
}
