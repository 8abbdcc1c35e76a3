import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { apiUrl, inboxUrl } from './addresses.js';

/** Runs an Expo command on the dev entry, which it points at the dev server. */
export const runExpo = (words, environment) =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...words], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      ...environment,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_MAILBOX_URL: inboxUrl,
    },
  });
