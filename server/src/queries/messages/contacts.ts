import type { Page } from '@quadside/rules/common/pagination';
import type { ContactQuery } from '@quadside/rules/messages/schemas';
import type { Contact } from '@quadside/rules/messages/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentUserSummary, type UserSummaryRow } from '../../presenters/users';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildContainsWordsSql } from '../wordFilterSql';

interface ContactRow extends UserSummaryRow {
  searchName: string;
  sharedForumName: string;
}

// Each forum contributes at most one page from its index, so a large forum is never sorted whole.
const selectContactsStatement = defineStatement<ContactRow>(`
  WITH contact_page AS (
    SELECT DISTINCT ON (member.search_name, member.user_id) member.*
    FROM memberships AS viewer_membership
    CROSS JOIN LATERAL (
      SELECT search_name, user_id, forum_id FROM memberships
      WHERE forum_id = viewer_membership.forum_id AND status = 'active' AND user_id <> $1
        AND ${buildContainsWordsSql('search_name', '$2')}
        AND (search_name, user_id) > ($4, $5)
      ORDER BY search_name, user_id
      LIMIT $3
    ) AS member
    WHERE viewer_membership.user_id = $1 AND viewer_membership.status = 'active'
    ORDER BY member.search_name, member.user_id, member.forum_id
    LIMIT $3
  )
  SELECT users.id, users.name, users.avatar_id AS "avatarId", search_name AS "searchName",
         (SELECT name FROM forums WHERE id = contact_page.forum_id) AS "sharedForumName"
  FROM contact_page JOIN users ON users.id = contact_page.user_id
  ORDER BY search_name, users.id`);

/** Lists by name the viewer's fellow members whose name contains every word of `query.q`. */
export async function listContacts(
  context: UserContext,
  query: ContactQuery,
): Promise<Page<Contact>> {
  const page = parsePageRequest(query, ['text', 'uuid']);
  const rows = await context.db.runStatement(selectContactsStatement, [
    context.viewer.id,
    query.q ?? '',
    page.rowLimit,
    ...(page.afterKey ?? ['', KEY_BOUNDS.minUuid]),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.searchName, row.id],
    (row) => ({ ...presentUserSummary(context, row), sharedForumName: row.sharedForumName }),
  );
}
