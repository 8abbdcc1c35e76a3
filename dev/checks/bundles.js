import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Exports the production bundles, and checks from their source maps that they hold no dev tooling.

const output = mkdtempSync(join(tmpdir(), 'outturn-bundles-'));
const expo = (...words) =>
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...words], {
    cwd: new URL('../../mobile', import.meta.url),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://outturn.test',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

try {
  expo('config', '--type', 'introspect');
  expo('export', '--platform', 'all', '--source-maps', '--output-dir', output);
  const maps = readdirSync(output, { recursive: true }).filter((name) => /\.(hbc|js)\.map$/.test(name));
  for (const platform of ['ios', 'android', 'web'])
    assert(
      maps.some((name) => name.includes(platform)),
      `No bundle for ${platform}`,
    );

  for (const map of maps) {
    const { sources } = JSON.parse(readFileSync(join(output, map)));
    assert.deepEqual(
      sources.filter((source) => /^\/?(dev|server)\/|notifee|\.test\.js/.test(source)),
      [],
    );
    const bundle = map.replace(/\.map$/, '');
    console.log(
      `${bundle}: ${Math.round(statSync(join(output, bundle)).size / 1000)} kB, ${sources.length} modules, none from dev/`,
    );
  }
} finally {
  rmSync(output, { recursive: true });
}
