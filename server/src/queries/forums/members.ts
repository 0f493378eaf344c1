import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { canAppointTeachers, canModerate } from '@quadside/rules/forums/permissions';
import type { MemberListQuery } from '@quadside/rules/forums/schemas';
import type { Member } from '@quadside/rules/forums/types';
import { loadActiveMembership, type ActiveMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentMember, type MemberRow } from '../../presenters/forums';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildContainsWordsSql } from '../wordFilterSql';

type MemberPageStatement = Statement<MemberRow & { listRank: number; searchName: string }>;

const SELECT_MEMBERS = `
  SELECT users.id, users.name, users.avatar_id AS "avatarId", users.email,
         users.role AS "userRole", memberships.forum_id AS "forumId", memberships.status,
         memberships.role, memberships.teaches, memberships.joined_at AS "joinedAt",
         memberships.list_rank AS "listRank", memberships.search_name AS "searchName"
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.forum_id = $1`;

/** The parameters of `filterSql` start at $6. */
function defineMemberPageStatement(filterSql: string): MemberPageStatement {
  return defineStatement(`
    ${SELECT_MEMBERS} AND ${filterSql}
      AND (memberships.list_rank, memberships.search_name, memberships.user_id) > ($3, $4, $5)
    ORDER BY memberships.list_rank, memberships.search_name, memberships.user_id
    LIMIT $2`);
}

async function selectMemberPage(
  context: UserContext,
  viewerMembership: ActiveMembership,
  query: PageQuery,
  statement: MemberPageStatement,
  filterValues: string[] = [],
): Promise<Page<Member>> {
  const page = parsePageRequest(query, ['integer', 'text', 'uuid']);
  const rows = await context.db.runStatement(statement, [
    viewerMembership.forumId,
    page.rowLimit,
    ...(page.afterKey ?? [0, '', KEY_BOUNDS.minUuid]),
    ...filterValues,
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.listRank, row.searchName, row.id],
    (row) => presentMember(context, viewerMembership, row),
  );
}

const selectMembersStatement = defineMemberPageStatement(`
  memberships.status = $6
  AND ${buildContainsWordsSql('memberships.search_name', '$7')}`);

/** Lists the owner, then the teachers, then everyone else, each by name. */
export async function listMembers(
  context: UserContext,
  forumId: string,
  query: MemberListQuery,
): Promise<Page<Member>> {
  const { status = 'active', q: searchText = '' } = query;
  const membership = await loadActiveMembership(context, forumId);
  if (status === 'pending' && !canModerate(membership)) throw new RequestError(403, 'forbidden');
  return selectMemberPage(context, membership, query, selectMembersStatement, [status, searchText]);
}

const selectNewLecturersStatement = defineMemberPageStatement('memberships.is_new_lecturer');

export async function listNewLecturers(
  context: UserContext,
  forumId: string,
  query: PageQuery,
): Promise<Page<Member>> {
  const membership = await loadActiveMembership(context, forumId);
  if (!canAppointTeachers(membership)) throw new RequestError(403, 'forbidden');
  return selectMemberPage(context, membership, query, selectNewLecturersStatement);
}

const selectMemberStatement = defineStatement<MemberRow>(`
  ${SELECT_MEMBERS} AND memberships.user_id = $2 AND memberships.status = 'active'`);

export async function getMember(
  context: UserContext,
  forumId: string,
  userId: string,
): Promise<Member> {
  const membership = await loadActiveMembership(context, forumId);
  const [row] = await context.db.runStatement(selectMemberStatement, [forumId, userId]);
  if (!row) throw new RequestError(404, 'membershipEnded');
  return presentMember(context, membership, row);
}
