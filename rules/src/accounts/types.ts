export const USER_ROLES = ['student', 'lecturer'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** The signed-in user's own account. */
export interface User {
  id: string;
  name: string;
  email: string;
  role: UserRole;
  avatarUrl: string | null;
  createdAt: string;
}

/** A user as other users see them. */
export interface UserSummary {
  id: string;
  name: string;
  avatarUrl: string | null;
}

/** The result of every way of signing in. */
export interface SessionCredentials {
  token: string;
  user: User;
}

export type VerificationPurpose = 'signUp' | 'passwordReset';

/** Identifies the request that a mailed code confirms. The code is useless without it. */
export interface VerificationTicket {
  ticket: string;
}
