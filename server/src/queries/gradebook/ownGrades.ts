import type { OwnGrades } from '@quadside/rules/gradebook/types';
import { joinViewerMembership, loadActiveMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentAssignment, type AssignmentRow } from '../../presenters/assignments';
import { assignmentKindQuery } from '../assignments/assignmentKindQuery';

const selectAssignmentsStatement = defineStatement<{ postId: string; details: AssignmentRow }>(`
  SELECT posts.id AS "postId", (${assignmentKindQuery.sql}) AS details
  FROM posts ${joinViewerMembership('posts.forum_id', '$1')}
  WHERE posts.forum_id = $2 AND posts.kind = 'assignment'
  ORDER BY posts.sequence DESC`);

/** Presents each assignment as the feed does, so a held score stays hidden here too. */
export async function getOwnGrades(context: UserContext, forumId: string): Promise<OwnGrades> {
  await loadActiveMembership(context, forumId);
  const rows = await context.db.runStatement(selectAssignmentsStatement, [
    context.viewer.id,
    forumId,
  ]);
  const grades = rows.flatMap(({ postId, details }) => {
    const assignment = presentAssignment(context, details);
    if (!assignment || assignment.isGrader) return [];
    return [{ postId, isRemoved: details.participation.isRemoved, assignment }];
  });
  return { grades };
}
