import { isCustomer } from '@outturn/domain/access';
import { isOpen } from '@outturn/domain/cargoes/stages';

export const cargoesAboard = (call, vesselId) =>
  (call.state.tables.cargo ?? []).filter((cargo) => cargo.vesselId === vesselId && isOpen(cargo));

export const followerIds = (call, vesselId) => [
  ...new Set(cargoesAboard(call, vesselId).map(({ companyId }) => companyId)),
];

export const linkedSince = (call, vesselId, companyId) =>
  cargoesAboard(call, vesselId)
    .filter((cargo) => cargo.companyId === companyId)
    .map(({ linkedAt }) => linkedAt[vesselId])
    .sort()[0];

/** The instant from which the caller follows a vessel, which for staff is always, or undefined. */
export const followedSince = (call, vesselId) =>
  isCustomer(call.user) ? linkedSince(call, vesselId, call.user.companyId) : '1970-01-02T00:00:00.000Z';
