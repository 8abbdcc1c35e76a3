import { command } from '@outturn/server/commands/command';
import { runDrill } from './drill.js';

await command(async () => {
  const outcome = await runDrill({
    writes: 20_000,
    faults: 50,
    awayMs: 10_000,
    seed: Number(process.argv[2] ?? 1),
  });
  console.dir(outcome, { depth: null });
  process.exitCode = Object.values(outcome.problems).flat().length > 0 ? 1 : 0;
});
