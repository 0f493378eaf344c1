import type { GradeInput } from '@quadside/rules/assignments/schemas';
import type { AssignmentEvents } from '@quadside/rules/realtime/assignments';
import { selectIsGradingAuthor } from '../../access/assignments';
import { joinViewerMembership } from '../../access/forums';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { JOIN_CURRENT_GRADE, JOIN_LATEST_VERSION } from '../../queries/assignments/answerJoins';
import { recordActivity } from '../activity/recordActivity';

type GradeEvent = AssignmentEvents['answer:graded'];

const selectGradersStatement = defineStatement<{ userId: string }>(`
  SELECT user_id AS "userId" FROM posts JOIN memberships USING (forum_id)
  WHERE posts.id = $1 AND memberships.teaches
  UNION
  SELECT author_id FROM posts ${joinViewerMembership('posts.forum_id', 'posts.author_id')}
  WHERE posts.id = $1 AND ${selectIsGradingAuthor('viewer_membership.user_id')}`);

const GRADE_EVENT_COLUMNS = `
  posts.forum_id AS "forumId", posts.id AS "postId", assignments.title,
  assignments.max_score AS "maxScore"`;

const selectAssignmentStatement = defineStatement<Omit<GradeEvent, 'answer'>>(`
  SELECT ${GRADE_EVENT_COLUMNS}
  FROM assignments JOIN posts ON posts.id = assignments.post_id
  ${joinViewerMembership('posts.forum_id', '$1')}
  WHERE posts.id = $2`);

const selectGradesStatement = defineStatement<GradeEvent & { studentId: string }>(`
  SELECT ${GRADE_EVENT_COLUMNS}, answers.student_id AS "studentId",
         json_build_object('id', answers.id, 'score', grade.score) AS answer
  FROM assignments JOIN posts ON posts.id = assignments.post_id
  JOIN answers ON answers.post_id = posts.id ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
  ${joinViewerMembership('posts.forum_id', 'answers.student_id')}
  WHERE posts.id = $1 AND (grade.score IS NOT NULL OR grade.feedback IS NOT NULL)`);

export async function listGraderIds({ db }: Context, postId: string): Promise<string[]> {
  const graders = await db.runStatement(selectGradersStatement, [postId]);
  return graders.map(({ userId }) => userId);
}

/** Coalesced, because a whole class may hand in during the last minute. */
export function publishAnswersChange(context: Context, postId: string): void {
  const { events } = context;
  events.coalesce(`answers:${postId}`, async () => {
    events.emitToUsers(await listGraderIds(context, postId), 'assignment:answers', { postId });
  });
}

export function publishAnswerRevision(
  context: Context,
  payload: AssignmentEvents['answer:updated'],
): void {
  const { events } = context;
  events.coalesce(`answer:${payload.answerId}`, async () => {
    events.emitToUsers(await listGraderIds(context, payload.postId), 'answer:updated', payload);
  });
}

/** Tells the student, unless they have left the class since handing in. */
export async function publishGrade(
  context: Context,
  { postId, studentId }: { postId: string; studentId: string },
  { feedback, ...answer }: GradeEvent['answer'] & Pick<GradeInput, 'feedback'>,
): Promise<void> {
  const { db, events } = context;
  const [assignment] = await db.runStatement(selectAssignmentStatement, [studentId, postId]);
  if (!assignment) return;
  events.emitToUsers([studentId], 'answer:graded', { ...assignment, answer });
  if (answer.score === null && !feedback) return;
  const { forumId } = assignment;
  await recordActivity(context, { kind: 'grade', forumId, postId, recipientIds: [studentId] });
}

/** Tells each active student who has a score or feedback. */
export async function publishReleasedGrades(context: Context, postId: string): Promise<void> {
  const { db, events } = context;
  const grades = await db.runStatement(selectGradesStatement, [postId]);
  for (const { studentId, ...grade } of grades) {
    events.emitToUsers([studentId], 'answer:graded', grade);
  }
  const forumId = grades[0]?.forumId;
  const recipientIds = grades.map(({ studentId }) => studentId);
  if (forumId) await recordActivity(context, { kind: 'grade', forumId, postId, recipientIds });
}
