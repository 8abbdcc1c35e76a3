import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands on loopback between the servers and their database, so that the way there can be cut. */
export async function startProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let isAway = false;

  const server = createServer({ noDelay: true }, (near) => {
    if (isAway) return near.destroy();
    const far = connect(host.startsWith('/') ? `${host}/.s.PGSQL.${port}` : { host, port, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.on('error', () => {}).on('close', () => sockets.delete(from) && to.destroy()));
      from.pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port: server.address().port });
  url.searchParams.delete('host');
  const cut = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: url.href,
    cut,
    setAway(value) {
      isAway = value;
      if (isAway) cut();
    },
    stop() {
      cut();
      server.close();
    },
  };
}
