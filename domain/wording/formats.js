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
  en: { decimal: '.', group: ',', percent: '%' },
  es: { decimal: ',', group: '.', percent: `${NO_BREAK_SPACE}%` },
  fr: { decimal: ',', group: NO_BREAK_SPACE, percent: `${NO_BREAK_SPACE}%` },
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
  const calendar = (pattern) => orNothing((date) => dayjs(date).locale(locale).format(pattern));
  const clock = (pattern) =>
    orNothing((instant) => {
      const time = (inUtc ? dayjs.utc(instant) : dayjs(instant)).locale(locale);
      return `${time.format(pattern)} ${zoneOf(time)}`;
    });

  return {
    number: orNothing(number),
    quantity: orNothing((qty, unit) => `${number(qty)} ${unit}`),
    signedQuantity: orNothing((qty, unit) => `${plusSign(qty)}${number(qty)} ${unit}`),
    amount: orNothing((amount, currency) => number(amount, currencyDecimals(currency))),
    money: orNothing((amount, currency) => `${currency} ${number(amount, currencyDecimals(currency))}`),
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
