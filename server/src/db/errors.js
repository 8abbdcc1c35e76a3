import { refusal } from '@outturn/domain/refusal';
import pg from 'pg';

const UNAVAILABLE = /^(08|53|57|25P03|25006|3D000|28)/;
const REFERRERS = { vessel_links: 'cargoes', vessel_states: 'vessels' };

export const isDeadlock = (error) => error.code === '40P01';
export const isCallerChanged = (error) => error.code === 'OT001';

/** Constraints are named `<table>_<column>_key` and `<table>_<column>_fkey`. */
const fieldOf = ({ constraint, table }) =>
  constraint
    .slice(table.length + 1)
    .replace(/_f?key$/, '')
    .replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

const referrerOf = ({ table }) => ({ term: `referrer.${REFERRERS[table] ?? table}` });

function refusalFor(error, { refusalIfReferred } = {}) {
  if (!(error instanceof pg.DatabaseError) || UNAVAILABLE.test(error.code))
    return refusal(503, 'unavailable');
  if (error.code === '23505') return refusal(422, 'taken', fieldOf(error));
  if (error.code !== '23503') return null;
  return refusalIfReferred
    ? refusal(422, refusalIfReferred, null, { referrer: referrerOf(error) })
    : refusal(422, 'unknownRecord', fieldOf(error));
}

/** The refusal behind a failed statement, where there is one. Anything else is the server's own fault. */
export function explain(error, statement) {
  const explained = refusalFor(error, statement);
  return explained ? Object.assign(explained, { cause: error }) : error;
}
