import { problem } from './refusal.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const CLOCK_ALLOWANCE = 10 * MINUTE;
const EARLIEST_ZONE_OFFSET = 14 * HOUR;

export const toInstant = (time) => new Date(time).toISOString();
export const utcDate = (time) => toInstant(time).slice(0, 10);
export const shifted = (time, milliseconds) => toInstant(new Date(time).getTime() + milliseconds);
export const millisecondsBetween = (from, to) => new Date(to) - new Date(from);
export const addDays = (date, days) => utcDate(shifted(date, days * DAY));
export const daysBetween = (from, to) => Math.round(millisecondsBetween(from, to) / DAY);

export const isFuture = (instant, now) => millisecondsBetween(now, instant) > CLOCK_ALLOWANCE;

export const futureInstant = (field, instant, now) =>
  instant && isFuture(instant, now) && problem('inFuture', field);

/** A date has come once it is today anywhere on Earth. */
export const futureDate = (field, date, now) =>
  date > utcDate(shifted(now, EARLIEST_ZONE_OFFSET)) && problem('inFuture', field);
