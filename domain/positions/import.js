import { refusal } from '../refusal.js';
import { readReport, vesselFinder } from './reports.js';
import { dateOrderOf } from './times.js';

const REPORTS_AT_ONCE = 4000;
const PROBLEMS_SHOWN = { skipped: 10, unknown: 5 };

/** The order that a file's own dates prove. With no proof, or proof of both, it has to be asked for. */
async function provenDateOrder(groups) {
  const firstOf = new Map();
  for await (const rows of groups) {
    for (const { line, cells } of rows) {
      const order = cells && dateOrderOf(cells.time);
      if (order && !firstOf.has(order)) firstOf.set(order, { line, value: cells.time.slice(0, 40) });
    }
  }
  if (firstOf.has('dmy') === firstOf.has('mdy'))
    throw refusal(422, 'feedDateOrder', 'dateOrder', firstOf.get('either') ?? firstOf.get('mdy'));
  return firstOf.has('dmy') ? 'dmy' : 'mdy';
}

/**
 * Imports a feed and reports what became of its rows. `readRows()` yields them in groups, and may be called
 * twice; `store(reports)` gives the number that were new.
 */
export async function importPositions({ readRows, fleet, store, dateOrder, now, wording }) {
  const outcome = { stored: 0, repeated: 0, unknown: 0, skipped: 0 };
  const problems = { skipped: new Map(), unknown: new Map() };
  const reading = { findVessel: vesselFinder(fleet), dateOrder, now };
  const reports = [];

  function note(line, { fault: code, value = '' }) {
    const kind = code === 'unknownVessel' ? 'unknown' : 'skipped';
    const key = kind === 'unknown' ? value : line;
    outcome[kind] += 1;
    if (problems[kind].size === PROBLEMS_SHOWN[kind] || problems[kind].has(key)) return;
    problems[kind].set(key, {
      line,
      code,
      message: wording.t(`skipped.${code}`, { value: value.slice(0, 40) }),
    });
  }

  async function storeAndCount(batch) {
    const stored = batch.length > 0 ? await store(batch) : 0;
    outcome.stored += stored;
    outcome.repeated += batch.length - stored;
  }

  // One batch is stored while the next is read. Its failure is thrown when it is next waited for.
  let storing;
  async function flush() {
    await storing;
    storing = storeAndCount(reports.splice(0));
    storing.catch(() => {});
  }

  for await (const rows of readRows()) {
    if (!reading.dateOrder && rows.some(({ cells }) => cells && dateOrderOf(cells.time)))
      reading.dateOrder = await provenDateOrder(readRows());
    for (const row of rows) {
      const result = row.fault ? row : readReport(row.cells, reading);
      if (result.report) reports.push(result.report);
      else note(row.line, result);
    }
    if (reports.length >= REPORTS_AT_ONCE) await flush();
  }
  await flush();
  await storing;
  return {
    ...outcome,
    problems: [...problems.skipped.values(), ...problems.unknown.values()].sort((a, b) => a.line - b.line),
  };
}
