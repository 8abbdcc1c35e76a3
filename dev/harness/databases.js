import { randomBytes } from 'node:crypto';
import { migrate, withConnection } from '@outturn/server/db/migrate';
import { readDatabaseUrl, SetupError } from '@outturn/server/settings';
import { DATABASE_URL } from './local.js';

const serverUrl = () => readDatabaseUrl({ DATABASE_URL: DATABASE_URL || 'postgres://localhost/postgres' });

export function urlOfDatabase(name) {
  const url = new URL(serverUrl());
  url.pathname = name;
  return url.href;
}

export const onServer = (statement, values) =>
  withConnection(serverUrl(), async (client) => (await client.query(statement, values)).rows);

export const databaseExists = async (name) =>
  (await onServer('select from pg_database where datname = $1', [name])).length > 0;

// Only a superuser may force autovacuum out of a database, but a plain drop stops it for anyone.
export const dropDatabase = (name) =>
  onServer(`drop database if exists ${name} with (force)`).catch(() =>
    onServer(`drop database if exists ${name}`),
  );

export async function createEmptyDatabase(name = `outturn_test_${randomBytes(6).toString('hex')}`) {
  await onServer(`create database ${name}`).catch((error) => {
    throw error.code === '42501'
      ? new SetupError('The PostgreSQL user may not create databases. Give it CREATEDB and CREATEROLE.')
      : error;
  });
  return { name, url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}

export async function createDatabase(name, migrations) {
  const database = await createEmptyDatabase(name);
  await migrate(database.url, migrations).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return database;
}
