import { once } from 'node:events';
import { APP_PORT } from './addresses.js';
import { runExpo } from './expo.js';

const [platform, ...options] = process.argv.slice(2);

// Prebuilding every time keeps the native project in step with the settings, such as a new map key.
for (const words of [
  ['prebuild', '--platform', platform],
  [`run:${platform}`, '--port', APP_PORT, ...options],
]) {
  const [code] = await once(runExpo(words), 'exit');
  if (code !== 0) process.exit(code ?? 1);
}
