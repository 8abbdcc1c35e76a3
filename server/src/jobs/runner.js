import { Logger, run } from 'graphile-worker';
import { addressAlert, mailAlert } from '../alerts/mail.js';
import { raiseTimedAlerts } from '../alerts/timed.js';
import { openPool } from '../db/connection.js';
import { asServer } from '../db/entries.js';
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

export async function startJobs(services) {
  const { settings, log } = services;
  const pool = openPool(settings.DATABASE_URL, log, { max: 4 });
  const runner = await run({
    pgPool: pool,
    concurrency: 4,
    pollInterval: 1000,
    noHandleSignals: true,
    crontab: SCHEDULE,
    logger: new Logger(
      () => (level, message) => log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      Object.keys(TASKS).map((name) => [name, (payload) => runTask(services, name, payload)]),
    ),
  });
  await runner.addJob('raiseTimedAlerts', {}, { jobKey: 'timed' });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
