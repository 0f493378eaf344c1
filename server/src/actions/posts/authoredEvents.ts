import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import type { Comment, Post } from '@quadside/rules/posts/types';
import type { ServerEventName, ServerEvents } from '@quadside/rules/realtime/events';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { presentAuthor, presentMaskedAuthor, type AuthorRow } from '../../presenters/authors';
import { joinAuthor, selectAuthorColumns, type AuthoredTable } from '../../queries/posts/authors';

/** Selects the author of the row `$1` as a teacher sees them, and the members who may. */
function defineAuthorStatement(table: AuthoredTable): Statement<AuthorRow & { userIds: string[] }> {
  return defineStatement(`
    SELECT ${selectAuthorColumns(table, 'true')},
           ARRAY(
             SELECT user_id FROM memberships WHERE forum_id = posts.forum_id AND teaches
             UNION
             SELECT user_id FROM memberships
             WHERE forum_id = posts.forum_id AND user_id = ${table}.author_id AND status = 'active'
           ) AS "userIds"
    FROM posts ${table === 'comments' ? 'JOIN comments ON comments.post_id = posts.id' : ''}
    ${joinAuthor(table)}
    WHERE ${table}.id = $1`);
}

const authorStatements = {
  post: defineAuthorStatement('posts'),
  comment: defineAuthorStatement('comments'),
};

/**
 * Sends an event that holds a post or a comment to the whole forum. An anonymous author is
 * identified only in the copy for that author and the teachers, whoever caused the event.
 */
export async function emitAuthoredEvent<Name extends ServerEventName>(
  context: UserContext,
  forumId: string,
  name: Name,
  payload: ServerEvents[Name] & ({ post: Post } | { comment: Comment }),
): Promise<void> {
  const { db, events } = context;
  const subject: { post: Post } | { comment: Comment } = payload;
  const [key, content] =
    'post' in subject ? (['post', subject.post] as const) : (['comment', subject.comment] as const);
  if (!content.author.anonymous) return events.emitToForum(forumId, name, payload);

  const [row] = await db.runStatement(authorStatements[key], [content.id]);
  if (!row) return;
  const { userIds } = row;
  const identifiedContent = { ...content, author: presentAuthor(context, row) };
  // The request's language could identify the author.
  const maskedAuthor = presentMaskedAuthor({ ...context, language: DEFAULT_LANGUAGE });
  const maskedContent = { ...content, author: maskedAuthor };
  events.emitToUsers(userIds, name, { ...payload, [key]: identifiedContent });
  events.emitToOtherMembers({ forumId, userIds }, name, { ...payload, [key]: maskedContent });
}
