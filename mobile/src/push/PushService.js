import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../account';
import { randomKey } from '../lib/randomKey';
import { usePlatform } from '../runtime';
import { profile } from '../services/profile';

/**
 * What an entry may hand in as `pushService`, to show alerts outside the app.
 *
 * @typedef {object} PushService
 * @property {(token: string | null) => void} register This sign-in's push token, or null when it ends.
 * @property {(prefs: Record<string, boolean>) => void} setPrefs The toggle of each category.
 * @property {(handler: (alert: object) => void) => () => void} onReceive Returns the way to stop listening.
 */

/** Calls `onAlert` once for each pushed alert, whether the live connection or the PushService brings it. */
export function usePushes(onAlert) {
  const { pushService } = usePlatform();
  const { live, send, user } = useAccount();
  const announce = useEffectEvent(onAlert);

  useEffect(() => {
    const seen = new Set();
    const receive = (alert) => !seen.has(alert.id) && seen.add(alert.id) && announce(alert);
    const stops = [live.onPush(receive), pushService?.onReceive(receive)];
    return () => stops.forEach((stop) => stop?.());
  }, [live, pushService]);

  useEffect(() => {
    if (!pushService) return undefined;
    const token = randomKey();
    pushService.register(token);
    send(profile.registerPush(token)).catch(() => {});
    return () => void pushService.register(null);
  }, [pushService, send]);

  useEffect(() => void pushService?.setPrefs(user.alertPrefs), [pushService, user.alertPrefs]);
}
