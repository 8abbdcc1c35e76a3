import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const ROOT = new URL('../..', import.meta.url);
const START = JSON.parse(readFileSync(new URL('package.json', ROOT)))
  .scripts.start.split(' ')
  .slice(1)
  .filter((word) => !word.startsWith('--env-file'));

/** Runs what `npm start` runs, or another `script`, until it says where it listens. */
export async function startProcess(environment, script) {
  const child = spawn(process.execPath, script ? [script] : START, {
    cwd: ROOT,
    env: { ...process.env, ...environment },
  });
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
