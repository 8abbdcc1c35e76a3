import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 500;

/**
 * Runs `run(stopSignal, onRunning)` again whenever it ends, as it does when the database goes away. Resolves
 * once it is first running, with the function that stops it.
 */
export function keepRunning(log, name, run) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function loop(onRunning) {
    while (!signal.aborted) {
      const error = await run(signal, onRunning).catch((cause) => cause);
      if (signal.aborted) return;
      log.warn({ reason: error?.message }, `${name} interrupted`);
      await sleep(RETRY_MS);
    }
  }

  return new Promise((resolve) => {
    const ended = loop(() =>
      resolve(() => {
        stopping.abort();
        return ended;
      }),
    );
  });
}
