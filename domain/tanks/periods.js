import { minus, plus } from '../numbers/exact.js';
import { addDays } from '../time.js';
import { LEVEL_CHART_DAYS } from './rules.js';

/** A month's opening + in − out = closing, worked back from the present stock and the net movement since. */
export function monthSummary(month, { stock, netSince, inQty, outQty }) {
  const closing = minus(stock, netSince);
  return { month, opening: plus(minus(closing, inQty), outQty), in: inQty, out: outQty, closing };
}

export const chartDates = (today) =>
  Array.from({ length: LEVEL_CHART_DAYS }, (_, index) => addDays(today, index + 1 - LEVEL_CHART_DAYS));

/** The closing level of each date, worked back from the present stock. */
export function closingLevels(dates, stock, netOn) {
  let level = stock;
  const newestFirst = [...dates].reverse().map((date) => {
    const closing = { date, level };
    level = minus(level, netOn(date));
    return closing;
  });
  return newestFirst.reverse();
}
