import { canSeeAnswerDetails, getAnswersRefusal } from '@quadside/rules/assignments/permissions';
import type { AnswersRefusal } from '@quadside/rules/assignments/types';
import type { UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import {
  ASSIGNMENT_ACCESS_COLUMNS,
  ASSIGNMENT_ACCESS_TABLES,
  assertGrader,
  loadAssignmentAccess,
  lockAssignmentShared,
  type AssignmentAccess,
  type AssignmentAccessRow,
} from './assignments';
import { assertActiveMember } from './forums';

export interface AnswerAccess extends AssignmentAccess {
  answerId: string;
  studentId: string;
}

type AnswerAccessRow = AnswerAccess & AssignmentAccessRow;

const ANSWER_ACCESS_COLUMNS = `
  ${ASSIGNMENT_ACCESS_COLUMNS}, answers.id AS "answerId", answers.student_id AS "studentId"`;

const ANSWER_ACCESS_TABLES = `
  ${ASSIGNMENT_ACCESS_TABLES} JOIN answers ON answers.post_id = assignments.post_id`;

const selectAnswerAccessStatement = defineStatement<AnswerAccessRow>(`
  SELECT ${ANSWER_ACCESS_COLUMNS} FROM ${ANSWER_ACCESS_TABLES} WHERE answers.id = $2`);

const selectVersionAccessStatement = defineStatement<AnswerAccessRow & { isLatest: boolean }>(`
  SELECT ${ANSWER_ACCESS_COLUMNS},
         answer_versions.version_number = answers.latest_version_number AS "isLatest"
  FROM ${ANSWER_ACCESS_TABLES} JOIN answer_versions ON answer_versions.answer_id = answers.id
  WHERE answer_versions.id = $2`);

function hasFullAccess({ viewer }: UserContext, access: AnswerAccess): boolean {
  return canSeeAnswerDetails(access.participation, access.studentId === viewer.id);
}

/** Returns the refusal, or null once the viewer is recorded as a reader of classmates' answers. */
async function registerClassmateRead(
  context: UserContext,
  { postId, participation, hasSeenOthers }: AssignmentAccess,
): Promise<AnswersRefusal | null> {
  const { db, viewer, now } = context;
  const refusal = getAnswersRefusal(participation, now);
  // A teacher may later be demoted and hand in. Only the assignment's author never can.
  if (refusal || hasSeenOthers || participation.isAuthor) return refusal;

  // Checked again under the lock, so that a concurrent reopening refuses or names this reader.
  return db.runTransaction(async () => {
    await lockAssignmentShared(context, postId);
    const lockedAccess = await loadAssignmentAccess(context, postId);
    const lockedRefusal = getAnswersRefusal(lockedAccess.participation, now);
    if (lockedRefusal) return lockedRefusal;
    await db.models.AnswerReader.bulkCreate([{ postId, userId: viewer.id, firstReadAt: now }], {
      ignoreDuplicates: true,
    });
    return null;
  });
}

/** Call before sending the viewer any part of another member's answer. */
export async function authorizeClassmateRead(
  context: UserContext,
  access: AssignmentAccess,
): Promise<void> {
  const refusal = await registerClassmateRead(context, access);
  if (refusal) throw new RequestError(403, refusal);
}

async function authorizeAnswerRead(context: UserContext, access: AnswerAccess): Promise<void> {
  if (access.studentId !== context.viewer.id) await authorizeClassmateRead(context, access);
}

/** Requires only active membership; the caller checks what the viewer may do with the answer. */
async function loadAnswerAccess(
  { db, viewer }: UserContext,
  answerId: string,
): Promise<AnswerAccess> {
  const [row] = await db.runStatement(selectAnswerAccessStatement, [viewer.id, answerId]);
  assertActiveMember(row);
  return row;
}

/** Throws unless the viewer may read the answer's latest version. */
export async function loadReadableAnswer(
  context: UserContext,
  answerId: string,
): Promise<AnswerAccess> {
  const access = await loadAnswerAccess(context, answerId);
  await authorizeAnswerRead(context, access);
  return access;
}

/** Throws unless the viewer may read the answer's earlier versions. */
export async function loadAnswerWithHistory(
  context: UserContext,
  answerId: string,
): Promise<AnswerAccess> {
  const access = await loadAnswerAccess(context, answerId);
  if (!hasFullAccess(context, access)) throw new RequestError(403, 'forbidden');
  await authorizeAnswerRead(context, access);
  return access;
}

/** Throws unless the viewer may grade the answer. */
export async function loadAnswerAsGrader(
  context: UserContext,
  answerId: string,
): Promise<AnswerAccess> {
  const access = await loadAnswerAccess(context, answerId);
  assertGrader(access);
  await authorizeAnswerRead(context, access);
  return access;
}

export async function canReadAnswerVersion(
  context: UserContext,
  versionId: string,
): Promise<boolean> {
  const { db, viewer } = context;
  const [row] = await db.runStatement(selectVersionAccessStatement, [viewer.id, versionId]);
  if (row?.status !== 'active') return false;
  if (row.studentId === viewer.id) return true;
  const isVisibleVersion = row.isLatest || hasFullAccess(context, row);
  return isVisibleVersion && (await registerClassmateRead(context, row)) === null;
}
