import { expect, it } from 'vitest';
import { runDrill } from './drill.js';

it('loses and doubles nothing through one fault of each kind', async () => {
  const { problems, writes, unavailable } = await runDrill({ writes: 400, faults: 5, awayMs: 1000, seed: 7 });
  expect(Object.entries(problems).filter(([, found]) => found.length > 0)).toEqual([]);
  expect(writes).toBeGreaterThanOrEqual(400);
  expect(unavailable).toBeGreaterThan(0);
}, 120_000);
