import { isUuid } from '@quadside/rules/common/formats';
import type { Context, UserContext } from '../context';
import { defineLookup, type Lookup } from '../db/lookups';
import { RequestError } from '../errors';
import { hashToken } from '../services/tokens';
import { joinViewerMembership } from './forums';
import {
  authenticateToken,
  resumeSession,
  SELECT_SESSION_BY_TOKEN,
  type SessionRow,
} from './sessions';

interface ArchiveState {
  archivedAt: Date | null;
}

/** `forumIdSql` resolves `key.id`, the id of a resource, to the id of its forum. */
function defineArchiveLookup(forumIdSql: string): Lookup<SessionRow & ArchiveState> {
  return defineLookup(
    '"tokenHash" text, id uuid',
    `
    SELECT viewer.*, (
      SELECT forums.archived_at FROM forums ${joinViewerMembership('forums.id', 'viewer.id')}
      WHERE forums.id = (${forumIdSql})
    ) AS "archivedAt"
    FROM (${SELECT_SESSION_BY_TOKEN}) AS viewer`,
  );
}

/** The path prefix of each resource that belongs to a forum. */
const lookupsByPathPrefix = Object.entries({
  '/forums/:id': defineArchiveLookup('key.id'),
  '/posts/:id': defineArchiveLookup('SELECT forum_id FROM posts WHERE id = key.id'),
  '/comments/:id': defineArchiveLookup(`
    SELECT posts.forum_id FROM comments JOIN posts ON posts.id = comments.post_id
    WHERE comments.id = key.id`),
  '/answers/:id': defineArchiveLookup(`
    SELECT posts.forum_id FROM answers JOIN posts ON posts.id = answers.post_id
    WHERE answers.id = key.id`),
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
  const [, lookup] = lookupsByPathPrefix.find(([prefix]) => routePath.startsWith(prefix)) ?? [];
  if (!token || !lookup || !isUuid(resourceId)) return authenticateToken(context, token);
  const row = await context.db.runLookup(lookup, { tokenHash: hashToken(token), id: resourceId });
  const userContext = await resumeSession(context, row);
  if (row) assertNotArchived(row);
  return userContext;
}
