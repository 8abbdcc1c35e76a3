import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFormats } from '../wording/formats.js';
import { ratio, sum } from './exact.js';
import { readNumber } from './read.js';
import { writeNumber } from './write.js';

const ENGLISH = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };
const FRENCH = { decimal: ',', group: '\u202f' };
const SWISS = { decimal: '.', group: '’' };
const regions = fc.constantFrom(ENGLISH, GERMAN, FRENCH, SWISS);

it.each([
  ['1,000,000', ENGLISH, 1_000_000],
  [' 1 000 000 ', ENGLISH, 1_000_000],
  ['10,00,000', ENGLISH, 1_000_000],
  ['.5', ENGLISH, 0.5],
  ['−185,000.25', ENGLISH, -185_000.25],
  ['4.000,50', GERMAN, 4000.5],
  ['4 000,50', FRENCH, 4000.5],
  ["1'250.5", SWISS, 1250.5],
])('reads %s', (typed, region, value) => {
  expect(readNumber(typed, region)).toEqual({ value });
});

it.each([
  ['12,50', ENGLISH],
  ['0,500', ENGLISH],
  ['1,0000', ENGLISH],
  ['1.000,5', ENGLISH],
  ['12.50', GERMAN],
  ['1.000', FRENCH],
  ['1e6', ENGLISH],
  ['-', ENGLISH],
  ['1234567890123456', ENGLISH],
])('does not guess at %s', (typed, region) => {
  expect(readNumber(typed, region)).toEqual({ problem: expect.any(Object) });
});

it('reads back whatever it writes, and any text without failing', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 15n) + 1n, 10n ** 15n - 1n), regions, (thousandths, region) => {
      const value = Number(`${thousandths}e-3`);
      expect(readNumber(writeNumber(value, region), region)).toEqual({ value });
    }),
    { seed: 1 },
  );
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- ’e\n+x') }), regions, (typed, region) => {
      const { value, problem } = readNumber(typed, region);
      expect(Number.isFinite(value)).toBe(!problem);
    }),
    { seed: 2, numRuns: 3000 },
  );
});

it('adds exactly, also past what a number can hold', () => {
  expect(sum([4000.1, 6000.2])).toBe(10_000.3);
  expect(sum([999_999_999_999_999, 0.001])).toBe('999999999999999.001');
});

it('cuts percentages and never rounds them', () => {
  const { percent, signedPercent } = createFormats('en');
  expect([0.9496, 0.96, 1.063, ratio(0.285, 0.5), ratio(1, 0)].map((fraction) => percent(fraction))).toEqual([
    '94.9%',
    '96%',
    '106.3%',
    '57%',
    '—',
  ]);
  expect([-0.001_799, 0.005, -0.000_01].map((fraction) => signedPercent(fraction))).toEqual([
    '−0.17%',
    '+0.50%',
    '0.00%',
  ]);
});

it('writes money in its currency’s decimals and the language’s marks', () => {
  expect(createFormats('en').money(11_250_000_000, 'JPY')).toBe('JPY 11,250,000,000');
  expect(createFormats('es').money(1234.5, 'KWD')).toBe('1.234,500 KWD');
});

it('writes the first of a month as each language does', () => {
  expect(['en', 'fr'].map((locale) => createFormats(locale).date('2027-10-01'))).toEqual([
    '1 Oct 2027',
    '1er\u00a0oct. 2027',
  ]);
});

it.each([
  ['America/Chicago', '9 Mar 2027, 20:30 UTC-6'],
  ['Asia/Singapore', '10 Mar 2027, 10:30 UTC+8'],
  ['Asia/Kolkata', '10 Mar 2027, 08:00 UTC+5:30'],
  ['UTC', '10 Mar 2027, 02:30 UTC'],
])('in %s, a date stays the same and an instant names its zone', (zone, instant) => {
  process.env.TZ = zone;
  const format = createFormats('en');
  expect([format.date('2027-03-10'), format.instant('2027-03-10T02:30:00Z')]).toEqual([
    '10 Mar 2027',
    instant,
  ]);
});
