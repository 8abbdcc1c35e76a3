import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Connects to `/live` as a client, and gathers what it hears. */
export async function watch(url, client) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  const heard = { changes: [], pushes: [], closeCode: null, socket };
  socket.on('error', () => {}).on('close', (code) => (heard.closeCode = code));
  socket.on('message', (data) => {
    const { changes = [], alert } = JSON.parse(data);
    heard.changes.push(...changes);
    if (alert) heard.pushes.push(alert);
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: client.session.token }));
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return heard;
}
