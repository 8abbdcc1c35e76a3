import dayjs from 'dayjs';
import 'dayjs/locale/es.js';
import 'dayjs/locale/fr.js';
import utc from 'dayjs/plugin/utc.js';
import { currencyDecimals } from '../numbers/currencies.js';
import { Exact, exceeds } from '../numbers/exact.js';
import { writeNumber } from '../numbers/write.js';

dayjs.extend(utc);

export const NOTHING = '—';
const NO_BREAK_SPACE = '\u00a0';

const MARKS = {
  en: { decimal: '.', group: ',', percent: '%', tie: ' ', isCurrencyFirst: true },
  es: { decimal: ',', group: '.', percent: `${NO_BREAK_SPACE}%`, tie: NO_BREAK_SPACE },
  fr: {
    decimal: ',',
    group: NO_BREAK_SPACE,
    percent: `${NO_BREAK_SPACE}%`,
    tie: NO_BREAK_SPACE,
    firstDay: '[1er]',
  },
};

const orNothing =
  (write) =>
  (value, ...rest) =>
    value === null || value === undefined ? NOTHING : write(value, ...rest);

const zoneOf = (time) =>
  `UTC${time
    .format('Z')
    .replace(/^\+00:00$|:00$/, '')
    .replace(/^(.)0/, '$1')}`;

/** How figures and times are written in a language. Instants are in the device's zone unless `inUtc`. */
export function createFormats(locale, { inUtc = false } = {}) {
  const marks = MARKS[locale];
  const number = (figure, decimals) => writeNumber(figure, marks, decimals);
  const plusSign = (figure) => (exceeds(figure, 0) ? '+' : '');
  const percentage = (fraction, decimals) => Exact(fraction).times(100).round(decimals);
  const written = (time, pattern) =>
    time
      .locale(locale)
      .format(pattern.replace('D ', ((time.date() === 1 && marks.firstDay) || 'D') + marks.tie));
  const calendar = (pattern) => orNothing((date) => written(dayjs(date), pattern));
  const clock = (pattern) =>
    orNothing((instant) => {
      const time = inUtc ? dayjs.utc(instant) : dayjs(instant);
      return `${written(time, pattern)} ${zoneOf(time)}`;
    });

  return {
    number: orNothing(number),
    quantity: orNothing((qty, unit) => number(qty) + marks.tie + unit),
    signedQuantity: orNothing((qty, unit) => plusSign(qty) + number(qty) + marks.tie + unit),
    amount: orNothing((amount, currency) => number(amount, currencyDecimals(currency))),
    money: orNothing((amount, currency) => {
      const parts = [number(amount, currencyDecimals(currency)), currency];
      return (marks.isCurrencyFirst ? parts.reverse() : parts).join(' ');
    }),
    percent: orNothing((fraction) => number(percentage(fraction, 1)) + marks.percent),
    signedPercent: orNothing((fraction) => {
      const cut = percentage(fraction, 2);
      return plusSign(cut) + number(cut, 2) + marks.percent;
    }),
    date: calendar('D MMM YYYY'),
    day: calendar('D MMM'),
    month: calendar('MMMM YYYY'),
    instant: clock('D MMM YYYY, HH:mm'),
    shortInstant: clock('D MMM, HH:mm'),
    time: clock('HH:mm'),
  };
}
