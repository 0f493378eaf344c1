import type { MembershipRights } from '../forums/types';

/** The gradebook spans every assignment, so writing one of them does not open it. */
export function canSeeGradebook(membership: MembershipRights): boolean {
  return membership.teaches;
}
