import type { HandInRefusal } from '@quadside/rules/assignments/types';
import type { UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { loadAssignmentAccess, lockAssignmentShared, type AssignmentAccess } from './assignments';

const lockMembershipStatement = defineStatement(`
  SELECT FROM memberships JOIN posts ON posts.forum_id = memberships.forum_id
  WHERE posts.id = $1 AND memberships.user_id = $2
  FOR NO KEY UPDATE OF memberships`);

/** Serialises the viewer's seals and hand-ins, including the first, which has no row to lock. */
export async function lockAssignmentForHandIn(
  context: UserContext,
  postId: string,
): Promise<AssignmentAccess> {
  await context.db.runStatement(lockMembershipStatement, [postId, context.viewer.id]);
  await lockAssignmentShared(context, postId);
  return loadAssignmentAccess(context, postId);
}

export function assertNoHandInRefusal(refusal: HandInRefusal | null): void {
  if (refusal) throw new RequestError(refusal === 'gradersDoNotHandIn' ? 403 : 409, refusal);
}
