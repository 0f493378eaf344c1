/** The active members of the scene's class. Neither `lecturer` nor `owner` teaches it. */
export const MEMBER_ROLES = ['student', 'lecturer', 'teacher', 'owner'] as const;
export const NON_MEMBER_ROLES = ['stranger', 'pending', 'removed'] as const;
export const SIGNED_IN_ROLES = [...NON_MEMBER_ROLES, ...MEMBER_ROLES] as const;
export const ROLES = ['signedOut', 'deleted', ...SIGNED_IN_ROLES] as const;

export type Role = (typeof ROLES)[number];

/** `allowed` stands for any 2xx status, and a number for the status of a refusal. */
type Outcome = 'allowed' | number;
export type Outcomes = Record<Role, Outcome>;

function assignOutcome(roles: readonly Role[], outcome: Outcome) {
  return Object.fromEntries(roles.map((role) => [role, outcome])) as Outcomes;
}

export const EVERYONE = assignOutcome(ROLES, 'allowed');

export function refuseEveryone(status: number) {
  return assignOutcome(ROLES, status);
}

/** Refuses with `status` every signed-in role other than `allowedRoles`. */
export function refuseSignedIn(status: number, ...allowedRoles: Role[]): Outcomes {
  return {
    ...refuseEveryone(401),
    ...assignOutcome(SIGNED_IN_ROLES, status),
    ...assignOutcome(allowedRoles, 'allowed'),
  };
}

/** Other signed-in roles are told that the resource does not exist. */
export function showOnlyTo(...roles: Role[]) {
  return refuseSignedIn(404, ...roles);
}

/** The class is private, so of its non-members only `pending` may learn that it exists. */
export function refuseMembers(status: number, ...allowedRoles: Role[]): Outcomes {
  return {
    ...refuseSignedIn(status),
    stranger: 404,
    pending: 403,
    removed: 404,
    ...assignOutcome(allowedRoles, 'allowed'),
  };
}

/** For a resource that every member can see, but only `roles` may use in this way. */
export function allowOnly(...roles: Role[]) {
  return refuseMembers(403, ...roles);
}

export const SIGNED_IN = showOnlyTo(...SIGNED_IN_ROLES);
export const MEMBERS = allowOnly(...MEMBER_ROLES);
export const MODERATORS = allowOnly('teacher', 'owner');
export const TEACHER = allowOnly('teacher');
export const OWNER = allowOnly('owner');
export const NO_MEMBER = allowOnly();
export const HIDDEN = showOnlyTo();
