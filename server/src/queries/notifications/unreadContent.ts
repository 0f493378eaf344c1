import type { Language } from '@quadside/rules/common/languages';
import type { UserNotification } from '@quadside/rules/notifications/types';
import { buildIsBlockedSql } from '../../access/blocks';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentMessage, type MessageRow } from '../../presenters/messages';
import {
  presentMessageNotification,
  presentPostNotification,
  type PostNotificationRow,
} from '../../presenters/notifications';
import { MESSAGE_COLUMNS } from '../messages/messages';
import { joinAuthor, selectAuthorColumns } from '../posts/authors';

// Messages and ordinary posts have read marks of their own, so no activity row is stored for them.

const MAX_POSTS_PER_FORUM = 3;

export type UnreadMessageRow = MessageRow & { senderName: string };

/** SQL for the latest unread message in each conversation of the user `$1`. Ends in a WHERE. */
export const LATEST_UNREAD_MESSAGES = `
  SELECT ${MESSAGE_COLUMNS}, sender.name AS "senderName"
  FROM conversation_members AS own_member
  JOIN users AS sender ON sender.id = own_member.other_user_id
  CROSS JOIN LATERAL (
    SELECT * FROM messages
    WHERE conversation_id = own_member.conversation_id AND sequence > own_member.last_read_sequence
      AND sender_id <> $1 AND deletion_number IS NULL
    ORDER BY sequence DESC LIMIT 1
  ) AS messages
  WHERE own_member.user_id = $1 AND own_member.unread_count > 0
    AND sender.deletion_requested_at IS NULL AND NOT ${buildIsBlockedSql('$1', 'sender.id')}`;

const POST_COLUMNS = `
  posts.id AS "postId", posts.forum_id AS "forumId", posts.created_at AS "createdAt",
  (SELECT name FROM forums WHERE id = posts.forum_id) AS "forumName",
  expand_mentions(posts.preview) AS preview, ${selectAuthorColumns('posts')}`;

const selectUnreadMessagesStatement = defineStatement<UnreadMessageRow>(
  `${LATEST_UNREAD_MESSAGES} AND messages.created_at > $2`,
);

const selectUnreadPostsStatement = defineStatement<PostNotificationRow>(`
  SELECT viewer_membership.user_id AS "readerId", ${POST_COLUMNS}
  FROM memberships AS viewer_membership
  CROSS JOIN LATERAL (
    SELECT * FROM posts
    WHERE forum_id = viewer_membership.forum_id AND sequence > viewer_membership.last_read_sequence
      AND author_id <> $1 AND kind <> 'assignment' AND NOT deleted
    ORDER BY sequence DESC LIMIT ${MAX_POSTS_PER_FORUM}
  ) AS posts
  ${joinAuthor('posts')}
  WHERE viewer_membership.user_id = $1 AND viewer_membership.status = 'active'
    AND NOT viewer_membership.muted AND posts.created_at > $2`);

type PostReadersRow = PostNotificationRow & { readerIds: string[]; language: Language | null };

// One row for the teachers and one for the others, who may not see the same author. An anonymous
// post has them for each language, because its byline is translated.
const selectPostReadersStatement = defineStatement<PostReadersRow>(`
  SELECT viewer_membership.user_ids AS "readerIds", viewer_membership.user_ids[1] AS "readerId",
         viewer_membership.language, ${POST_COLUMNS}
  FROM posts
  CROSS JOIN LATERAL (
    SELECT teaches, array_agg(user_id) AS user_ids,
           (SELECT language FROM users WHERE id = user_id AND posts.anonymous) AS language
    FROM memberships
    WHERE forum_id = posts.forum_id AND status = 'active' AND NOT muted
      AND user_id <> posts.author_id AND last_read_sequence < posts.sequence
    GROUP BY teaches, language
  ) AS viewer_membership
  ${joinAuthor('posts')}
  WHERE posts.id = $1 AND NOT posts.deleted`);

export function presentUnreadMessage(row: UnreadMessageRow): UserNotification {
  return presentMessageNotification(presentMessage(row), row.senderName);
}

export async function listUnreadContentAfter(
  context: UserContext,
  after: string,
): Promise<UserNotification[]> {
  const { db, viewer } = context;
  const messages = await db.runStatement(selectUnreadMessagesStatement, [viewer.id, after]);
  const posts = await db.runStatement(selectUnreadPostsStatement, [viewer.id, after]);
  return [
    ...messages.map(presentUnreadMessage),
    ...posts.map((row) => presentPostNotification(context, row)),
  ];
}

export async function listPostNotifications(
  context: Context,
  postId: string,
): Promise<{ readerIds: string[]; notification: UserNotification }[]> {
  const rows = await context.db.runStatement(selectPostReadersStatement, [postId]);
  return rows.map((row) => ({
    readerIds: row.readerIds,
    notification: presentPostNotification(
      { ...context, language: row.language ?? context.language },
      row,
    ),
  }));
}
