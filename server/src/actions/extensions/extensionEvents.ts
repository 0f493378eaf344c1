import type { ExtensionDecision } from '@quadside/rules/extensions/types';
import type { ExtensionEvents } from '@quadside/rules/realtime/extensions';
import type { Context } from '../../context';
import type { AssignmentRecord } from '../../db/models/assignments';
import { presentDecisionMail, type StudentExtensionRow } from '../../presenters/extensions';
import { listGraderIds } from '../assignments/answerEvents';
import { enqueueMail } from '../mail/mailQueue';

export async function publishExtensionsChange(
  context: Context,
  payload: ExtensionEvents['assignment:extensions'],
): Promise<void> {
  const graderIds = await listGraderIds(context, payload.postId);
  context.events.emitToUsers(graderIds, 'assignment:extensions', payload);
}

/** Also mails `students`, since a closed app receives no event. */
export async function publishDecision(
  context: Context,
  { postId, title }: AssignmentRecord,
  students: StudentExtensionRow[],
  decision: ExtensionDecision,
): Promise<void> {
  const payload = { postId, title, decision };
  const mail = presentDecisionMail(context, payload);
  for (const { id, email } of students) {
    context.events.emitToUsers([id], 'extension:decided', payload);
    await enqueueMail(context, { to: email, ...mail });
  }
  await publishExtensionsChange(context, { postId, title });
}
