import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { Invitation } from '@quadside/rules/roster/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';

const selectInvitationsStatement = defineStatement<Invitation & { createdAt: Date }>(`
  SELECT forums.id AS "forumId", forums.name AS "forumName", forums.course_code AS "courseCode",
         entries.created_at AS "createdAt",
         (SELECT users.name FROM memberships JOIN users ON users.id = memberships.user_id
          WHERE memberships.forum_id = forums.id AND memberships.teaches
          ORDER BY memberships.joined_at LIMIT 1) AS "teacherName"
  FROM roster_entries AS entries JOIN forums ON forums.id = entries.forum_id
  WHERE entries.email = (SELECT email FROM users WHERE id = $1)
    AND entries.invitation_state = 'open' AND forums.archived_at IS NULL
    AND (entries.created_at, entries.forum_id) > ($3, $4)
  ORDER BY entries.created_at, entries.forum_id
  LIMIT $2`);

export async function listOwnInvitations(
  { db, viewer }: UserContext,
  query: PageQuery,
): Promise<Page<Invitation>> {
  const page = parsePageRequest(query, ['timestamp', 'uuid']);
  const rows = await db.runStatement(selectInvitationsStatement, [
    viewer.id,
    page.rowLimit,
    ...(page.afterKey ?? [KEY_BOUNDS.minTimestamp, KEY_BOUNDS.minUuid]),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.createdAt, row.forumId],
    ({ createdAt, ...invitation }) => invitation,
  );
}
