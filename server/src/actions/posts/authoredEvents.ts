import { DEFAULT_LANGUAGE, type Language } from '@quadside/rules/common/languages';
import type { Comment, Post } from '@quadside/rules/posts/types';
import type { ServerEventName, ServerEvents } from '@quadside/rules/realtime/events';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { presentAuthor, presentMaskedAuthor, type AuthorRow } from '../../presenters/authors';
import { getDeletedUserName } from '../../presenters/users';
import { joinAuthor, selectAuthorColumns, type AuthoredTable } from '../../queries/posts/authors';

type AuthoredSubject = { post: Post } | { comment: Comment };
type AuthoredPayload<Name extends ServerEventName> = ServerEvents[Name] & AuthoredSubject;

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

const selectMemberLanguagesStatement = defineStatement<{ id: string; language: Language }>(`
  SELECT users.id, users.language FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.forum_id = $1 AND memberships.status = 'active'`);

async function emitWithMaskedAuthor<Name extends ServerEventName>(
  context: UserContext,
  { forumId, excludedIds }: { forumId: string; excludedIds: string[] },
  name: Name,
  payload: AuthoredPayload<Name>,
): Promise<void> {
  const { db, events } = context;
  const subject: AuthoredSubject = payload;
  const [key, content] =
    'post' in subject ? (['post', subject.post] as const) : (['comment', subject.comment] as const);
  if (!content.author.anonymous) {
    return events.emitToOtherMembers({ forumId, userIds: excludedIds }, name, payload);
  }

  const [row] = await db.runStatement(authorStatements[key], [content.id]);
  if (!row) return;
  const privilegedIds = row.userIds.filter((userId) => !excludedIds.includes(userId));
  const identifiedContent = { ...content, author: presentAuthor(context, row) };
  // The request's language could identify the author.
  const maskedAuthor = presentMaskedAuthor({ ...context, language: DEFAULT_LANGUAGE });
  const maskedContent = { ...content, author: maskedAuthor };
  const userIds = [...privilegedIds, ...excludedIds];
  events.emitToUsers(privilegedIds, name, { ...payload, [key]: identifiedContent });
  events.emitToOtherMembers({ forumId, userIds }, name, { ...payload, [key]: maskedContent });
}

/**
 * Sends an event that holds a post or a comment to the whole forum. An anonymous author is
 * identified only in the copy for that author and the teachers, whoever caused the event.
 *
 * Existing content can name a deleted user, so its events must pass `rebuildPayload`. It is called
 * once for each language of the members, and only if `payload` holds that name.
 */
export async function emitAuthoredEvent<Name extends ServerEventName>(
  context: UserContext,
  forumId: string,
  name: Name,
  payload: AuthoredPayload<Name>,
  rebuildPayload?: (context: UserContext) => Promise<AuthoredPayload<Name>>,
): Promise<void> {
  if (!rebuildPayload || !JSON.stringify(payload).includes(getDeletedUserName(context))) {
    return emitWithMaskedAuthor(context, { forumId, excludedIds: [] }, name, payload);
  }
  const members = await context.db.runStatement(selectMemberLanguagesStatement, [forumId]);
  for (const language of new Set(members.map((member) => member.language))) {
    const excludedIds = members
      .filter((member) => member.language !== language)
      .map(({ id }) => id);
    const translatedContext = { ...context, language };
    const translatedPayload = await rebuildPayload(translatedContext);
    await emitWithMaskedAuthor(
      translatedContext,
      { forumId, excludedIds },
      name,
      translatedPayload,
    );
  }
}
