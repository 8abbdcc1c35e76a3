import { BEFORE_LOADING } from '../../cargoes/stages.js';
import { HOUR, millisecondsBetween } from '../../time.js';
import { aboutCargo } from '../subjects.js';

export const LAYCAN_NOTICE = 72 * HOUR;
const LAST_NOTICE = 24 * HOUR;

export function laycanNear(cargo, now) {
  const wait = millisecondsBetween(now, cargo.laycanOpensAt);
  if (!BEFORE_LOADING.includes(cargo.stage) || wait > LAYCAN_NOTICE || now >= cargo.laycanClosesAt) return [];
  const notice = wait > LAST_NOTICE ? LAYCAN_NOTICE : LAST_NOTICE;
  return aboutCargo(cargo, {
    rule: wait > 0 ? 'laycanNear' : 'laycanOpen',
    category: 'laycan',
    severity: notice === LAST_NOTICE ? 'warning' : 'info',
    once: `laycan ${cargo.id} ${cargo.laycanStart} ${notice / HOUR}`,
    params: {
      hours: notice / HOUR,
      port: cargo.loadPortName,
      start: { date: cargo.laycanStart },
      end: { date: cargo.laycanEnd },
    },
  });
}
