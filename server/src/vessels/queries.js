import { distanceToGoNm } from '@outturn/domain/geo/routes';
import { MOST_ROUTES_ON_MAP } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { ascending, descending } from '../db/paging.js';
import { columns, equals, isAnyOf } from '../db/statements.js';

export const vessels = collection({
  table: 'vessels',
  alias: 'v',
  select: sql`
    ${columns('v', 'id name imo type')},
    ${columns('s', 'mmsi status lat lon speedKn heading positionAt eta destPortId createdAt version')},
    (select name from ports where id = s.dest_port_id) as "destPortName"`,
  joins: sql`left join vessel_states s on s.id = v.id`,
  order: ascending({ 'v.search': 'text', 'v.id': 'id' }),
  search: (pattern) => sql`(v.search like ${pattern} or s.mmsi like ${pattern})`,
  filters: { status: isAnyOf('s.status'), destPortId: equals('s.dest_port_id') },
});

export async function getVessel(call, id = call.params.id) {
  const [summary, route] = await Promise.all([
    vessels.get(call, id),
    call.db.row(sql`select route_plan from vessel_states where id = ${id}`),
  ]);
  const vessel = { ...summary, routePlan: route?.route_plan ?? null };
  return { ...vessel, distanceToGoNm: distanceToGoNm(vessel) };
}

/** Vessels as alerts and live events need them: with the companies that follow them. */
export const followedVessels = collection({
  table: 'vessels',
  alias: 'v',
  select: sql`
    ${columns('v', 'id name')}, ${columns('s', 'status lat lon speedKn heading positionAt heardAt createdAt')},
    (select json_object_agg(company_id, linked_at order by linked_at desc) from vessel_links
      where vessel_id = v.id and active) as "followedSince"`,
  // Of a company's several links, the earliest comes last and so is the one kept.
  present: (vessel) => ({ ...vessel, followerIds: Object.keys(vessel.followedSince ?? {}) }),
  joins: sql`join vessel_states s on s.id = v.id`,
});

export const milestones = collection({
  table: 'milestones',
  alias: 'm',
  select: sql`${columns('m', 'id vesselId cargoId kind at note')}, (select reference from cargoes where id = m.cargo_id) as "cargoReference"`,
  order: descending({ 'm.at': 'instant', 'm.seq': 'int' }),
});

/** Everything that the map draws. A large fleet comes without its routes. */
export async function getFleet({ db }) {
  const [located, routes, ports] = await Promise.all([
    db.rows(sql`
      select v.id, v.name, ${columns('s', 'status lat lon heading')},
        to_json(array (select distinct product from vessel_links where vessel_id = v.id and active)) as products
      from vessel_states s join vessels v using (id) where s.lat is not null order by v.search`),
    db.rows(sql`select id, route_plan from vessel_states where lat is not null limit ${MOST_ROUTES_ON_MAP}`),
    db.rows(sql`select id, name, lat, lon from ports order by search`),
  ]);
  if (located.length > MOST_ROUTES_ON_MAP) return { vessels: located, ports };
  const plans = new Map(routes.map((route) => [route.id, route.route_plan]));
  return { vessels: located.map((vessel) => ({ ...vessel, routePlan: plans.get(vessel.id) })), ports };
}
