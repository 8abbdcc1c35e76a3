import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { setUpBusiness } from '../harness/business.js';
import { overHttp } from '../harness/client.js';
import { startProcess } from '../harness/process.js';
import { watch } from '../harness/socket.js';
import { environmentFor, startStack } from '../harness/stack.js';
import { audit } from './audit.js';
import { startProxy } from './proxy.js';
import { createWorkload } from './workload.js';

const CLIENTS = 8;
const RECOVERY_MS = 20_000;

// Graphile Worker prints a trace when a worker ends on a lost connection. The server then starts another.
const isWorkerTrace = (text) => /^Trace: .*graphile-worker.dist.main\.js/s.test(text);

function seededRandom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 50_021 });
  let drawn = 0;
  return (below) => numbers[(drawn += 1) % numbers.length] % below;
}

async function until(condition, what) {
  const deadline = Date.now() + RECOVERY_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await sleep(20);
  }
}

/** Two server processes on one database take mixed writes while things go wrong around them. */
export async function runDrill({ writes, faults, awayMs, seed }) {
  const random = seededRandom(seed);
  const w = await setUpBusiness(await startStack());
  const proxy = await startProxy(w.database.url);
  const servers = [];
  const transports = [0, 1].map(
    (index) =>
      (...request) =>
        overHttp(servers[index].url)(...request),
  );
  const { tally, acknowledged, step } = await createWorkload(w, transports, random);
  await w.stopServers();

  const serverErrors = [];
  async function start(index) {
    const server = await startProcess(environmentFor(proxy, w.mailbox, { LOG_LEVEL: 'info' }));
    serverErrors.push(server.errors);
    server.exited.then((code) => code && server.errors.push(`A server ended by itself with code ${code}`));
    servers[index] = { ...server, heard: await watch(server.url, w.viewerA) };
  }

  /** Sockets must stay open through a database fault, and then be told to catch up. */
  const databaseFault = (fault) => async () => {
    await fault();
    for (const { heard } of servers) heard.changes.length = 0;
    await until(
      () => servers.every(({ heard }) => heard.changes.some(({ kind }) => kind === 'resync')),
      'the sockets caught up',
    );
  };

  const FAULTS = [
    async function killServer() {
      const index = random(servers.length);
      await servers[index].stop('SIGKILL');
      await start(index);
    },
    databaseFault(proxy.cut),
    function dropReplies() {
      tally.repliesToDrop += 2 * CLIENTS;
    },
    databaseFault(async () => {
      proxy.setAway(true);
      await sleep(awayMs);
      const { status } = await transports[0]('GET', '/health');
      if (status !== 503) tally.unexpected.push(`/health answered ${status} without a database`);
      proxy.setAway(false);
    }),
    async function stopMail() {
      await w.mailbox.stop();
      await sleep(awayMs / 10);
      await w.mailbox.restart();
    },
  ];

  let isRunning = true;
  try {
    await Promise.all([0, 1].map(start));
    const clients = Array.from({ length: CLIENTS }, async () => {
      while (isRunning) await step();
    });
    for (let done = 0; done < faults; done += 1) {
      await FAULTS[done % FAULTS.length]();
      const target = tally.writes + writes / faults;
      await until(() => tally.writes >= target, 'writes went through again');
    }
    isRunning = false;
    await Promise.all(clients);
    // A passcode arrives only if the job runners have come back too.
    const { email } = w.viewerA.session.user;
    await w.mailbox.passcodeFor(email, () => transports[0]('POST', '/session/passcode', { body: { email } }));

    const { unexpected, repliesToDrop: _none, ...counts } = tally;
    return {
      ...counts,
      faults,
      problems: {
        ...(await audit(w, acknowledged)),
        unexpected,
        serverErrors: serverErrors.flat().filter((text) => !isWorkerTrace(text)),
      },
    };
  } finally {
    isRunning = false;
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    proxy.stop();
    await w.stop();
  }
}
