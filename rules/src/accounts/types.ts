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
