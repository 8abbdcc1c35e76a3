import { command } from '@outturn/server/commands/command';
import { startServer } from '@outturn/server/server';
import { readSettings, SetupError } from '@outturn/server/settings';
import closeWithGrace from 'close-with-grace';
import { LOGINS, OPERATOR_NAME } from '../demo/logins.js';
import { createClient, overHttp, signIn } from '../harness/client.js';
import { startMailbox } from '../harness/mailbox.js';
import { freePort } from '../harness/ports.js';
import { environmentFor } from '../harness/stack.js';
import { apiUrl, APP_PORT, appUrl, DEV_HOST, host, inboxUrl, MAILBOX_PORT, PORT } from './addresses.js';
import { openDevDatabase } from './devDatabase.js';
import { runExpo } from './expo.js';
import { startInbox } from './inbox.js';
import { startSimulator } from './simulator.js';

async function requireFree(ports) {
  for (const [setting, port] of Object.entries(ports)) {
    await freePort(port).catch(() => {
      throw new SetupError(`Port ${port} is taken. Stop what uses it, or set ${setting} to another port.`);
    });
  }
}

await command(async () => {
  await requireFree({ PORT, MAILBOX_PORT, APP_PORT });
  const database = await openDevDatabase({ reset: process.argv.includes('--reset') });
  const mailbox = await startMailbox();
  const server = await startServer(
    readSettings(
      environmentFor(database, mailbox, {
        HOST: host,
        PORT,
        PUBLIC_URL: appUrl,
        OPERATOR_NAME,
        LOG_LEVEL: 'warn',
      }),
    ),
  );
  const transport = overHttp(`http://127.0.0.1:${PORT}`);
  const stopInbox = await startInbox({
    mailbox,
    visitor: createClient(transport),
    host,
    port: MAILBOX_PORT,
    appUrl,
  });
  const stopSimulator = await signIn(transport, mailbox, LOGINS.admin.email)
    .then((admin) => startSimulator({ transport, admin }))
    .catch(() =>
      console.warn(
        `The simulator needs ${LOGINS.admin.email} as an admin. To start over: npm run dev -- --reset`,
      ),
    );
  const expo = runExpo(['start', '--port', APP_PORT, ...(DEV_HOST ? [] : ['--localhost'])], {
    BROWSER: 'none',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });

  const { close } = closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) console.error(err);
    expo.off('exit', close).kill();
    stopSimulator?.();
    stopInbox();
    await server.stop();
    await mailbox.stop();
  });
  expo.on('exit', close);

  console.log(`
  Outturn   ${appUrl}   sign in with one tap, or as ${LOGINS.ops.email}
  Mailbox   ${inboxUrl}   passcodes arrive here
  API       ${apiUrl}/api/openapi.json

  Ctrl-C stops everything.
`);
});
