import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,woff2,ico}'],
  // The default would leave out the fonts, whose paths hold "node_modules".
  globIgnores: [],
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
  maximumFileSizeToCacheInBytes: 10_000_000,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});

const compressible = (await readdir('dist', { recursive: true })).filter((name) =>
  /\.(html|js|css|ttf|ico)$/.test(name),
);
await Promise.all(
  compressible.flatMap((name) =>
    Object.entries({ br: brotliCompress, gz: gzip }).map(async ([ending, compress]) =>
      writeFile(`dist/${name}.${ending}`, await promisify(compress)(await readFile(`dist/${name}`))),
    ),
  ),
);
