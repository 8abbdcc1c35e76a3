import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { command } from '@outturn/server/commands/command';
import { startServer } from '@outturn/server/server';
import { readSettings, SetupError } from '@outturn/server/settings';
import closeWithGrace from 'close-with-grace';
import { LOGINS, OPERATOR_NAME } from '../demo/logins.js';
import { createClient, overHttp, signIn } from '../harness/client.js';
import { startMailbox } from '../harness/mailbox.js';
import { freePort } from '../harness/ports.js';
import { environmentFor } from '../harness/stack.js';
import { openDevDatabase } from './devDatabase.js';
import { startInbox } from './inbox.js';
import { startSimulator } from './simulator.js';

const { DEV_HOST, PORT = '4000', MAILBOX_PORT = '4025', APP_PORT = '8081' } = process.env;
const host = DEV_HOST ? '0.0.0.0' : '127.0.0.1';
const [apiUrl, inboxUrl, appUrl] = [PORT, MAILBOX_PORT, APP_PORT].map(
  (port) => `http://${DEV_HOST ?? 'localhost'}:${port}`,
);

async function requireFree(ports) {
  for (const [setting, port] of Object.entries(ports)) {
    await freePort(port).catch(() => {
      throw new SetupError(`Port ${port} is taken. Stop what uses it, or set ${setting} to another port.`);
    });
  }
}

const startExpo = () =>
  spawn(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'start',
      '--port',
      APP_PORT,
      ...(DEV_HOST ? [] : ['--localhost']),
    ],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_MAILBOX_URL: inboxUrl,
      },
    },
  );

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
  const expo = startExpo();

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
