import { toCompanyAndOperations } from '../audience.js';

export function batchCompleted(before, batch) {
  if (before.status === 'completed' || batch.status !== 'completed') return [];
  return toCompanyAndOperations(batch.companyId, {
    rule: 'batchCompleted',
    category: 'operational',
    severity: 'info',
    targetType: 'batch',
    targetId: batch.id,
    params: {
      batch: batch.reference,
      cargo: batch.cargoReference,
      intake: { qty: batch.crudeIntake, unit: batch.unit },
      output: { qty: batch.outputQty, unit: batch.unit },
    },
  });
}
