import { planUser } from '@outturn/domain/people/rules';
import sql from 'sql-template-tag';
import { withConnection } from '../db/migrate.js';
import { insert } from '../db/statements.js';

/** Adds an administrator from outside the app, or makes one of the user who has that address. */
export const createAdmin = (databaseUrl, email) =>
  withConnection(databaseUrl, (client) =>
    client.query(sql`
      ${insert('users', planUser({ email, role: 'admin' }))}
      on conflict (email) do update set role = 'admin', company_id = null, active = true, version = users.version + 1`),
  );
