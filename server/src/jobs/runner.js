import { addAbortListener } from 'node:events';
import { addJobAdhoc, Logger, run } from 'graphile-worker';
import { addressAlert, mailAlert } from '../alerts/mail.js';
import { raiseTimedAlerts } from '../alerts/timed.js';
import { openPool } from '../db/connection.js';
import { asServer } from '../db/entries.js';
import { keepRunning } from '../keepRunning.js';
import { mailWelcome } from '../people/welcome.js';
import { mailPasscode } from '../sessions/passcodes.js';
import { startWork } from '../work.js';
import { tidyUp } from './tidyUp.js';

const TASKS = { addressAlert, mailAlert, mailPasscode, mailWelcome, raiseTimedAlerts, tidyUp };
const SCHEDULE = [
  '* * * * * raiseTimedAlerts ?max=3&jobKey=timed',
  '* * * * * tidyUp ?max=3&jobKey=tidy',
].join('\n');

/** Runs a task now, as the server itself. */
export const runTask = (services, name, payload) =>
  TASKS[name](startWork(services, asServer, { mailer: services.mailer }), payload);

/** Starts the workers, and gives the function that stops them. */
export async function startJobs(services) {
  const { settings, log } = services;
  const pool = openPool(settings.DATABASE_URL, log, { max: 4 });
  const options = {
    pgPool: pool,
    noHandleSignals: true,
    crontab: SCHEDULE,
    logger: new Logger(
      () => (level, message) => log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      Object.keys(TASKS).map((name) => [name, (payload) => runTask(services, name, payload)]),
    ),
    // Unbatched, a job's outcome that cannot be stored is an unhandled rejection. Batched, it ends the runner.
    preset: {
      worker: { concurrentJobs: 4, pollInterval: 1000, completeJobBatchDelay: 0, failJobBatchDelay: 0 },
    },
  };

  const stopRunner = await keepRunning(log, 'jobs', async (stopSignal, onRunning) => {
    await addJobAdhoc({ pgPool: pool }, 'raiseTimedAlerts', {}, { jobKey: 'timed' });
    const runner = await run({ ...options });
    const listener = addAbortListener(stopSignal, () => runner.stop().catch(() => {}));
    onRunning();
    await runner.promise.finally(listener[Symbol.dispose]);
  });

  return async () => {
    await stopRunner();
    await pool.end();
  };
}
