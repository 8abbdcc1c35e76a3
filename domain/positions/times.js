const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const LONGEST_TIME = 60;

const CLOCK =
  /(?:T|,? +)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? *([AP]M)? *(?:Z|UTC|GMT)? *(?:([+-])(\d\d?):?(\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)[- ]([a-z]{3})[a-z]*[- ](\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]* (\d\d?),? (\d{4})$/i;
const UNIX_TIME = /^\d{10}(\d{3})?$/;
// A spreadsheet's time without its format: days since 30 December 1899.
const DAY_SERIAL = /^[3-9]\d{4}[.,]\d+$/;
const SERIAL_OF_1970 = 25_569;

const monthNamed = (name) => MONTHS.indexOf(name.toLowerCase()) + 1;

function readDate(text, dateOrder) {
  let parts;
  if ((parts = YEAR_FIRST.exec(text))) return [parts[1], parts[2], parts[3]];
  if ((parts = DAY_THEN_NAME.exec(text))) return [parts[3], monthNamed(parts[2]), parts[1]];
  if ((parts = NAME_THEN_DAY.exec(text))) return [parts[3], monthNamed(parts[1]), parts[2]];
  if ((parts = YEAR_LAST.exec(text))?.[0] !== text) return null;
  return dateOrder === 'mdy' ? [parts[3], parts[1], parts[2]] : [parts[3], parts[2], parts[1]];
}

/** A report's time as an instant, or null. It is UTC unless it says otherwise. */
export function readTime(text, dateOrder) {
  if (UNIX_TIME.test(text)) return new Date(Number(text.padEnd(13, '0'))).toISOString();
  if (DAY_SERIAL.test(text))
    return new Date(Math.round((text.replace(',', '.') - SERIAL_OF_1970) * 86_400) * 1000).toISOString();
  const clock = text.length <= LONGEST_TIME && CLOCK.exec(text);
  const date = clock && readDate(text.slice(0, clock.index), dateOrder);
  if (!date) return null;

  const [, hour, minute, second = 0, fraction = '', halfDay, sign, zoneHours = 0, zoneMinutes = 0] = clock;
  const [year, month, day] = [date[0].padStart(4, '20'), date[1], date[2]].map(Number);
  if (
    year < 1970 ||
    year > 2199 ||
    hour > (halfDay ? 12 : 23) ||
    minute > 59 ||
    second > 59 ||
    zoneHours > 14
  )
    return null;

  const hours = halfDay ? (hour % 12) + (/p/i.test(halfDay) ? 12 : 0) : hour;
  const local = new Date(
    Date.UTC(year, month - 1, day, hours, minute, second, fraction.padEnd(3, '0').slice(0, 3)),
  );
  if (local.getUTCMonth() !== month - 1 || local.getUTCDate() !== day) return null;
  const offset = (zoneHours * 60 + Number(zoneMinutes)) * (sign === '-' ? -60_000 : 60_000);
  return new Date(local - offset).toISOString();
}

/** What a time shows about its file's date order: `dmy`, `mdy`, `either`, or null if the order is no matter to it. */
export function dateOrderOf(text) {
  const [, first, second] = YEAR_LAST.exec(text)?.map(Number) ?? [];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'dmy';
  return second > 12 ? 'mdy' : 'either';
}
