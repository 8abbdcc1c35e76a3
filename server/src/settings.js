import { userInfo } from 'node:os';
import * as z from 'zod';
import { isTimeZone } from './zones.js';

/** A problem that the person running a command can fix. It is shown as one line. */
export class SetupError extends Error {}

const address = (protocol) => z.url({ protocol });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const count = z.coerce.number().int();

/** Like psql, connects as the OS user when the address names none. */
function withUser(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

const SETTINGS = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/).transform(withUser),
  SMTP_URL: address(/^smtps?$/),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: address(/^https?$/).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.min(0).max(65_535).default(4000),
  TIME_ZONE: z.string().refine(isTimeZone).default('UTC'),
  OPERATOR_NAME: z.string().default('Outturn'),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  TRUST_PROXY: list.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  APPLE_APP_IDS: list.default([]),
  ANDROID_PACKAGE: z.string().default('app.outturn'),
  ANDROID_CERT_FINGERPRINTS: list.default([]),
});

function read(schema, environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path: [name] }) => `${name} is ${given[name] === undefined ? 'missing' : 'not valid'}`,
  );
  throw new SetupError(`${faults.join(', ')}. Settings go in the environment or in .env; see .env.example.`);
}

export const readSettings = (environment) => read(SETTINGS, environment);
export const readDatabaseUrl = (environment) =>
  read(SETTINGS.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
