import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { UpcomingEvent } from '@quadside/rules/events/types';
import { joinViewerMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentUpcomingEvent, type UpcomingEventRow } from '../../presenters/events';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';

const selectUpcomingEventsStatement = defineStatement<UpcomingEventRow>(`
  SELECT events.post_id AS "postId", forums.id AS "forumId", forums.name AS "forumName",
         events.title, events.starts_at AS "startsAt", events.ends_at AS "endsAt", events.location
  FROM rsvps
  JOIN events ON events.post_id = rsvps.post_id
  JOIN posts ON posts.id = events.post_id
  JOIN forums ON forums.id = posts.forum_id
  ${joinViewerMembership('forums.id', '$1')}
  WHERE rsvps.user_id = $1 AND rsvps.going AND events.starts_at > $2
    AND (events.starts_at, events.post_id) > ($3, $4)
  ORDER BY events.starts_at, events.post_id
  LIMIT $5`);

/** Lists the events that the viewer is going to and that have not started, soonest first. */
export async function listUpcomingEvents(
  { db, now, viewer }: UserContext,
  query: PageQuery,
): Promise<Page<UpcomingEvent>> {
  const pageRequest = parsePageRequest(query, ['timestamp', 'uuid']);
  const afterKey = pageRequest.afterKey ?? [KEY_BOUNDS.minTimestamp, KEY_BOUNDS.minUuid];
  const values = [viewer.id, now, ...afterKey, pageRequest.rowLimit];
  const rows = await db.runStatement(selectUpcomingEventsStatement, values);
  return buildPage(rows, pageRequest, (row) => [row.startsAt, row.postId], presentUpcomingEvent);
}
