import { hasDeadlinePassed } from '@quadside/rules/assignments/permissions';
import type { AssignmentChanges, NewAssignment } from '@quadside/rules/assignments/schemas';
import { Op } from 'sequelize';
import { lockAssignmentAsGrader } from '../../access/assignments';
import type { Context, UserContext } from '../../context';
import { InvalidInputError } from '../../errors';
import { getHighestScore } from '../../queries/assignments/answerStatistics';
import { endExtensions } from '../extensions/extensions';
import { publishPostChange } from '../posts/postEvents';
import type { PostKindActions } from '../posts/postKindActions';
import { recordActivity } from '../activity/recordActivity';
import { clearLateMarks } from './lateMarks';
import { guardReopening } from './reopening';

function assertDueInFuture({ now }: Context, dueAt: Date): void {
  if (dueAt <= now) throw new InvalidInputError({ 'assignment.dueAt': { code: 'dueTimeInPast' } });
}

async function assertNoHigherScore(
  context: Context,
  postId: string,
  maxScore: number,
): Promise<void> {
  const score = await getHighestScore(context, postId);
  if (score <= maxScore) return;
  throw new InvalidInputError({
    'assignment.maxScore': { code: 'maxScoreBelowGivenScore', values: { score } },
  });
}

async function insertAssignment(
  context: Context,
  postId: string,
  { title, maxScore, allowLate = false, holdScores = false, ...input }: NewAssignment,
): Promise<void> {
  const dueAt = new Date(input.dueAt);
  assertDueInFuture(context, dueAt);
  await context.db.models.Assignment.create({
    postId,
    title,
    dueAt,
    maxScore,
    allowLate,
    holdScores,
  });
}

/** Returns the students whose extension outlasts both deadlines, so that their own does not move. */
async function listUnaffectedStudentIds(
  { db }: Context,
  postId: string,
  oldDeadline: Date,
  newDeadline: Date,
): Promise<string[]> {
  const laterDeadline = oldDeadline > newDeadline ? oldDeadline : newDeadline;
  const extensions = await db.models.Extension.findAll({
    where: { postId, closedAt: null, dueAt: { [Op.gte]: laterDeadline } },
  });
  return extensions.map(({ userId }) => userId);
}

/** A new due time also undoes "End now". */
async function updateAssignment(
  context: UserContext,
  { id: postId, forumId }: { id: string; forumId: string },
  { confirmReopening, dueAt: dueAtText, ...changes }: AssignmentChanges,
): Promise<void> {
  const { assignment } = await lockAssignmentAsGrader(context, postId);
  assignment.set(changes);
  if (assignment.changed('maxScore')) {
    await assertNoHigherScore(context, postId, assignment.maxScore);
  }

  const dueAt = new Date(dueAtText ?? assignment.dueAt);
  if (dueAt.getTime() !== assignment.dueAt.getTime()) {
    assertDueInFuture(context, dueAt);
    const oldDeadline = assignment.closedAt ?? assignment.dueAt;
    const excludedIds = await listUnaffectedStudentIds(context, postId, oldDeadline, dueAt);
    assignment.set({ dueAt, closedAt: null });
    await clearLateMarks(context, postId, null);
    await recordActivity(context, { kind: 'dueTimeMoved', forumId, postId, excludedIds });
  }

  await guardReopening(context, { postId, confirmReopening }, () => assignment.save());
}

/** Ends the assignment and every extension of it. What has already ended keeps its time. */
export function endAssignment(context: UserContext, postId: string): Promise<void> {
  return context.db.runTransaction(async () => {
    const { assignment, participation } = await lockAssignmentAsGrader(context, postId);
    // Read under the lock: a hand-in that arrived after context.now may have been accepted first.
    const closedAt = context.clock.getCurrentTime();
    await endExtensions(context, postId, closedAt);
    if (hasDeadlinePassed({ ...participation, extension: null }, closedAt)) return;
    await assignment.update({ closedAt });
    await publishPostChange(context, postId);
  });
}

export const assignmentKindActions: PostKindActions = {
  async insert(context, { post }, { assignment }) {
    if (assignment) await insertAssignment(context, post.id, assignment);
  },
  async update(context, { post }, { assignment }) {
    if (assignment) await updateAssignment(context, post, assignment);
  },
  // The row stays, because the answers and their scores outlive the post.
  async remove({ db }, { post }) {
    await db.models.Assignment.update({ title: '' }, { where: { postId: post.id } });
  },
  canManage: ({ membership }) => membership.teaches,
};
