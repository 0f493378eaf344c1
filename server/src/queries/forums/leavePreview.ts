import type { DeletionPreview, ForumDeparture, LeavePreview } from '@quadside/rules/forums/types';
import { joinViewerMembership, loadActiveMembership } from '../../access/forums';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentUserSummary, type UserSummaryRow } from '../../presenters/users';

function selectDefaultSuccessor(forumIdSql: string): string {
  return `
    SELECT id, name, avatar_id AS "avatarId" FROM users
    WHERE id = (
      SELECT user_id FROM memberships
      WHERE forum_id = ${forumIdSql} AND status = 'active' AND role = 'member'
      ORDER BY joined_at, user_id LIMIT 1
    )`;
}

const selectSuccessorStatement = defineStatement<UserSummaryRow>(selectDefaultSuccessor('$1'));

/** Returns the earliest-joined active member other than the owner. */
export async function findDefaultSuccessor(
  { db }: Context,
  forumId: string,
): Promise<UserSummaryRow | undefined> {
  const [successor] = await db.runStatement(selectSuccessorStatement, [forumId]);
  return successor;
}

type DepartureRow = Omit<ForumDeparture, 'successor'> & { successor: UserSummaryRow | null };

const IS_LAST_MEMBER_SQL = `viewer_membership.role = 'owner' AND successor.id IS NULL`;

const SELECT_DEPARTURES_SQL = `
  SELECT forums.id, forums.type, forums.name, to_json(successor) AS successor,
         ${IS_LAST_MEMBER_SQL} AS "isLastMember",
         viewer_membership.teaches AND (
           SELECT count(*) = 1 FROM memberships WHERE forum_id = forums.id AND teaches
         ) AS "isLastTeacher",
         (SELECT count(*)::integer FROM posts JOIN answers ON answers.post_id = posts.id
          WHERE ${IS_LAST_MEMBER_SQL} AND posts.forum_id = forums.id AND posts.kind = 'assignment'
         ) AS "deletedAnswerCount"
  FROM forums
  ${joinViewerMembership('forums.id', '$1')}
  LEFT JOIN LATERAL (${selectDefaultSuccessor('forums.id')}) AS successor
    ON viewer_membership.role = 'owner'`;

const selectDepartureStatement = defineStatement<DepartureRow>(
  `${SELECT_DEPARTURES_SQL} WHERE forums.id = $2`,
);

const selectManagedDeparturesStatement = defineStatement<DepartureRow>(`
  ${SELECT_DEPARTURES_SQL}
  WHERE viewer_membership.role = 'owner' OR viewer_membership.teaches
  ORDER BY forums.search_text, forums.id`);

function presentLeavePreview(context: Context, row: DepartureRow): LeavePreview {
  return {
    successor: row.successor && presentUserSummary(context, row.successor),
    isLastMember: row.isLastMember,
    isLastTeacher: row.isLastTeacher,
    deletedAnswerCount: row.deletedAnswerCount,
  };
}

export async function getLeavePreview(
  context: UserContext,
  forumId: string,
): Promise<LeavePreview> {
  const { db, viewer } = context;
  await loadActiveMembership(context, forumId);
  const [row] = await db.runStatement(selectDepartureStatement, [viewer.id, forumId]);
  if (!row) throw new RequestError(404, 'notFound');
  return presentLeavePreview(context, row);
}

export async function getDeletionPreview(
  context: Context,
  userId: string,
): Promise<DeletionPreview> {
  const rows = await context.db.runStatement(selectManagedDeparturesStatement, [userId]);
  const forums = rows
    .filter((row) => row.successor || row.isLastMember || row.isLastTeacher)
    .map((row) => ({ ...row, ...presentLeavePreview(context, row) }));
  return { forums };
}
