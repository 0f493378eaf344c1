import type { Page } from '@quadside/rules/common/pagination';
import type { RosterQuery } from '@quadside/rules/roster/schemas';
import type { RosterEntry, RosterSummary } from '@quadside/rules/roster/types';
import { loadActiveMembership } from '../../access/forums';
import { assertCanManageRoster } from '../../access/roster';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildContainsWordsSql } from '../wordFilterSql';

/**
 * SQL that exposes the membership of an address, if any, as `listed_membership`. Both arguments are
 * SQL expressions. The LIMIT keeps the plan at two index lookups an address.
 */
export function joinListedMembership(forumIdSql: string, emailSql: string): string {
  return `
    LEFT JOIN LATERAL (
      SELECT status, needs_approval FROM memberships
      WHERE memberships.forum_id = ${forumIdSql} AND memberships.user_id = (
        SELECT id FROM users WHERE users.email = ${emailSql} AND deletion_requested_at IS NULL
      )
      LIMIT 1
    ) AS listed_membership ON true`;
}

const SELECT_ENTRIES = `
  SELECT id, email, name, student_id AS "studentId", search_text AS "searchText",
         CASE WHEN listed_membership.status = 'active' THEN 'joined'
              WHEN listed_membership.status = 'pending' THEN 'requested'
              WHEN listed_membership.needs_approval THEN 'removed'
              WHEN invitation_state = 'closed' THEN 'closed'
              WHEN mailed_at IS NULL THEN 'queued'
              ELSE 'invited' END AS status
  FROM roster_entries ${joinListedMembership('$1', 'roster_entries.email')}
  WHERE forum_id = $1`;

const selectEntryPageStatement = defineStatement<RosterEntry & { searchText: string }>(`
  ${SELECT_ENTRIES} AND (search_text, id) > ($3, $4)
    AND ${buildContainsWordsSql('search_text', '$5')}
    AND $6 IN ('all', CASE WHEN listed_membership.status = 'active' THEN 'joined' ELSE 'notJoined' END)
  ORDER BY search_text, id
  LIMIT $2`);

export async function listRosterEntries(
  context: UserContext,
  forumId: string,
  query: RosterQuery,
): Promise<Page<RosterEntry>> {
  assertCanManageRoster(await loadActiveMembership(context, forumId));
  const page = parsePageRequest(query, ['text', 'uuid']);
  const rows = await context.db.runStatement(selectEntryPageStatement, [
    forumId,
    page.rowLimit,
    ...(page.afterKey ?? ['', KEY_BOUNDS.minUuid]),
    query.q ?? '',
    query.filter ?? 'all',
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.searchText, row.id],
    ({ searchText, ...entry }) => entry,
  );
}

const selectCountsStatement = defineStatement<Omit<RosterSummary, 'dailyMailLimit'>>(`
  SELECT count(*)::integer AS "entryCount",
         count(*) FILTER (WHERE status = 'joined')::integer AS "joinedCount",
         count(*) FILTER (WHERE status IN ('queued', 'invited'))::integer AS "invitedCount",
         count(*) FILTER (WHERE status = 'queued')::integer AS "queuedCount"
  FROM (${SELECT_ENTRIES}) AS entries`);

export async function getRosterSummary(
  context: UserContext,
  forumId: string,
): Promise<RosterSummary> {
  assertCanManageRoster(await loadActiveMembership(context, forumId));
  const [counts] = await context.db.runStatement(selectCountsStatement, [forumId]);
  if (!counts) throw new Error(`The roster counts of forum ${forumId} returned no row`);
  return { ...counts, dailyMailLimit: context.settings.INVITATIONS_PER_DAY };
}
