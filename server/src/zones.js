import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';

export const isTimeZone = (name) => /^[A-Za-z]/.test(name) && IANAZone.isValidZone(name);

export const dateIn = (instant, zone) => DateTime.fromISO(instant, { zone }).toISODate();

// Looking up a zone's offset costs more than reading a cargo does.
const dayStarts = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _stale, { context: { date, zone } }) => DateTime.fromISO(date, { zone }).toUTC().toISO(),
});

/** The instant at which a date begins in a zone. */
export const startOfDay = (date, zone) => dayStarts.memo(date + zone, { context: { date, zone } });

export const monthAfter = (month) => DateTime.fromISO(month).plus({ months: 1 }).toFormat('yyyy-MM');
