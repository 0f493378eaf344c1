import type { AssignmentEvents } from '@quadside/rules/realtime/assignments';
import { joinViewerMembership } from '../../access/forums';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';

type GradeEvent = AssignmentEvents['answer:graded'];

const selectGradersStatement = defineStatement<{ userId: string }>(`
  SELECT user_id AS "userId" FROM posts JOIN memberships USING (forum_id)
  WHERE posts.id = $1 AND memberships.teaches
  UNION
  SELECT author_id FROM posts ${joinViewerMembership('posts.forum_id', 'posts.author_id')}
  WHERE posts.id = $1`);

const selectAssignmentStatement = defineStatement<Omit<GradeEvent, 'answer'>>(`
  SELECT posts.forum_id AS "forumId", posts.id AS "postId", assignments.title,
         assignments.max_score AS "maxScore"
  FROM assignments JOIN posts ON posts.id = assignments.post_id
  ${joinViewerMembership('posts.forum_id', '$1')}
  WHERE posts.id = $2`);

/** Coalesced, because a whole class may hand in during the last minute. */
export function publishAnswersChange({ db, events }: Context, postId: string): void {
  events.coalesce(`answers:${postId}`, async () => {
    const graders = await db.runStatement(selectGradersStatement, [postId]);
    const graderIds = graders.map(({ userId }) => userId);
    events.emitToUsers(graderIds, 'assignment:answers', { postId });
  });
}

/** Tells the student, unless they have left the class since handing in. */
export async function publishGrade(
  { db, events }: Context,
  { postId, studentId }: { postId: string; studentId: string },
  answer: GradeEvent['answer'],
): Promise<void> {
  const [assignment] = await db.runStatement(selectAssignmentStatement, [studentId, postId]);
  if (assignment) events.emitToUsers([studentId], 'answer:graded', { ...assignment, answer });
}
