import { vesselSilent } from '@outturn/domain/alerts/rules/vesselSilent';
import { staffAnd } from '@outturn/domain/api/live';
import { shifted } from '@outturn/domain/time';
import { SILENCE_LIMIT } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { followedVessels } from '../vessels/queries.js';

/** Stores the reports that are new, moves each vessel's marker to its latest, and gives the number stored. */
export async function storeReports(call, reports, source) {
  const { db, now } = call;
  const { stored, vesselIds } = await db.row(sql`
    with added as (
      insert into positions (vessel_id, reported_at, lat, lon, speed_kn, heading, recorded_at, source)
      select report.*, ${now}, ${source}
      from json_to_recordset(${JSON.stringify(reports)})
        as report ("vesselId" uuid, "reportedAt" timestamptz, lat float8, lon float8, "speedKn" float8, heading float8)
      order by 1, 2
      on conflict do nothing
      returning vessel_id, reported_at, lat, lon, speed_kn, heading
    ), latest as (
      select distinct on (vessel_id) * from added order by vessel_id, reported_at desc
    ), moved as (
      update vessel_states s
      set lat = l.lat, lon = l.lon, speed_kn = l.speed_kn, heading = l.heading, position_at = l.reported_at,
        heard_at = case when l.reported_at > ${shifted(now, -SILENCE_LIMIT)} then l.reported_at else s.heard_at end
      from latest l where s.id = l.vessel_id and l.reported_at > coalesce(s.position_at, '-infinity')
    )
    select (select count(*) from added) as stored, array (select vessel_id from latest) as "vesselIds"`);

  const vessels = await followedVessels.all(call, sql`v.id = any (${vesselIds})`);
  for (const { id, followerIds, lat, lon, speedKn, heading, positionAt } of vessels) {
    call.announce('position', id, staffAnd(...followerIds), { lat, lon, speedKn, heading, positionAt });
  }
  raise(
    call,
    vessels.flatMap((vessel) => vesselSilent(vessel, now)),
  );
  return stored;
}
