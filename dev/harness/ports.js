import { once } from 'node:events';
import { createServer } from 'node:net';

/** Gives the port if it is free, or with 0 any free one. */
export async function freePort(wanted = 0) {
  const probe = createServer().listen(wanted);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
