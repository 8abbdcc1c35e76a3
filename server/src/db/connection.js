import { toFigure } from '@outturn/domain/numbers/exact';
import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

const PARSERS = {
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [NUMERIC]: toFigure,
  [INT8]: Number,
};

export const connectionOptions = (connectionString) => ({
  connectionString,
  application_name: 'outturn',
  connectionTimeoutMillis: 5000,
  keepAlive: true,
});

export function openPool(connectionString, log, options) {
  const pool = new pg.Pool({ ...connectionOptions(connectionString), query_timeout: 20_000, ...options });
  const onLost = (error) => log.debug({ reason: error.message }, 'database connection lost');
  return pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
}

/** Requests get dates as text, numerics as exact figures, and their statements pipelined. */
export const REQUEST_POOL = {
  pipeline: true,
  idleTimeoutMillis: 300_000,
  statement_timeout: 14_000,
  idle_in_transaction_session_timeout: 20_000,
  options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c random_page_cost=1.1',
  types: { getTypeParser: (oid) => PARSERS[oid] ?? pg.types.getTypeParser(oid) },
};
