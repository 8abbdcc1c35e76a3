import { MAX_DIGITS } from '../limits.js';
import { problem } from '../refusal.js';
import { digitsOf } from './exact.js';

// Ungrouped, in thousands, or in lakhs and crores.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;

/**
 * Reads a typed number with a region's separators, giving `{ value }` or `{ problem }`. A grouping mark
 * counts only where it really groups thousands, so a decimal comma is never mistaken for one.
 */
export function readNumber(typed, { decimal, group }) {
  const [, sign, unsigned] = /^([-−–+]?)\s*(.*)$/s.exec(typed.trim());
  const [wholePart, fraction = '', ...surplus] = unsigned.split(decimal);
  const whole = wholePart.replaceAll(group, ' ').replace(/[\s'’]/g, ' ');

  if (surplus.length > 0 || !WHOLE_PART.test(whole) || !/^\d*$/.test(fraction) || whole + fraction === '') {
    return { problem: problem('unreadableNumber', null, { example: `1${group}250${decimal}5` }) };
  }
  const digits = `${whole.replaceAll(' ', '') || '0'}.${fraction || '0'}`;
  if (digitsOf(digits) > MAX_DIGITS) return { problem: problem('tooManyDigits', null, { most: MAX_DIGITS }) };
  return { value: sign && sign !== '+' ? 0 - Number(digits) : Number(digits) };
}
