import { email } from '@outturn/domain/fields';
import { migrate } from '../db/migrate.js';
import { createAdmin } from '../people/firstAdmin.js';
import { readDatabaseUrl, SetupError } from '../settings.js';
import { command } from './command.js';

await command(async () => {
  const address = email.safeParse(process.argv[2]).data;
  if (!address)
    throw new SetupError('Give the administrator’s e-mail address: npm run admin:create -- EMAIL');
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  await createAdmin(databaseUrl, address);
  console.log(`${address} is an administrator, and can sign in with an e-mailed passcode.`);
});
