import { createRequire } from 'node:module';
import { CARD_FILTERS } from '@outturn/domain/dashboard';
import { distanceNm, lengthNm } from '@outturn/domain/geo/routes';
import { sum } from '@outturn/domain/numbers/exact';
import { HOUR } from '@outturn/domain/time';
import { STAGES } from '@outturn/domain/vocabulary';
import { geoBounds, geoContains } from 'd3-geo';
import { feature } from 'topojson-client';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startStack } from '../harness/stack.js';
import { reportsSince } from '../run/simulator.js';
import { LOGINS } from './logins.js';
import { positionAlong } from './sailing.js';
import { LANES } from './seaLanes.js';
import { seedDemo } from './seed.js';

describe('the demo business', () => {
  let stack;
  beforeAll(async () => {
    stack = await startStack();
    await seedDemo(stack);
  });
  afterAll(() => stack.stop());

  it('has a cargo at every stage, and ledgers that agree', async () => {
    expect((await stack.sql('select distinct stage from cargoes')).map(({ stage }) => stage).sort()).toEqual(
      STAGES.toSorted(),
    );
    expect(await stack.sql('select * from ledger_mismatches')).toEqual([]);
  });

  it.each(['ops', 'finance', 'admin', 'viewer', 'payer', 'rival'])(
    'shows %s a dashboard whose figures equal their lists',
    async (who) => {
      const client = await stack.signIn(LOGINS[who].email);
      const list = (path, filters) =>
        client.items(`/${path}?${new URLSearchParams({ ...filters, limit: 200 })}`);
      const count = async (path, filters) => (await list(path, filters)).length;
      const dashboard = await client.get('/dashboard');

      expect(dashboard).toMatchObject({
        vesselsAtSea: await count('vessels', CARD_FILTERS.vesselsAtSea),
        activeBatches: await count('batches', CARD_FILTERS.activeBatches),
        openContracts: await count('contracts', CARD_FILTERS.openContracts),
        deliveries: {
          total: await count('cargoes', CARD_FILTERS.deliveries),
          withinTolerance: await count('cargoes', CARD_FILTERS.withinTolerance),
        },
      });
      for (const stage of STAGES)
        expect(dashboard.cargoesByStage[stage]).toBe(await count('cargoes', { stage }));
      for (const { unit, stock, capacity } of dashboard.storage) {
        const tanks = await list('tanks', { unit });
        expect([stock, capacity ?? 0]).toEqual([
          sum(tanks.map((tank) => tank.stock)),
          sum(tanks.map((tank) => tank.capacity ?? 0)),
        ]);
      }
      expect(dashboard.outstanding !== null).toBe(LOGINS[who].role.includes('finance'));
      for (const { kind, currency, outstanding } of dashboard.outstanding ?? []) {
        expect(outstanding).toBe(
          sum(
            (await list('invoices', { kind, currency, outstanding: true })).map(
              (invoice) => invoice.outstanding,
            ),
          ),
        );
      }
    },
  );

  it('sails on through the feed, across the 180th meridian', async () => {
    const ops = await stack.signIn(LOGINS.ops.email);
    const path = `/vessels/${(await ops.items('/vessels?q=kittiwake'))[0].id}`;
    const before = await ops.get(path);
    stack.clock.advance(96 * HOUR);
    await ops.post('/positions', reportsSince(before, Date.parse(before.positionAt) + 96 * HOUR));
    const after = await ops.get(path);
    expect([Math.sign(before.lon), Math.sign(after.lon)]).toEqual([-1, 1]);
    expect((before.distanceToGoNm - after.distanceToGoNm) / 96).toBeCloseTo(before.speedKn, 0);
  });
});

describe('the sea lanes', () => {
  const atlas = createRequire(import.meta.url)('world-atlas/land-50m.json');
  const lands = feature(atlas, atlas.objects.land).features[0].geometry.coordinates.map((coordinates) => {
    const polygon = { type: 'Polygon', coordinates };
    return { polygon, bounds: geoBounds(polygon).flat() };
  });
  const isAshore = ({ lat, lon }) =>
    lands.some(
      ({ polygon, bounds: [west, south, east, north] }) =>
        lat >= south &&
        lat <= north &&
        (west > east || (lon >= west && lon <= east)) &&
        geoContains(polygon, [lon, lat]),
    );
  const CANALS = [
    [30.6, 32.45],
    [9.15, -79.7],
  ];

  it.each(Object.entries(LANES))('%s stays on water, canals aside', (_, lane) => {
    const points = Array.from({ length: lengthNm(lane) / 10 }, (_point, index) =>
      positionAlong(lane, index * 10, 12),
    );
    expect(
      points.filter(
        (point) => CANALS.every((canal) => distanceNm(canal, [point.lat, point.lon]) > 50) && isAshore(point),
      ),
    ).toEqual([]);
  });
});
