import type { UserContext } from '../context';
import { defineStatement, type Statement } from '../db/statements';
import { RequestError } from '../errors';
import { joinViewerMembership } from './forums';

interface ArchiveState {
  archivedAt: Date | null;
}

/** `forumIdSql` resolves `$2`, the id of a resource, to the id of its forum. */
function defineArchiveStatement(forumIdSql: string): Statement<ArchiveState> {
  return defineStatement(`
    SELECT forums.archived_at AS "archivedAt"
    FROM forums ${joinViewerMembership('forums.id', '$1')}
    WHERE forums.id = (${forumIdSql})`);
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
 * Throws a 409 if `routePath` and its validated `params` address something in one of the viewer's
 * archived classes. A non-member gets the route's own refusal, which reveals nothing of the class.
 */
export async function assertResourceWritable(
  { db, viewer }: UserContext,
  routePath: string,
  params: unknown,
): Promise<void> {
  const [, statement] =
    statementsByPathPrefix.find(([prefix]) => routePath.startsWith(prefix)) ?? [];
  if (!statement) return;
  const [forum] = await db.runStatement(statement, [viewer.id, (params as { id: string }).id]);
  if (forum) assertNotArchived(forum);
}
