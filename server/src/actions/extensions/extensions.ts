import { getStudentDeadline } from '@quadside/rules/assignments/permissions';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { ExtensionGrant } from '@quadside/rules/extensions/schemas';
import { Op } from 'sequelize';
import { lockAssignmentAsGrader } from '../../access/assignments';
import type { Context, UserContext } from '../../context';
import { InvalidInputError } from '../../errors';
import { hasActiveExtension } from '../../presenters/extensions';
import {
  getStudentExtensionRow,
  listStudentExtensionRows,
} from '../../queries/extensions/extensions';
import { clearLateMarks } from '../assignments/lateMarks';
import { guardReopening } from '../assignments/reopening';
import { publishDecision } from './extensionEvents';

/** Refuses a `dueAt` in the past, and with `code` one that is not after `deadline`. */
export function assertLaterDueTime(
  { now }: Context,
  dueAt: Date,
  deadline: Date,
  code: ErrorCode,
): void {
  if (dueAt <= now) throw new InvalidInputError({ dueAt: { code: 'dueTimeInPast' } });
  if (dueAt <= deadline) throw new InvalidInputError({ dueAt: { code } });
}

/** Gives or replaces the student's extension, which also answers their pending request. */
export function grantExtension(
  context: UserContext,
  postId: string,
  userId: string,
  { confirmReopening, ...input }: ExtensionGrant,
): Promise<void> {
  const { Extension, ExtensionRequest } = context.db.models;
  const dueAt = new Date(input.dueAt);
  return context.db.runTransaction(async () => {
    const { participation } = await lockAssignmentAsGrader(context, postId);
    const student = await getStudentExtensionRow(context, postId, userId);
    const classDeadline = getStudentDeadline({ ...participation, extension: null });
    assertLaterDueTime(context, dueAt, classDeadline, 'extensionNotAfterDeadline');

    const extension = { postId, userId, dueAt, closedAt: null };
    const isUnchanged = (await Extension.count({ where: extension })) > 0;
    if (isUnchanged && student.request?.status !== 'pending') return;
    await guardReopening(context, { postId, confirmReopening }, () => Extension.upsert(extension));
    await clearLateMarks(context, postId, userId);
    await ExtensionRequest.update({ status: 'granted' }, { where: { postId, userId } });
    await publishDecision(context, postId, [student], 'granted');
  });
}

/** An answer that was handed in before or during the extension stays on time. */
export function withdrawExtension(
  context: UserContext,
  postId: string,
  userId: string,
): Promise<void> {
  const { db, now } = context;
  return db.runTransaction(async () => {
    await lockAssignmentAsGrader(context, postId);
    const student = await getStudentExtensionRow(context, postId, userId);
    await db.models.Extension.destroy({ where: { postId, userId } });
    if (hasActiveExtension(student, now))
      await publishDecision(context, postId, [student], 'ended');
  });
}

/** Call while holding the assignment's lock. */
export async function endExtensions(
  context: Context,
  postId: string,
  closedAt: Date,
): Promise<void> {
  const rows = await listStudentExtensionRows(context, postId);
  const students = rows.filter((row) => hasActiveExtension(row, closedAt));
  // Includes the extensions of former members, and those that a later class due time superseded.
  await context.db.models.Extension.update(
    { closedAt },
    { where: { postId, closedAt: null, dueAt: { [Op.gt]: closedAt } } },
  );
  if (students.length > 0) await publishDecision(context, postId, students, 'ended');
}
