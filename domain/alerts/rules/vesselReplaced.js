import { aboutCargo } from '../subjects.js';

export function vesselReplaced(before, cargo, reason) {
  if (!before.vesselId || before.vesselId === cargo.vesselId) return [];
  return aboutCargo(cargo, {
    rule: 'vesselReplaced',
    category: 'operational',
    severity: 'info',
    params: { from: before.vesselName, to: cargo.vesselName, reason },
  });
}
