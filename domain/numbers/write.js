import { Exact } from './exact.js';

/** Writes every digit of a figure, padded to at least `decimals` places. Nothing is rounded. */
export function writeNumber(figure, { decimal, group }, decimals = 0) {
  const exact = Exact(figure);
  const [whole, digits = ''] = exact.abs().toFixed().split('.');
  const fraction = digits.padEnd(decimals, '0');
  return (
    (exact.lt(0) ? '−' : '') + whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction && decimal + fraction)
  );
}
