import { isPushed } from '@outturn/domain/alerts/audience';

/** A PushService with no vendor behind it. It hears alerts on the live socket, and `notify` shows them on the device. */
export function createLocalPush(notify) {
  const registration = { token: null, prefs: {} };
  const handlers = new Set();

  function fire(alert) {
    if (!registration.token || !isPushed(alert, registration.prefs)) return;
    handlers.forEach((handler) => handler(alert));
    notify(alert);
  }

  return {
    registration,
    register: (token) => void (registration.token = token),
    setPrefs: (prefs) => void (registration.prefs = prefs),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** Takes a socket of the dev server or of the API fake. */
    listenTo(socket) {
      socket.addEventListener('message', ({ data }) => {
        const { type, alert } = JSON.parse(data);
        if (type === 'push') fire(alert);
      });
      return socket;
    },
  };
}
