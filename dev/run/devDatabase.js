import { migrate } from '@outturn/server/db/migrate';
import { seedDemo } from '../demo/seed.js';
import { databaseExists, dropDatabase, onServer, urlOfDatabase } from '../harness/databases.js';
import { startStack } from '../harness/stack.js';

const NAME = 'outturn_dev';
const WHILE_FILLING = 'outturn_dev_filling';

/** The dev database, filled on first use. It gets its name only once full, so an interrupted start leaves no half. */
export async function openDevDatabase({ reset }) {
  if (reset) await dropDatabase(NAME);
  if (!(await databaseExists(NAME))) {
    console.log('Making the demo data…');
    await dropDatabase(WHILE_FILLING);
    const stack = await startStack({ databaseName: WHILE_FILLING });
    await seedDemo(stack);
    await stack.stopServers();
    await stack.mailbox.stop();
    await onServer(`alter database ${WHILE_FILLING} rename to ${NAME}`);
  }
  const url = urlOfDatabase(NAME);
  await migrate(url);
  return { url };
}
