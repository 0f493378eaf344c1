import type { DeletionPreview, ForumDeparture, LeavePreview } from '@quadside/rules/forums/types';
import { loadActiveMembership } from '../../access/forums';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentUserSummary, type UserSummaryRow } from '../../presenters/users';

const selectSuccessorStatement = defineStatement<UserSummaryRow>(`
  SELECT id, name, avatar_id AS "avatarId" FROM users
  WHERE id = (
    SELECT user_id FROM memberships
    WHERE forum_id = $1 AND status = 'active' AND role = 'member'
    ORDER BY joined_at, user_id LIMIT 1
  )`);

/** Returns the earliest-joined active member other than the owner. */
export async function findDefaultSuccessor(
  { db }: Context,
  forumId: string,
): Promise<UserSummaryRow | undefined> {
  const [successor] = await db.runStatement(selectSuccessorStatement, [forumId]);
  return successor;
}

const countAnswersStatement = defineStatement<{ answerCount: number }>(`
  SELECT count(*)::integer AS "answerCount"
  FROM posts JOIN answers ON answers.post_id = posts.id
  WHERE posts.forum_id = $1 AND posts.kind = 'assignment'`);

async function countForumAnswers({ db }: Context, forumId: string): Promise<number> {
  const [row] = await db.runStatement(countAnswersStatement, [forumId]);
  return row?.answerCount ?? 0;
}

export async function getLeavePreview(
  context: UserContext,
  forumId: string,
): Promise<LeavePreview> {
  const { role, teaches } = await loadActiveMembership(context, forumId);
  const isOwner = role === 'owner';
  const successor = isOwner ? await findDefaultSuccessor(context, forumId) : undefined;
  const isLastMember = isOwner && !successor;
  const teacherCount = await context.db.models.Membership.count({
    where: { forumId, teaches: true },
  });
  return {
    successor: successor ? presentUserSummary(context, successor) : null,
    isLastMember,
    isLastTeacher: teaches && teacherCount === 1,
    deletedAnswerCount: isLastMember ? await countForumAnswers(context, forumId) : 0,
  };
}

const selectManagedForumsStatement = defineStatement<Omit<ForumDeparture, keyof LeavePreview>>(`
  SELECT forums.id, forums.type, forums.name
  FROM memberships JOIN forums ON forums.id = memberships.forum_id
  WHERE memberships.user_id = $1 AND (memberships.role = 'owner' OR memberships.teaches)
  ORDER BY forums.search_text, forums.id`);

export async function getDeletionPreview(context: UserContext): Promise<DeletionPreview> {
  const { db, viewer } = context;
  const forums: ForumDeparture[] = [];
  for (const forum of await db.runStatement(selectManagedForumsStatement, [viewer.id])) {
    const preview = await getLeavePreview(context, forum.id);
    if (preview.successor || preview.isLastMember || preview.isLastTeacher) {
      forums.push({ ...forum, ...preview });
    }
  }
  return { forums };
}
