import type { Author } from '@quadside/rules/posts/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import { presentUserSummary } from './users';

export interface AuthorRow {
  authorId: string;
  authorName: string;
  authorAvatarId: string | null;
  isAuthorDeleted: boolean;
  authorTeaches: boolean;
  anonymous: boolean;
  viewerTeaches: boolean;
}

/** Identical for every anonymous author, including one who teaches or deleted their account. */
export function presentMaskedAuthor({ language }: Context): Author {
  const name = getTranslator(language)('accounts.anonymousUser');
  return { id: null, name, avatarUrl: null, teaches: false, anonymous: true };
}

/** The only function that decides how the author of a post or comment is shown to a viewer. */
export function presentAuthor(
  context: Context & { viewer: { id: string } },
  row: AuthorRow,
): Author {
  const canSeeIdentity = !row.anonymous || row.viewerTeaches || row.authorId === context.viewer.id;
  if (!canSeeIdentity) return presentMaskedAuthor(context);

  const user = presentUserSummary(context, {
    id: row.authorId,
    name: row.authorName,
    avatarId: row.authorAvatarId,
    isDeleted: row.isAuthorDeleted,
  });
  return { ...user, teaches: row.authorTeaches, ...(row.anonymous && { anonymous: true }) };
}
