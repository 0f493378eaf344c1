import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { Attendee } from '@quadside/rules/events/types';
import { loadPostAccess } from '../../access/posts';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentAttendee, type AttendeeRow } from '../../presenters/events';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';

const selectAttendeesStatement = defineStatement<AttendeeRow>(`
  SELECT users.id, users.name, users.avatar_id AS "avatarId", rsvps.responded_at AS "respondedAt",
         users.deletion_requested_at IS NOT NULL AS "isDeleted"
  FROM (
    SELECT user_id, responded_at FROM rsvps
    WHERE post_id = $1 AND going AND (responded_at, user_id) > ($2, $3)
    ORDER BY responded_at, user_id
    LIMIT $4
  ) AS rsvps
  JOIN users ON users.id = rsvps.user_id
  ORDER BY rsvps.responded_at, rsvps.user_id`);

/** Lists the members who are going to an event, in the order that they responded. */
export async function listAttendees(
  context: UserContext,
  postId: string,
  query: PageQuery,
): Promise<Page<Attendee>> {
  const pageRequest = parsePageRequest(query, ['timestamp', 'uuid']);
  await loadPostAccess(context, postId);
  const rows = await context.db.runStatement(selectAttendeesStatement, [
    postId,
    ...(pageRequest.afterKey ?? [KEY_BOUNDS.minTimestamp, KEY_BOUNDS.minUuid]),
    pageRequest.rowLimit,
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.respondedAt, row.id],
    (row) => presentAttendee(context, row),
  );
}
