import type { ActivityKind } from '@quadside/rules/activity/types';
import type { ExtensionDecision } from '@quadside/rules/extensions/types';
import type { Context, UserContext } from '../../context';
import { recordActivity } from '../activity/recordActivity';
import { listGraderIds } from '../assignments/answerEvents';

const DECISION_KINDS: Record<ExtensionDecision, ActivityKind> = {
  granted: 'extensionGranted',
  declined: 'extensionDeclined',
  ended: 'extensionEnded',
};

async function getForumId({ db }: Context, postId: string): Promise<string> {
  const post = await db.models.Post.findByPk(postId, {
    attributes: ['forumId'],
    rejectOnEmpty: true,
  });
  return post.forumId;
}

export async function publishExtensionsChange(context: Context, postId: string): Promise<void> {
  const graderIds = await listGraderIds(context, postId);
  context.events.emitToUsers(graderIds, 'assignment:extensions', { postId });
}

export async function recordExtensionRequest(context: UserContext, postId: string): Promise<void> {
  await recordActivity(context, {
    kind: 'extensionRequest',
    forumId: await getForumId(context, postId),
    postId,
    actorId: context.viewer.id,
    recipientIds: await listGraderIds(context, postId),
  });
}

export async function publishDecision(
  context: Context,
  postId: string,
  students: { id: string }[],
  decision: ExtensionDecision,
): Promise<void> {
  const recipientIds = students.map(({ id }) => id);
  const forumId = await getForumId(context, postId);
  context.events.emitToUsers(recipientIds, 'extension:decided', { postId, decision });
  await recordActivity(context, { kind: DECISION_KINDS[decision], forumId, postId, recipientIds });
  await publishExtensionsChange(context, postId);
}
