import { isCustomer } from '@outturn/domain/access';
import { isOpen } from '@outturn/domain/cargoes/stages';

export const cargoesAboard = (call, vesselId) =>
  (call.state.tables.cargo ?? []).filter((cargo) => cargo.vesselId === vesselId && isOpen(cargo));

export const followerIds = (call, vesselId) => [
  ...new Set(cargoesAboard(call, vesselId).map(({ companyId }) => companyId)),
];

/** The instant from which the caller follows a vessel, which for staff is always, or undefined. */
export function followedSince(call, vesselId) {
  if (!isCustomer(call.user)) return '1970-01-02T00:00:00.000Z';
  const own = cargoesAboard(call, vesselId).filter(({ companyId }) => companyId === call.user.companyId);
  return own.map(({ linkedAt }) => linkedAt[vesselId]).sort()[0];
}
