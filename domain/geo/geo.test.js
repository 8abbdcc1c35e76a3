import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCoordinate, readWaypoints, writePosition } from './coordinates.js';
import { boundsOf, distanceToGoNm, unwrapped } from './routes.js';

it.each([
  ["25°10.5'N", 'lat', 25.175],
  ['25 10,5 s', 'lat', -25.175],
  ['25-10.5N', 'lat', 25.175],
  ['N 25° 10′ 30″', 'lat', 25.175],
  ['−0°30’', 'lat', -0.5],
  ['095°17.1W', 'lon', -95.285],
  ['-179,5227', 'lon', -179.5227],
  ['-1.795227E+02', 'lon', -179.5227],
])('reads %s', (typed, axis, value) => {
  expect(readCoordinate(typed, axis)).toEqual({ value });
});

it.each(['', '90.1', "25°60'N", "25°10'E", '-25N', '51 4', '25.5 10 N', '25.5-', 'north'])(
  'takes %j for no latitude',
  (typed) => {
    expect(readCoordinate(typed, 'lat').problem.code).toBe('notLatitude');
  },
);

it('reads any text as a coordinate within range or as a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."01259.,- °'NSEW\n;") }), (typed) => {
      const { value, problem } = readCoordinate(typed, 'lat');
      expect(Math.abs(value) <= 90).toBe(!problem);
      expect((readWaypoints(typed).value ?? []).flat().every(Number.isFinite)).toBe(true);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

it('reads pasted waypoints, and names a line that is none', () => {
  const lines = [
    '26.5, 56.25',
    '26.5,56.25',
    '26,5;56,25',
    '26,5 56,25',
    '26.5\t56.25',
    "26°30'N 056°15'E",
    'N26 30 E56 15',
    '',
    '[26.5, 56.25],',
  ];
  expect(readWaypoints(lines.join('\r\n')).value).toEqual(Array(8).fill([26.5, 56.25]));
  expect(readWaypoints('1, 2\n\n26,5,56,25').problem.params).toEqual({ line: 3 });
});

it('carries rounded minutes into the degrees', () => {
  expect(writePosition({ lat: 25.9999, lon: -4.1 })).toBe("26°00.0'N 4°06.0'W");
});

it('draws, frames and measures a route from 170°E to 170°W across the Pacific', () => {
  const routePlan = [
    [0, 170],
    [0, -170],
  ];
  expect(unwrapped(routePlan)).toEqual([
    [0, 170],
    [0, 190],
  ]);
  expect(boundsOf(routePlan)).toMatchObject({ west: 170, east: 190 });
  expect(distanceToGoNm({ lat: 0, lon: -175, routePlan })).toBe(300);
  expect(distanceToGoNm({ lat: 0, lon: 169, routePlan })).toBe(1261);
});
