import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { findColumns, missingColumns, pickCells } from '@outturn/domain/positions/columns';
import { refusal } from '@outturn/domain/refusal';
import { parse } from 'csv-parse/sync';
import { slicesOf } from './slices.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 50;
const LONGEST_LINE = 10_000;
const LINES_AT_ONCE = 500;

function records(text, delimiter) {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      bom: true,
      trim: delimiter !== '\t',
      relax_column_count: true,
    });
  } catch {
    return null;
  }
}

/** A line on its own. One whose quotes do not pair up is read as if they were ordinary characters. */
const cellsOf = (line, delimiter) => records(line, delimiter)?.[0] ?? line.split(delimiter);

function headerIn(line) {
  const readings = DELIMITERS.map((delimiter) => {
    const names = cellsOf(line, delimiter);
    const columns = findColumns(names);
    return { delimiter, width: names.length, columns, missing: missingColumns(columns) };
  });
  return readings.reduce((best, reading) => (reading.missing.length < best.missing.length ? reading : best));
}

/** Lines are parsed together for speed, and apart when a stray quote would otherwise swallow its neighbours. */
function rowsOf(lines, firstLine, { delimiter, width, columns }) {
  const parsed = records(`${lines.join('\n')}\n`, delimiter) ?? lines.map((line) => cellsOf(line, delimiter));
  let nextLine = firstLine;
  return parsed.flatMap((cells) => {
    const line = nextLine;
    nextLine += parsed.length === lines.length ? 1 : cells.join().split('\n').length;
    if (cells.every((cell) => !cell.trim())) return [];
    return cells.slice(width).some(Boolean)
      ? { line, fault: 'extraCells' }
      : { line, cells: pickCells(cells, columns) };
  });
}

/** Yields a CSV file's rows in groups, as `{ line, cells }` or `{ line, fault }`. Lines above the header are its title. */
export async function* csvRows(bytes) {
  let header = headerIn('');
  let lines = [];
  let count = 0;
  const group = () => rowsOf(lines, count - lines.length + 1, header);

  for await (const whole of createInterface({ input: Readable.from(slicesOf(bytes)), crlfDelay: Infinity })) {
    const line = whole.slice(0, LONGEST_LINE);
    count += 1;
    if (header.missing.length > 0) {
      const candidate = headerIn(line);
      if (candidate.missing.length < header.missing.length) header = candidate;
      if (count > MOST_TITLE_LINES && header.missing.length > 0) break;
    } else if (lines.push(line) === LINES_AT_ONCE) {
      yield group();
      lines = [];
    }
  }
  if (header.missing.length > 0)
    throw refusal(422, 'feedColumns', null, {
      columns: header.missing.map((field) => ({ term: `field.${field}` })),
    });
  yield group();
}
