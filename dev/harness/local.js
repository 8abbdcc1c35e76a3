import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const file = new URL('../../.env', import.meta.url);

/** Where this computer has PostgreSQL and Chromium. Tests take nothing else from .env. */
export const { DATABASE_URL, CHROMIUM_PATH } = {
  ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))),
  ...process.env,
};
