import type { UserRole } from '@quadside/rules/accounts/types';
import { canBecomeTeacher } from '@quadside/rules/forums/permissions';
import type { DeletionPreview } from '@quadside/rules/forums/types';
import { lockUserAsOperator } from '../../access/admin';
import type { Context } from '../../context';
import type { ForumRecord } from '../../db/models/forums';
import { defineStatement } from '../../db/statements';
import { getDeletionPreview } from '../../queries/forums/leavePreview';
import { closeAccount } from '../accounts/deleteAccount';
import { revokeUserSessions } from '../accounts/sessions';
import { changeTeaching, lockUserMemberships } from '../forums/membershipTransitions';

// Reads by an assignment's author are not recorded, so they count as having read any answer.
const registerAuthorAsReaderStatement = defineStatement(`
  INSERT INTO answer_readers (post_id, user_id, first_read_at)
  SELECT id, author_id, $2 FROM posts
  WHERE author_id = $1 AND EXISTS (SELECT FROM answers WHERE post_id = posts.id AND student_id <> $1)
  ON CONFLICT DO NOTHING`);

/** The user's lock makes a concurrent sign-in either fail or have its session revoked here. */
export function suspendAccount(context: Context, email: string): Promise<void> {
  return context.db.runTransaction(async () => {
    const user = await lockUserAsOperator(context, email);
    await user.update({ suspendedAt: user.suspendedAt ?? context.now });
    await revokeUserSessions(context, user.id);
  });
}

export function restoreAccount(context: Context, email: string): Promise<void> {
  return context.db.runTransaction(async () => {
    const user = await lockUserAsOperator(context, email);
    await user.update({ suspendedAt: null });
  });
}

/** Returns the effect on the account's forums. Changes nothing unless `isConfirmed`. */
export function deleteAccountAsOperator(
  context: Context,
  email: string,
  { isConfirmed }: { isConfirmed: boolean },
): Promise<DeletionPreview> {
  return context.db.runTransaction(async () => {
    const user = await lockUserAsOperator(context, email);
    const preview = await getDeletionPreview(context, user.id);
    if (isConfirmed) await closeAccount(context, user);
    return preview;
  });
}

async function endAllTeaching(context: Context, userId: string): Promise<ForumRecord[]> {
  const formerClasses: ForumRecord[] = [];
  for await (const { forum, membership } of lockUserMemberships(context, userId)) {
    if (membership.teaches) formerClasses.push(forum);
    if (membership.teaches || membership.isNewLecturer) {
      await changeTeaching(context, forum, membership, false);
    }
  }
  await context.db.runStatement(registerAuthorAsReaderStatement, [userId, context.now]);
  return formerClasses;
}

/** Returns the classes that the user no longer teaches as a result. */
export function changeRole(
  context: Context,
  email: string,
  role: UserRole,
): Promise<ForumRecord[]> {
  return context.db.runTransaction(async () => {
    const user = await lockUserAsOperator(context, email);
    if (user.role === role) return [];
    await user.update({ role });
    // Signing in again replaces the role, and the data cached under it, on each device.
    await revokeUserSessions(context, user.id);
    return canBecomeTeacher(role) ? [] : endAllTeaching(context, user.id);
  });
}
