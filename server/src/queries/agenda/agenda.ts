import type { AgendaItem } from '@quadside/rules/agenda/types';
import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { selectIsGradingAuthor } from '../../access/assignments';
import { joinViewerMembership } from '../../access/forums';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentAgendaItem, type AgendaItemRow } from '../../presenters/agenda';
import { buildPage, KEY_BOUNDS, parsePageRequest, type PageRequest } from '../pagination';

const VIEWER_STATE = `
  CASE
    WHEN posts.kind = 'event' THEN (
      SELECT CASE WHEN rsvps.going THEN 'going' ELSE 'notGoing' END
      FROM rsvps WHERE rsvps.post_id = posts.id AND rsvps.user_id = $1)
    WHEN posts.kind = 'survey' THEN (
      SELECT 'voted' FROM votes WHERE votes.post_id = posts.id AND votes.user_id = $1)
    WHEN NOT viewer_membership.teaches AND NOT ${selectIsGradingAuthor('$1')} THEN coalesce(
      (SELECT 'handedIn' FROM answers WHERE answers.post_id = posts.id AND answers.student_id = $1),
      CASE WHEN item.allow_late AND item.ends_at <= $6 THEN 'overdue' ELSE 'toDo' END)
  END`;

const CLASS_DEADLINE = 'coalesce(assignments.closed_at, assignments.due_at)';
const EXTENDED_DEADLINE = 'coalesce(extensions.closed_at, extensions.due_at)';

const selectAgendaStatement = defineStatement<AgendaItemRow>(`
  SELECT posts.id AS "postId", forums.id AS "forumId", forums.name AS "forumName", posts.kind,
         item.title, item.starts_at AS "startsAt", item.ends_at AS "endsAt", item.location,
         ${VIEWER_STATE} AS state, item.is_extended AS "isExtended"
  FROM forums
  ${joinViewerMembership('forums.id', '$1')}
  JOIN agenda_entries AS entry ON entry.forum_id = forums.id AND entry.max_ends_at > $2
  JOIN posts ON posts.id = entry.post_id AND NOT posts.deleted
  CROSS JOIN LATERAL (
    SELECT title, starts_at, ends_at, location, false AS is_extended, false AS allow_late
    FROM events WHERE events.post_id = entry.post_id
    UNION ALL
    SELECT question, closes_at, closes_at, '', false, false
    FROM surveys WHERE surveys.post_id = entry.post_id
    UNION ALL
    SELECT assignments.title, deadline, deadline, '', deadline > ${CLASS_DEADLINE}, allow_late
    FROM assignments
    LEFT JOIN extensions ON extensions.post_id = assignments.post_id AND extensions.user_id = $1
    CROSS JOIN greatest(${CLASS_DEADLINE}, ${EXTENDED_DEADLINE}) AS deadline
    WHERE assignments.post_id = entry.post_id
    LIMIT 1
  ) AS item
  WHERE forums.archived_at IS NULL AND (item.starts_at, posts.id) > ($3, $4)
    AND (item.ends_at > $2 OR ${VIEWER_STATE} = 'overdue')
  ORDER BY item.starts_at, posts.id
  LIMIT $5`);

/** Returns the items of `userId` that end after `endsAfter` or are overdue, soonest first. */
export function selectAgendaRows(
  { db, now }: Context,
  userId: string,
  endsAfter: Date,
  { afterKey, rowLimit }: Pick<PageRequest, 'afterKey' | 'rowLimit'>,
): Promise<AgendaItemRow[]> {
  const lowerBound = afterKey ?? [KEY_BOUNDS.minTimestamp, KEY_BOUNDS.minUuid];
  return db.runStatement(selectAgendaStatement, [userId, endsAfter, ...lowerBound, rowLimit, now]);
}

export async function listAgenda(
  context: UserContext,
  query: PageQuery,
): Promise<Page<AgendaItem>> {
  const pageRequest = parsePageRequest(query, ['timestamp', 'uuid']);
  const rows = await selectAgendaRows(context, context.viewer.id, context.now, pageRequest);
  return buildPage(rows, pageRequest, (row) => [row.startsAt, row.postId], presentAgendaItem);
}
