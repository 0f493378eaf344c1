import type {
  ForumSummary,
  ForumType,
  ForumVisibility,
  MembershipRights,
  MembershipStatus,
} from '@quadside/rules/forums/types';
import { Transaction, type WhereOptions } from 'sequelize';
import type { Context, UserContext } from '../context';
import type { ForumRecord } from '../db/models/forums';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';

export interface ActiveMembership extends MembershipRights {
  forumId: string;
  forumType: ForumType;
  visibility: ForumVisibility;
}

/** A forum's visibility with the viewer's status in it, which is null if they never joined. */
interface ForumAccessRow {
  visibility: ForumVisibility;
  status: MembershipStatus | null;
}

/**
 * SQL that restricts a query to the forums where a user is an active member, and exposes that
 * membership as `viewer_membership`. Both arguments are SQL expressions, such as `$1`.
 */
export function joinViewerMembership(forumIdSql: string, userIdSql: string): string {
  return `
    JOIN memberships AS viewer_membership
      ON viewer_membership.forum_id = ${forumIdSql}
     AND viewer_membership.user_id = ${userIdSql}
     AND viewer_membership.status = 'active'`;
}

/**
 * Throws a 403 to a non-member who may know that the forum exists, and a 404 to any other.
 * `summary` becomes the error's details only if the forum is public.
 */
export function assertActiveMember<Row extends ForumAccessRow>(
  row: Row | undefined,
  summary?: ForumSummary,
): asserts row is Row {
  if (row?.status === 'active') return;
  if (row?.status === 'pending') throw new RequestError(403, 'requestPending');
  if (row?.visibility === 'public') {
    throw new RequestError(403, 'membershipRequired', { details: summary });
  }
  throw new RequestError(404, 'notFound');
}

const selectMembershipStatement = defineStatement<ActiveMembership & ForumAccessRow>(`
  SELECT forums.id AS "forumId", forums.type AS "forumType", forums.visibility,
         memberships.status, memberships.role, memberships.teaches
  FROM forums
  LEFT JOIN memberships ON memberships.forum_id = forums.id AND memberships.user_id = $2
  WHERE forums.id = $1`);

export async function loadActiveMembership(
  { db, viewer }: UserContext,
  forumId: string,
): Promise<ActiveMembership> {
  const [row] = await db.runStatement(selectMembershipStatement, [forumId, viewer.id]);
  assertActiveMember(row);
  return row;
}

/** Serialises changes to a forum and its memberships, without blocking rows that reference it. */
export function lockForum(
  { db }: Context,
  where: WhereOptions<ForumRecord>,
): Promise<ForumRecord | null> {
  return db.models.Forum.findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/** Locks the forum first, so that the viewer's rights cannot change before the commit. */
export async function lockForumAsMember(
  context: UserContext,
  forumId: string,
): Promise<{ forum: ForumRecord; membership: ActiveMembership }> {
  const forum = await lockForum(context, { id: forumId });
  if (!forum) throw new RequestError(404, 'notFound');
  return { forum, membership: await loadActiveMembership(context, forumId) };
}
