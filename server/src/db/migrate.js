import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobs } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupError } from '../settings.js';
import { connectionOptions } from './connection.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const ignore = () => {};

/** Runs `work(client)` on a connection of its own, as the database's owner. */
export async function withConnection(databaseUrl, work) {
  const client = new pg.Client(connectionOptions(databaseUrl)).on('error', ignore);
  await client.connect().catch((error) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/**
 * Brings a database up to date, or only `count` migrations nearer. Servers that start together take turns, and
 * the later ones find nothing to do.
 */
export const migrate = (databaseUrl, count = Infinity) =>
  withConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrateJobs({ connectionString: databaseUrl, logger: new Logger(() => ignore) });
    return runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: ignore,
    });
  });
