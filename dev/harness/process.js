import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const START = fileURLToPath(new URL('../../server/src/commands/start.js', import.meta.url));

/** Runs what `npm start` runs, or another `script`, until it says where it listens. */
export async function startProcess(environment, script = START) {
  const child = spawn(process.execPath, [script], { env: { ...process.env, ...environment } });
  const errors = [];
  const exited = once(child, 'close').then(([code]) => code);
  child.stderr.on('data', (text) => errors.push(String(text)));

  const url = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(errors.join('').trim())));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('listening at')) resolve(/http:[^"]+/.exec(line)[0]);
      if (line.startsWith('{"level":50')) errors.push(line);
    });
  });

  return {
    url,
    errors,
    exited,
    megabytes: () => Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', child.pid])) / 1024),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
