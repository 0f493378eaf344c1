import { getStudentDeadline, isGrader } from '@quadside/rules/assignments/permissions';
import type { NewExtensionRequest } from '@quadside/rules/extensions/schemas';
import {
  loadAssignmentAccess,
  lockAssignmentAsGrader,
  lockAssignmentShared,
} from '../../access/assignments';
import type { UserContext } from '../../context';
import { RequestError } from '../../errors';
import { getStudentExtensionRow } from '../../queries/extensions/extensions';
import {
  publishDecision,
  publishExtensionsChange,
  recordExtensionRequest,
} from './extensionEvents';
import { assertLaterDueTime } from './extensions';

/** Replaces the viewer's earlier request. A repeated `clientId` stores nothing. */
export function requestExtension(
  context: UserContext,
  postId: string,
  { reason, clientId, ...input }: NewExtensionRequest,
): Promise<void> {
  const { db, viewer, now } = context;
  const key = { postId, userId: viewer.id };
  const dueAt = new Date(input.dueAt);
  return db.runTransaction(async () => {
    await lockAssignmentShared(context, postId);
    const { participation } = await loadAssignmentAccess(context, postId);
    if (isGrader(participation)) throw new RequestError(403, 'gradersDoNotHandIn');
    if (participation.isRemoved) throw new RequestError(409, 'assignmentRemoved');
    const earlierRequest = await db.models.ExtensionRequest.findOne({ where: key });
    if (earlierRequest && earlierRequest.clientId === clientId) return;
    assertLaterDueTime(
      context,
      dueAt,
      getStudentDeadline(participation),
      'requestNotAfterDeadline',
    );

    await db.models.ExtensionRequest.upsert({
      ...key,
      clientId: clientId ?? null,
      dueAt,
      reason,
      status: 'pending',
      requestedAt: now,
    });
    await publishExtensionsChange(context, postId);
    context.events.emitToUsers([viewer.id], 'assignment:extensions', { postId });
    if (earlierRequest?.status !== 'pending') await recordExtensionRequest(context, postId);
  });
}

/** Does nothing if the request is already declined. An earlier extension stays. */
export function declineExtensionRequest(
  context: UserContext,
  postId: string,
  userId: string,
): Promise<void> {
  const { db } = context;
  return db.runTransaction(async () => {
    await lockAssignmentAsGrader(context, postId);
    const student = await getStudentExtensionRow(context, postId, userId);
    const { request } = student;
    if (!request) throw new RequestError(404, 'notFound');
    if (request.status === 'granted') throw new RequestError(409, 'extensionRequestNotPending');
    if (request.status === 'declined') return;
    await db.models.ExtensionRequest.update({ status: 'declined' }, { where: { postId, userId } });
    await publishDecision(context, postId, [student], 'declined');
  });
}
