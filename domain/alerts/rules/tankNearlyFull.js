import { isNearlyFull, withSpace } from '../../tanks/rules.js';
import { toCompanyAndOperations } from '../audience.js';

/** Raised as the level crosses the line, so once for each episode. */
export function tankNearlyFull(before, tank) {
  if (isNearlyFull(before) || !isNearlyFull(tank)) return [];
  const { utilisation, available } = withSpace(tank);
  return toCompanyAndOperations(tank.companyId, {
    rule: 'tankNearlyFull',
    category: 'critical',
    severity: 'critical',
    targetType: 'tank',
    targetId: tank.id,
    params: {
      tank: tank.name,
      terminal: tank.terminalName,
      level: { ratio: utilisation },
      space: { qty: available, unit: tank.unit },
    },
  });
}
