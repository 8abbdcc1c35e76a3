import { rowOfObject } from '@outturn/domain/positions/columns';
import { refusal } from '@outturn/domain/refusal';
import { JSONParser } from '@streamparser/json';
import { slicesOf } from './slices.js';

const MOST_BYTES_IN_A_ROW = 256 * 1024;

/** Yields the entries of a JSON array in groups, numbered from 1. Broken JSON ends it with a faulty row. */
export async function* jsonRows(bytes) {
  if (!bytes.toString('utf8', 0, 1000).trimStart().startsWith('[')) throw refusal(422, 'feedNotArray');

  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  const rows = [];
  let line = 0;
  let bytesInRow = 0;
  let isBroken = false;
  parser.onValue = ({ value }) => rows.push(rowOfObject(value, (line += 1)));
  parser.onError = () => (isBroken = true);

  for await (const slice of slicesOf(bytes)) {
    parser.write(slice);
    bytesInRow = rows.length > 0 ? 0 : bytesInRow + slice.length;
    yield rows.splice(0);
    if (isBroken || bytesInRow > MOST_BYTES_IN_A_ROW) break;
  }
  if (isBroken || !parser.isEnded) yield [{ line: line + 1, fault: 'brokenJson' }];
}
