import { setImmediate as otherRequests } from 'node:timers/promises';

const SLICE_BYTES = 64 * 1024;

/** A large body piece by piece, letting other requests run in between. */
export async function* slicesOf(bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await otherRequests();
  }
}
