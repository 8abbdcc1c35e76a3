import sql from 'sql-template-tag';
import { openPool, REQUEST_POOL } from './connection.js';
import { explain, isDeadlock } from './errors.js';

const MOST_PREPARED = 1000;
const MOST_DEADLOCKS = 3;

const BEGIN = sql`begin`;
const BEGIN_READING = sql`begin isolation level repeatable read read only`;
const COMMIT = sql`commit`;
const ROLLBACK = sql`rollback`;

const statementNumbers = new Map();

/** Marks a statement whose best plan depends on its values, or whose text rarely recurs. */
export const unprepared = (statement) => Object.assign(statement, { unprepared: true });

// PostgreSQL plans a statement anew whenever the role changes, so each role prepares its own.
function nameOf(text, role) {
  if (!statementNumbers.has(text) && statementNumbers.size < MOST_PREPARED)
    statementNumbers.set(text, statementNumbers.size);
  return statementNumbers.has(text) ? `${role}${statementNumbers.get(text)}` : undefined;
}

/** Statements that are sent without waiting for each other leave in one packet. */
function send(client, role, statement) {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  const { text, values } = statement;
  const isTrivial = [BEGIN, BEGIN_READING, COMMIT, ROLLBACK].includes(statement);
  const name = isTrivial || statement.unprepared ? undefined : nameOf(text, role);
  return new Promise((resolve, reject) => {
    client.query({ name, text, values }, (error, result) =>
      error ? reject(explain(error, statement)) : resolve(result.rows),
    );
  });
}

const querying = (rows) => ({ rows, row: async (statement) => (await rows(statement))[0] });

/**
 * The only way that a request reaches PostgreSQL. An `entry` is `{ role, statement }`, and its statement,
 * which takes on the role, opens every transaction.
 */
export function openDatabase({ DATABASE_URL, DATABASE_POOL_SIZE }, log) {
  const pool = openPool(DATABASE_URL, log, { ...REQUEST_POOL, max: DATABASE_POOL_SIZE });

  async function withClient(work) {
    const client = await pool.connect().catch((error) => Promise.reject(explain(error)));
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  async function settle(sent) {
    const outcomes = await Promise.allSettled(sent);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    return outcomes.map(({ value }) => value);
  }

  /** Reads that are started together share one snapshot and one round trip. */
  function reader(entry) {
    let batch = null;
    function openBatch() {
      const statements = [BEGIN_READING, entry.statement];
      const results = withClient((client) => {
        batch = null;
        return settle([...statements, COMMIT].map((statement) => send(client, entry.role, statement)));
      });
      return { statements, results };
    }
    return querying(async (statement) => {
      batch ??= openBatch();
      const index = batch.statements.push(statement) - 1;
      return (await batch.results)[index];
    });
  }

  /** Runs `work(db)` in a transaction. `db.later` sends a statement whose failure shows at the commit. */
  const transactOnce = (entry, work) =>
    withClient(async (client) => {
      const sent = [];
      function later(statement, onRows) {
        const result = send(client, entry.role, statement).then(onRows);
        result.catch(() => {});
        sent.push(result);
        return result;
      }
      later(BEGIN);
      later(entry.statement);
      let ending = ROLLBACK;
      try {
        const result = await work({ ...querying(later), later });
        ending = COMMIT;
        return result;
      } finally {
        later(ending);
        // The first statement that failed is the cause of whatever followed it.
        await settle(sent);
      }
    });

  async function transact(entry, work, deadlocks = 0) {
    try {
      return await transactOnce(entry, work);
    } catch (error) {
      if (isDeadlock(error) && deadlocks < MOST_DEADLOCKS) return transact(entry, work, deadlocks + 1);
      throw error;
    }
  }

  return { reader, transact, close: () => pool.end() };
}
