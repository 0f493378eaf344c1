import { isGrader, type Participation } from '@quadside/rules/assignments/permissions';
import type { ForumVisibility, MembershipStatus } from '@quadside/rules/forums/types';
import { Transaction } from 'sequelize';
import type { Context, UserContext } from '../context';
import type { AssignmentRecord } from '../db/models/assignments';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { assertActiveMember } from './forums';

/** An assignment in a class where the viewer is an active member. */
export interface AssignmentAccess {
  postId: string;
  maxScore: number;
  participation: Participation;
  hasSeenOthers: boolean;
}

export interface AssignmentAccessRow extends AssignmentAccess {
  visibility: ForumVisibility;
  status: MembershipStatus | null;
}

/** SQL for whether a user wrote the assignment in `posts` and has not been made a student since. */
export function selectIsGradingAuthor(userIdSql: string): string {
  return `(posts.author_id = ${userIdSql}
    AND (SELECT role FROM users WHERE users.id = posts.author_id) = 'lecturer')`;
}

/** SQL for the Participation of one membership. Needs `posts` and `assignments` in scope. */
export function selectParticipation(membershipAlias: string): string {
  return `json_build_object(
    'dueAt', assignments.due_at,
    'closedAt', assignments.closed_at,
    'extension', (
      SELECT json_build_object('dueAt', own_extension.due_at, 'closedAt', own_extension.closed_at)
      FROM extensions AS own_extension
      WHERE own_extension.post_id = posts.id AND own_extension.user_id = ${membershipAlias}.user_id
    ),
    'allowLate', assignments.allow_late,
    'holdScores', assignments.hold_scores,
    'isRemoved', posts.deleted,
    'isAuthor', ${selectIsGradingAuthor(`${membershipAlias}.user_id`)},
    'teaches', ${membershipAlias}.teaches,
    'sealExpiresAt', (
      SELECT own_seal.expires_at FROM answer_seals AS own_seal
      WHERE own_seal.post_id = posts.id AND own_seal.student_id = ${membershipAlias}.user_id
    ),
    'hasAnswered', EXISTS (
      SELECT FROM answers AS own_answer
      WHERE own_answer.post_id = posts.id AND own_answer.student_id = ${membershipAlias}.user_id
    ))`;
}

/** The columns of an AssignmentAccessRow. `$1` is the viewer's id. */
export const ASSIGNMENT_ACCESS_COLUMNS = `
  posts.id AS "postId", assignments.max_score AS "maxScore", forums.visibility, memberships.status,
  ${selectParticipation('memberships')} AS participation,
  answer_readers.user_id IS NOT NULL AS "hasSeenOthers"`;

export const ASSIGNMENT_ACCESS_TABLES = `
  assignments
  JOIN posts ON posts.id = assignments.post_id
  JOIN forums ON forums.id = posts.forum_id
  LEFT JOIN memberships ON memberships.forum_id = forums.id AND memberships.user_id = $1
  LEFT JOIN answer_readers ON answer_readers.post_id = posts.id AND answer_readers.user_id = $1`;

const selectAccessStatement = defineStatement<AssignmentAccessRow>(`
  SELECT ${ASSIGNMENT_ACCESS_COLUMNS} FROM ${ASSIGNMENT_ACCESS_TABLES}
  WHERE assignments.post_id = $2`);

const shareLockStatement = defineStatement('SELECT FROM assignments WHERE post_id = $1 FOR SHARE');

/** Also loads a removed assignment, since its answers remain. */
export async function loadAssignmentAccess(
  { db, viewer }: UserContext,
  postId: string,
): Promise<AssignmentAccess> {
  const [row] = await db.runStatement(selectAccessStatement, [viewer.id, postId]);
  assertActiveMember(row);
  return row;
}

export function assertGrader({ participation }: AssignmentAccess): void {
  if (!isGrader(participation)) throw new RequestError(403, 'gradersOnly');
}

export async function loadAssignmentAsGrader(
  context: UserContext,
  postId: string,
): Promise<AssignmentAccess> {
  const access = await loadAssignmentAccess(context, postId);
  assertGrader(access);
  return access;
}

/**
 * Blocks changes to the assignment until the transaction ends. The lock is shared, so hand-ins
 * and grades do not wait for each other.
 */
export async function lockAssignmentShared({ db }: Context, postId: string): Promise<void> {
  await db.runStatement(shareLockStatement, [postId]);
}

/** Waits for the hand-ins in progress, then returns the assignment if the viewer may change it. */
export async function lockAssignmentAsGrader(
  context: UserContext,
  postId: string,
): Promise<{ assignment: AssignmentRecord; participation: Participation }> {
  const assignment = await context.db.models.Assignment.findByPk(postId, {
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!assignment) throw new RequestError(404, 'notFound');
  const access = await loadAssignmentAsGrader(context, postId);
  if (access.participation.isRemoved) throw new RequestError(409, 'assignmentRemoved');
  return { assignment, participation: access.participation };
}
