import type { MembershipRights } from '../forums/types';

/** Covers reading the roster too, since it holds addresses and student IDs. */
export function canManageRoster(membership: MembershipRights): boolean {
  return membership.teaches;
}
