import type { User, UserSummary } from '@quadside/rules/accounts/types';
import type { Context } from '../context';
import type { UserRecord } from '../db/models/accounts';
import { getTranslator } from '../localization/translator';

export interface UserSummaryRow {
  id: string;
  name: string;
  avatarId: string | null;
  isDeleted?: boolean;
}

function getAvatarUrl(avatarId: string | null): string | null {
  return avatarId ? `/attachments/${avatarId}/thumbnail` : null;
}

export function getDeletedUserName({ language }: Context): string {
  return getTranslator(language)('accounts.deletedUser');
}

/** Every reply that names another user goes through this function. */
export function presentUserSummary(context: Context, row: UserSummaryRow): UserSummary {
  if (row.isDeleted) return { id: row.id, name: getDeletedUserName(context), avatarUrl: null };
  return { id: row.id, name: row.name, avatarUrl: getAvatarUrl(row.avatarId) };
}

export function presentOwnUser(user: UserRecord): User {
  return {
    id: user.id,
    name: user.name,
    email: user.email,
    role: user.role,
    avatarUrl: getAvatarUrl(user.avatarId),
    createdAt: user.createdAt.toISOString(),
  };
}
