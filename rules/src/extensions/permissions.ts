import type { Participation } from '../assignments/permissions';

/** A reason may be medical, so an assignment's author who does not teach the class is excluded. */
export function canSeeRequestReason({ teaches }: Participation, isOwnRequest: boolean): boolean {
  return teaches || isOwnRequest;
}
