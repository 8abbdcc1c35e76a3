import BigWithDefaults from 'big.js';
import { MAX_DIGITS } from '../limits.js';

/** Exact decimals. Division cuts and never rounds up, so a ratio never overstates. */
export const Exact = BigWithDefaults();
Exact.DP = 10;
Exact.RM = Exact.roundDown;

/** A figure is a number, or decimal text for a total too long for a number to hold exactly. */
export function toFigure(decimal) {
  const number = Number(decimal);
  if (typeof decimal === 'string' && decimal.length <= MAX_DIGITS) return number;
  return Exact(decimal).eq(number) ? number + 0 : Exact(decimal).toFixed();
}

export const plus = (a, b) => toFigure(Exact(a).plus(b));
export const minus = (a, b) => toFigure(Exact(a).minus(b));
export const times = (a, b) => toFigure(Exact(a).times(b));
export const negated = (a) => minus(0, a);
export const magnitude = (a) => toFigure(Exact(a).abs());
export const sum = (figures) => toFigure(figures.reduce((total, figure) => total.plus(figure), Exact(0)));
export const exceeds = (a, b) => Exact(a).gt(b);
export const least = (a, b) => (exceeds(a, b) ? b : a);
export const greatest = (a, b) => (exceeds(a, b) ? a : b);

/** A fraction, or null with nothing to divide by. */
export const ratio = (part, whole) => (Number(whole) ? Number(Exact(part).div(whole)) + 0 : null);

export function decimalsOf(figure) {
  const [, decimals = ''] = Exact(figure).toFixed().split('.');
  return decimals.length;
}

export const digitsOf = (figure) => Exact(figure).abs().toFixed().replace(/^0|\./g, '').length;
