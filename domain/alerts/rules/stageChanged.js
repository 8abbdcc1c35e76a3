import { aboutCargo } from '../subjects.js';

export function stageChanged(before, cargo) {
  if (before.stage === cargo.stage) return [];
  const alert =
    cargo.stage === 'cancelled'
      ? { rule: 'cargoCancelled', severity: 'warning', params: { reason: cargo.cancelReason } }
      : {
          rule: 'stageChanged',
          severity: 'info',
          params: {
            stage: { term: `stage.${cargo.stage}` },
            from: cargo.loadPortName,
            to: cargo.dischargePortName,
          },
        };
  return aboutCargo(cargo, { category: 'cargo_update', ...alert });
}
