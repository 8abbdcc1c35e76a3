import { dateIn } from './zones.js';

/**
 * The context of one request or job: its time, a `db` to read with, and `transact`. Inside a transaction,
 * `announce(kind, id, audience, data)` notes a live event, which is sent once the transaction has committed.
 */
export function startWork({ database, clock, settings, live }, enter, details = {}) {
  const now = clock().toISOString();
  const entry = enter(now);
  let today;

  async function transact(work) {
    const events = [];
    const announce = (kind, id, audience, data) => events.push({ kind, id, audience, data });
    try {
      const result = await database.transact(entry, (db) => work({ ...call, db, announce }));
      live.publish(events);
      return result;
    } catch (error) {
      // A connection lost during the commit leaves the outcome unknown, and a needless refresh does no harm.
      if (error.status === 503) live.publish(events.map((event) => ({ ...event, data: undefined })));
      throw error;
    }
  }

  const call = {
    ...details,
    now,
    settings,
    transact,
    db: database.reader(entry),
    today: () => (today ??= dateIn(now, settings.TIME_ZONE)),
  };
  return call;
}
