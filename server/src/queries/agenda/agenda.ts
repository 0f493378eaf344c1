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
    WHEN NOT entry.viewer_teaches AND NOT ${selectIsGradingAuthor('$1')} THEN coalesce(
      (SELECT 'handedIn' FROM answers WHERE answers.post_id = posts.id AND answers.student_id = $1),
      CASE WHEN item.allow_late AND item.ends_at <= $6 THEN 'overdue' ELSE 'toDo' END)
  END`;

// Sorted before anything else is joined, so that only the posts of one page are read.
const SELECT_SORTED_ENTRIES = `
  SELECT agenda_entries.post_id, forums.name AS forum_name,
         viewer_membership.teaches AS viewer_teaches, agenda_entries.starts_at AS class_starts_at,
         greatest(agenda_entries.starts_at, coalesce(extensions.closed_at, extensions.due_at))
           AS starts_at
  FROM forums
  ${joinViewerMembership('forums.id', '$1')}
  JOIN agenda_entries ON agenda_entries.forum_id = forums.id AND agenda_entries.max_ends_at > $2
  LEFT JOIN extensions ON extensions.post_id = agenda_entries.post_id AND extensions.user_id = $1
  WHERE forums.archived_at IS NULL
  ORDER BY starts_at, post_id`;

const selectAgendaStatement = defineStatement<AgendaItemRow>(`
  SELECT posts.id AS "postId", posts.forum_id AS "forumId", entry.forum_name AS "forumName",
         posts.kind, item.title, entry.starts_at AS "startsAt", item.ends_at AS "endsAt",
         item.location, ${VIEWER_STATE} AS state,
         entry.starts_at > entry.class_starts_at AS "isExtended"
  FROM (${SELECT_SORTED_ENTRIES}) AS entry
  JOIN posts ON posts.id = entry.post_id AND NOT posts.deleted
  CROSS JOIN LATERAL (
    SELECT title, ends_at, location, false AS allow_late FROM events WHERE post_id = posts.id
    UNION ALL
    SELECT title, entry.starts_at, '', allow_late FROM assignments WHERE post_id = posts.id
    UNION ALL
    SELECT question, closes_at, '', false FROM surveys WHERE post_id = posts.id
    LIMIT 1
  ) AS item
  WHERE (entry.starts_at, entry.post_id) > ($3, $4)
    AND (item.ends_at > $2 OR ${VIEWER_STATE} = 'overdue')
  ORDER BY entry.starts_at, entry.post_id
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
