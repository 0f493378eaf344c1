import type { ChangePasswordInput, ResetPasswordInput } from '@quadside/rules/accounts/schemas';
import type { SessionCredentials, VerificationTicket } from '@quadside/rules/accounts/types';
import { Transaction } from 'sequelize';
import { findUserByEmail, loadOwnUser, lockOwnUser } from '../../access/accounts';
import type { Context, UserContext } from '../../context';
import type { UserRecord } from '../../db/models/accounts';
import { defineStatement } from '../../db/statements';
import { InvalidInputError } from '../../errors';
import { hashPassword, verifyPassword } from '../../services/passwords';
import { revokeCalendarFeed } from '../agenda/calendarFeed';
import { issueCredentials, revokeUserSessions } from './sessions';
import { createCodeError, redeemCode, startVerification } from './verifications';

// The rows stay, because a ticket that disappeared would tell its holder that the account exists.
// A concurrent reset locks its own row and then waits for the user, so waiting here would deadlock.
const revokeCodesStatement = defineStatement(`
  UPDATE verifications SET code_hash = NULL
  WHERE id IN (SELECT id FROM verifications WHERE email = $1 FOR UPDATE SKIP LOCKED)`);

/** Revokes the mailed codes and the sessions, except `keptSessionId`, of the previous password. */
async function replacePassword(
  context: Context,
  user: UserRecord,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  await user.update({ passwordHash: await hashPassword(password) });
  // Whoever knew the old password could have read the feed's URL.
  await revokeCalendarFeed(context, user.id);
  await revokeUserSessions(context, user.id, keptSessionId);
  await context.db.runStatement(revokeCodesStatement, [user.email]);
}

export function startPasswordReset(context: Context, email: string): Promise<VerificationTicket> {
  return startVerification(context, { purpose: 'passwordReset', email, pendingAccount: null });
}

export function resetPassword(
  context: Context,
  input: ResetPasswordInput,
): Promise<SessionCredentials> {
  return redeemCode(context, 'passwordReset', input, async ({ email }) => {
    const user = await findUserByEmail(context, email, Transaction.LOCK.NO_KEY_UPDATE);
    if (!user) throw createCodeError('expiredCode');
    await replacePassword(context, user, input.password);
    return issueCredentials(context, user);
  });
}

function createIncorrectPasswordError(): InvalidInputError {
  return new InvalidInputError({ currentPassword: { code: 'incorrectPassword' } });
}

export async function changePassword(
  context: UserContext,
  { currentPassword, password }: ChangePasswordInput,
): Promise<void> {
  // Verified outside the transaction, so that guesses hold neither a lock nor a connection.
  const { passwordHash } = await loadOwnUser(context);
  if (!(await verifyPassword(currentPassword, passwordHash))) throw createIncorrectPasswordError();

  await context.db.runTransaction(async () => {
    const user = await lockOwnUser(context);
    if (user.passwordHash !== passwordHash) throw createIncorrectPasswordError();
    await replacePassword(context, user, password, context.viewer.sessionId);
  });
}
