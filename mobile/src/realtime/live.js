import { HEARTBEAT_MS } from '@outturn/domain/api/live';
import { AppState } from 'react-native';

const LONGEST_WAIT_MS = 20_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** The first retry is immediate. Later ones back off, spread out so that a restarted server is not mobbed. */
const waitBefore = (failures) =>
  Math.min(LONGEST_WAIT_MS, 500 * (2 ** failures - 1)) * (0.5 + Math.random() / 2);

/** The socket to `/live`. Each time it connects, everything is read again, since events may have been missed. */
export function createLive({ platform, session, connection }, onChanges) {
  const pushListeners = new Set();
  let attempt = null;
  let failures = 0;
  let timer;

  function hangUp() {
    const socket = attempt?.socket;
    attempt = null;
    clearTimeout(timer);
    socket?.close();
  }

  function reconnectIn(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(connect, milliseconds);
  }

  function hear({ type, changes, alert }) {
    reconnectIn(SILENCE_MS);
    failures = 0;
    if (type === 'ready') onChanges([{ kind: 'resync' }]);
    if (type === 'changes') onChanges(changes);
    if (type === 'push') pushListeners.forEach((listener) => listener(alert));
  }

  function connect() {
    hangUp();
    const own = (attempt = {});
    const whileCurrent = (handle) => (value) => own === attempt && handle(value);
    const retry = whileCurrent(() => reconnectIn(waitBefore(failures++)));

    const open = whileCurrent((token) => {
      const socket = (own.socket = platform.openSocket(`${platform.apiUrl.replace(/^http/, 'ws')}/api/live`));
      socket.addEventListener(
        'open',
        whileCurrent(() => socket.send(JSON.stringify({ token }))),
      );
      socket.addEventListener(
        'message',
        whileCurrent(({ data }) => hear(JSON.parse(data))),
      );
      socket.addEventListener('close', retry);
    });
    reconnectIn(SILENCE_MS);
    // Verifying also discovers an ended session or an unreachable server, whichever closed the socket.
    session.verify().then(open, retry);
  }

  return {
    start() {
      connect();
      // A socket dies without a word while the app is in the background.
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && connect());
      const stopWatching = connection.store.subscribe(({ isOnline }) => isOnline && connect());
      return () => {
        foreground.remove();
        stopWatching();
        hangUp();
      };
    },

    onPush(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
  };
}
