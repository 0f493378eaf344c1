import type { GradebookQuery } from '@quadside/rules/gradebook/schemas';
import type { GradebookAssignment, GradebookPage } from '@quadside/rules/gradebook/types';
import { authorizeGradebookRead } from '../../access/gradebook';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import {
  presentAssignmentTitle,
  presentGradebookRow,
  type ClassScores,
  type StudentScoresRow,
} from '../../presenters/gradebook';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { joinRosterEntry } from '../roster/joinRosterEntry';
import { buildContainsWordsSql } from '../wordFilterSql';

const FIRST_SORT_KEY = ['', KEY_BOUNDS.minUuid];

const selectAssignmentsStatement = defineStatement<GradebookAssignment>(`
  SELECT posts.id AS "postId", assignments.title, assignments.max_score AS "maxScore",
         assignments.hold_scores AS "holdScores", posts.deleted AS "isRemoved"
  FROM posts JOIN assignments ON assignments.post_id = posts.id
  WHERE posts.forum_id = $1 AND posts.kind = 'assignment'
    AND (NOT posts.deleted OR (SELECT true FROM answers WHERE answers.post_id = posts.id LIMIT 1))
  ORDER BY posts.sequence`);

// $2 holds the ids of all columns, and $3 those that count towards the total.
const selectStudentsStatement = defineStatement<StudentScoresRow & { searchName: string }>(`
  SELECT users.id, users.name, users.avatar_id AS "avatarId", users.email,
         roster_entries.student_id AS "studentId", users.status = 'active' AS "isMember",
         users.search_name AS "searchName", scores.cells, scores.total AS "totalScore"
  FROM (
    SELECT users.id, users.name, users.avatar_id, users.email,
           memberships.status, memberships.search_name
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.forum_id = $1 AND users.deletion_requested_at IS NULL
      AND (memberships.status = 'active' AND NOT memberships.teaches OR (
        SELECT true FROM answers
        WHERE answers.student_id = memberships.user_id AND answers.post_id = ANY ($2) LIMIT 1))
      AND ${buildContainsWordsSql('memberships.search_name', '$4')}
      AND (memberships.search_name, memberships.user_id) > ($5, $6)
    ORDER BY memberships.search_name, memberships.user_id LIMIT $7
  ) AS users
  ${joinRosterEntry('$1', 'users.email')}
  CROSS JOIN LATERAL (
    SELECT coalesce(json_agg(json_build_object(
             'postId', answers.post_id, 'answerId', answers.id,
             'score', answers.current_score, 'late', answers.is_late)), '[]') AS cells,
           (sum(answers.current_score) FILTER (WHERE answers.post_id = ANY ($3)))::integer AS total
    FROM answers
    WHERE answers.student_id = users.id AND answers.post_id = ANY ($2)
  ) AS scores
  ORDER BY users.search_name, users.id`);

async function listAssignments(
  context: UserContext,
  forumId: string,
): Promise<GradebookAssignment[]> {
  await authorizeGradebookRead(context, forumId);
  const rows = await context.db.runStatement(selectAssignmentsStatement, [forumId]);
  return rows.map((row) => ({ ...row, title: presentAssignmentTitle(context, row.title) }));
}

function getColumnParameters(assignments: GradebookAssignment[]): string[][] {
  return [
    assignments.map(({ postId }) => postId),
    assignments.filter(({ isRemoved }) => !isRemoved).map(({ postId }) => postId),
  ];
}

export async function getGradebookPage(
  context: UserContext,
  forumId: string,
  query: GradebookQuery,
): Promise<GradebookPage> {
  const assignments = await listAssignments(context, forumId);
  const pageRequest = parsePageRequest(query, ['text', 'uuid']);
  const rows = await context.db.runStatement(selectStudentsStatement, [
    forumId,
    ...getColumnParameters(assignments),
    query.q ?? '',
    ...(pageRequest.afterKey ?? FIRST_SORT_KEY),
    pageRequest.rowLimit,
  ]);
  const page = buildPage(
    rows,
    pageRequest,
    (row) => [row.searchName, row.id],
    (row) => presentGradebookRow(context, row),
  );
  return { assignments, ...page };
}

/** Returns the whole gradebook, held scores included. Throws unless the viewer teaches the class. */
export async function getClassScores(context: UserContext, forumId: string): Promise<ClassScores> {
  const assignments = await listAssignments(context, forumId);
  const rows = await context.db.runStatement(selectStudentsStatement, [
    forumId,
    ...getColumnParameters(assignments),
    '',
    ...FIRST_SORT_KEY,
    KEY_BOUNDS.maxInteger,
  ]);
  return { assignments, rows: rows.map((row) => presentGradebookRow(context, row)) };
}
