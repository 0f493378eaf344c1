import { isUuid } from '@quadside/rules/common/formats';
import type { Context, UserContext } from '../context';
import { defineStatement, type Statement } from '../db/statements';
import { RequestError } from '../errors';
import { hashToken } from '../services/tokens';
import { joinViewerMembership } from './forums';
import { authenticateToken, resumeSession, SELECT_SESSIONS, type SessionRow } from './sessions';

interface ArchiveState {
  archivedAt: Date | null;
}

/** `forumIdSql` resolves `$2`, the id of a resource, to the id of its forum. */
function defineArchiveStatement(forumIdSql: string): Statement<SessionRow & ArchiveState> {
  return defineStatement(`
    SELECT viewer.*, (
      SELECT forums.archived_at FROM forums ${joinViewerMembership('forums.id', 'viewer.id')}
      WHERE forums.id = (${forumIdSql})
    ) AS "archivedAt"
    FROM (${SELECT_SESSIONS} WHERE sessions.token_hash = $1) AS viewer`);
}

/** The path prefix of each resource that belongs to a forum. */
const statementsByPathPrefix = Object.entries({
  '/forums/:id': defineArchiveStatement('$2'),
  '/posts/:id': defineArchiveStatement('SELECT forum_id FROM posts WHERE id = $2'),
  '/comments/:id': defineArchiveStatement(`
    SELECT posts.forum_id FROM comments JOIN posts ON posts.id = comments.post_id
    WHERE comments.id = $2`),
  '/answers/:id': defineArchiveStatement(`
    SELECT posts.forum_id FROM answers JOIN posts ON posts.id = answers.post_id
    WHERE answers.id = $2`),
});

export function assertNotArchived({ archivedAt }: ArchiveState): void {
  if (archivedAt) throw new RequestError(409, 'classArchived');
}

/**
 * Like authenticateToken, but in the same statement refuses with a 409 if `routePath` and
 * `resourceId` address something in one of the viewer's archived classes. A non-member gets the
 * route's own refusal, which reveals nothing of the class.
 */
export async function authenticateWrite(
  context: Context,
  token: string | undefined,
  routePath: string,
  resourceId: unknown,
): Promise<UserContext> {
  const [, statement] =
    statementsByPathPrefix.find(([prefix]) => routePath.startsWith(prefix)) ?? [];
  if (!token || !statement || !isUuid(resourceId)) return authenticateToken(context, token);
  const [row] = await context.db.runStatement(statement, [hashToken(token), resourceId]);
  const userContext = await resumeSession(context, row);
  if (row) assertNotArchived(row);
  return userContext;
}
