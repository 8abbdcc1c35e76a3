import { toCompanyAndOperations, toEveryone } from '../audience.js';

export function notice({ companyId, title, body }) {
  const alert = {
    rule: 'notice',
    category: 'operational',
    severity: 'info',
    targetType: 'notice',
    targetId: null,
    params: { title, body },
  };
  return companyId ? toCompanyAndOperations(companyId, alert) : toEveryone(alert);
}
