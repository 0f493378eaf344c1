import { canModerate } from '@quadside/rules/forums/permissions';
import type { BulkApprovalResult } from '@quadside/rules/roster/types';
import { lockForumAsMember } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { activatePendingMemberships } from './membershipTransitions';

const selectStudentRequestsStatement = defineStatement<{ id: string }>(`
  SELECT users.id FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.forum_id = $1 AND memberships.status = 'pending'
    AND users.role = 'student' AND NOT memberships.needs_approval`);

/** Leaves pending the requests of lecturers, and of people who were removed earlier. */
export function approveStudentRequests(
  context: UserContext,
  forumId: string,
): Promise<BulkApprovalResult> {
  return context.db.runTransaction(async () => {
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canModerate(membership)) throw new RequestError(403, 'forbidden');
    const students = await context.db.runStatement(selectStudentRequestsStatement, [forumId]);
    const studentIds = students.map(({ id }) => id);
    await activatePendingMemberships(context, forum, studentIds);
    return { approvedCount: studentIds.length, remainingCount: forum.requestCount };
  });
}
