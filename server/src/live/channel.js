import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../db/connection.js';
import { keepRunning } from '../keepRunning.js';

const GATHER_MS = 10;
const PROBE_MS = 10_000;
const MOST_PAYLOAD_BYTES = 7900;

/** Tells sockets that events may have been missed, so that they read everything again. */
export const RESYNC = { kind: 'resync' };

function toPayloads(events) {
  const payloads = [];
  for (const event of events) {
    const text = event.length < MOST_PAYLOAD_BYTES ? event : JSON.stringify(RESYNC);
    if (payloads.length > 0 && payloads.at(-1).length + text.length < MOST_PAYLOAD_BYTES)
      payloads.push(`${payloads.pop()},${text}`);
    else payloads.push(text);
  }
  return payloads;
}

/**
 * Carries events between the servers of one database over LISTEN and NOTIFY. They are gathered and sent
 * outside the writes' transactions, because a NOTIFY inside each would make commits queue for one lock.
 */
export async function openChannel({ settings, log }, onEvents) {
  const waiting = new Set();
  let client = null;

  async function flush() {
    const payloads = toPayloads(waiting);
    waiting.clear();
    // What is lost here is covered by the resync that follows reconnecting.
    await client
      ?.query("select pg_notify('outturn', payload) from unnest($1::text[]) payload", [payloads])
      .catch(() => {});
  }

  function publish(events) {
    if (events.length > 0 && waiting.size === 0) setTimeout(flush, GATHER_MS);
    for (const event of events) waiting.add(JSON.stringify(event));
  }

  async function listen(stopSignal, onListening) {
    const lost = new AbortController();
    const signal = AbortSignal.any([lost.signal, stopSignal]);
    const connection = new pg.Client({
      ...connectionOptions(settings.DATABASE_URL),
      pipeline: true,
      query_timeout: PROBE_MS,
    });
    connection.on('error', () => lost.abort());
    connection.on('notification', ({ payload }) => onEvents(JSON.parse(`[${payload}]`)));
    try {
      await connection.connect();
      await connection.query('listen outturn');
      client = connection;
      // While this server was away, or before it was killed, events may have gone unheard or unsent.
      publish([RESYNC]);
      onListening();
      for (;;) {
        await sleep(PROBE_MS, null, { signal });
        await connection.query('select');
      }
    } finally {
      client = null;
      await connection.end();
    }
  }

  const stopListening = await keepRunning(log, 'live updates', listen);

  return {
    publish,
    async close() {
      await flush();
      await stopListening();
    },
  };
}
