import { may } from '@outturn/domain/access';
import { HEARTBEAT_MS, SIGNED_OUT, TRY_AGAIN } from '@outturn/domain/api/live';
import { asServer } from '../db/entries.js';
import { startWork } from '../work.js';
import { openChannel, RESYNC } from './channel.js';
import { deliver, stillSignedIn } from './delivery.js';

const GREETING_MS = 10_000;
const RETRY_MS = 1000;

/** Live updates: admits sockets, and publishes events to the sockets of every server. */
export async function startLive(services) {
  const watchers = new Set();
  let inbox = [];
  let isDelivering = false;

  // One delivery at a time keeps events in order, and lets them pile into larger batches under load.
  async function receive(events) {
    inbox.push(...events);
    if (isDelivering) return;
    isDelivering = true;
    while (inbox.length > 0) {
      const batch = inbox;
      inbox = [];
      await deliver(startWork(services, asServer), [...watchers], batch).catch((error) => {
        services.log.warn({ reason: error.message }, 'live delivery failed');
        setTimeout(() => receive([RESYNC]), RETRY_MS).unref();
      });
    }
    isDelivering = false;
  }

  async function greet(socket, message) {
    try {
      const user = await services.callers.identify(JSON.parse(message).token);
      if (!may(user, 'self') || socket.readyState !== socket.OPEN) return socket.close(SIGNED_OUT);
      const watcher = { socket, user, isAlive: true };
      watchers.add(watcher);
      socket.on('close', () => watchers.delete(watcher)).on('pong', () => (watcher.isAlive = true));
      socket.send('{"type":"ready"}');
    } catch (error) {
      socket.close(error.status === 503 ? TRY_AGAIN : SIGNED_OUT);
    }
  }

  const heartbeat = setInterval(() => {
    for (const watcher of watchers) {
      if (!watcher.isAlive) watcher.socket.terminate();
      watcher.isAlive = false;
      watcher.socket.ping();
      watcher.socket.send('{"type":"heartbeat"}');
    }
    stillSignedIn(startWork(services, asServer), [...watchers]).catch((error) =>
      services.log.warn({ reason: error.message }, 'sockets not checked'),
    );
  }, HEARTBEAT_MS);

  const channel = await openChannel(services, receive);

  return {
    publish: channel.publish,

    /** A socket's first message is `{ token }`, which keeps the token out of URLs and logs. */
    admit(socket) {
      const patience = setTimeout(() => socket.close(TRY_AGAIN), GREETING_MS).unref();
      socket.once('message', (message) => {
        clearTimeout(patience);
        greet(socket, message);
      });
    },

    async stop() {
      clearInterval(heartbeat);
      await channel.close();
    },
  };
}
