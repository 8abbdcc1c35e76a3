import { DAY, HOUR, millisecondsBetween, MINUTE, toInstant } from '@outturn/domain/time';
import { useEffect, useReducer } from 'react';
import { useWording } from '../i18n/wording';

/** The time, kept current, with the wording of how far an instant is from it. */
export function useNow() {
  const { t } = useWording();
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE / 2);
    return () => clearInterval(timer);
  }, []);

  const now = toInstant(Date.now());

  function distanceTo(instant) {
    const span = Math.abs(millisecondsBetween(now, instant));
    const [days, hours, minutes] = [span / DAY, (span % DAY) / HOUR, (span % HOUR) / MINUTE].map(Math.floor);
    if (days > 0) return t(days < 4 && hours > 0 ? 'span.daysAndHours' : 'span.days', { days, hours });
    return hours > 0 ? t('span.hours', { hours }) : t('span.minutes', { minutes });
  }

  const ago = (instant) =>
    millisecondsBetween(instant, now) < MINUTE
      ? t('span.justNow')
      : t('span.ago', { span: distanceTo(instant) });
  return { now, distanceTo, ago };
}
