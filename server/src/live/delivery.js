import { isInAudience } from '@outturn/domain/access';
import { isPushed } from '@outturn/domain/alerts/audience';
import { presentAlert } from '@outturn/domain/alerts/text';
import { SIGNED_OUT } from '@outturn/domain/api/live';
import { wordingIn } from '@outturn/domain/wording/shared';
import { storedAlerts } from '../alerts/queries.js';
import { usersOfSignIns } from '../sessions/callers.js';
import { RESYNC } from './channel.js';

const send = (socket, message) => socket.send(JSON.stringify(message));
const isFor = (user) => (event) => event.kind === RESYNC.kind || isInAudience(user, event.audience);

/** Looks the watchers up again, closes the sockets of those whose sign-in has ended, and returns the rest. */
export async function stillSignedIn(work, watchers) {
  if (watchers.length === 0) return [];
  const users = await usersOfSignIns(
    work,
    watchers.map(({ user }) => user.signInId),
  );
  return watchers.filter((watcher) => {
    const user = users.get(watcher.user.signInId);
    if (user) watcher.user = user;
    else watcher.socket.close(SIGNED_OUT);
    return user;
  });
}

/** Gives each watcher the events that they may know of as things stand now, and their pushes. */
export async function deliver(work, watchers, events) {
  const concerned = watchers.filter(({ user }) => events.some(isFor(user)));
  if (concerned.length === 0) return;
  const alertIds = events.filter(({ kind, id }) => kind === 'alert' && id).map(({ id }) => id);
  const [current, alerts] = await Promise.all([
    stillSignedIn(work, concerned),
    alertIds.length > 0 ? storedAlerts(work, alertIds) : [],
  ]);
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));

  for (const { socket, user } of current) {
    const changes = events.filter(isFor(user)).map(({ kind, id, data }) => ({ kind, id, data }));
    if (changes.length > 0) send(socket, { type: 'changes', changes });
    for (const alert of changes.map(({ id }) => alertsById.get(id))) {
      if (alert && isPushed(alert, user.alertPrefs))
        send(socket, { type: 'push', alert: presentAlert(alert, wordingIn(user.locale)) });
    }
  }
}
