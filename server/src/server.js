import { openDatabase } from './db/database.js';
import { createApp, serve } from './http/app.js';
import { startJobs } from './jobs/runner.js';
import { startLive } from './live/live.js';
import { createMailer } from './mail/mailer.js';
import { createCallers } from './sessions/callers.js';
import { SetupError } from './settings.js';

/** Starts the API, live updates and jobs on a migrated database. */
export async function startServer(settings, { clock = () => new Date(), logStream } = {}) {
  const app = createApp(settings, logStream);
  const { log } = app;
  const services = {
    settings,
    clock,
    log,
    database: openDatabase(settings, log),
    mailer: createMailer(settings),
  };
  services.callers = createCallers(services);
  services.live = await startLive(services);
  const stopJobs = await startJobs(services);
  await serve(app, services);

  async function stop() {
    // A connection that is busy now would otherwise be kept alive once it has its answer.
    const sweeper = setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    clearInterval(sweeper);
    await stopJobs();
    await services.live.stop();
    await services.database.close();
  }

  try {
    return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), services, stop };
  } catch (error) {
    await stop();
    throw new SetupError(
      `Cannot listen on ${settings.HOST}:${settings.PORT} (${error.code}). Stop what uses that port, or set PORT and HOST.`,
    );
  }
}
