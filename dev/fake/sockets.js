import { isInAudience } from '@outturn/domain/access';
import { isPushed } from '@outturn/domain/alerts/audience';
import { presentAlert } from '@outturn/domain/alerts/text';
import { SIGNED_OUT } from '@outturn/domain/api/live';
import { wordingIn } from '@outturn/domain/wording/shared';
import { alerts } from './alerts.js';
import { isActive } from './people.js';
import { callerOf } from './sessions.js';

const CONNECTION_LOST = 1006;

/** The fake's `/live`: objects with as much of a WebSocket as the app uses. */
export function createSockets(state) {
  const watchers = new Set();

  function open() {
    const listeners = [];
    const emit = (type, event) =>
      Promise.resolve().then(() =>
        listeners.forEach((listener) => listener.type === type && listener.handle(event)),
      );
    const watcher = {
      tell: (message) => emit('message', { data: JSON.stringify(message) }),
      close(code) {
        watchers.delete(watcher);
        emit('close', { code });
      },
    };
    if (state.isOffline) watcher.close(CONNECTION_LOST);
    else emit('open');

    return {
      addEventListener: (type, handle) => listeners.push({ type, handle }),
      close: watcher.close,
      send(greeting) {
        Object.assign(watcher, callerOf({ state }, JSON.parse(greeting).token));
        if (!watcher.user) return watcher.close(SIGNED_OUT);
        watchers.add(watcher);
        watcher.tell({ type: 'ready' });
      },
    };
  }

  function publish(events) {
    for (const { user, signIn, tell, close } of watchers) {
      if (!state.signIns.includes(signIn) || !isActive({ state }, user)) {
        close(SIGNED_OUT);
        continue;
      }
      const changes = events
        .filter(({ audience }) => isInAudience(user, audience))
        .map(({ kind, id, data }) => ({ kind, id, data }));
      if (changes.length > 0) tell({ type: 'changes', changes });
      const raised = changes.flatMap(({ id }) => alerts.stored({ state }, id) ?? []);
      raised
        .filter((alert) => isPushed(alert, user.alertPrefs))
        .forEach((alert) => tell({ type: 'push', alert: presentAlert(alert, wordingIn(user.locale)) }));
    }
  }

  return { open, publish, dropAll: () => watchers.forEach(({ close }) => close(CONNECTION_LOST)) };
}
