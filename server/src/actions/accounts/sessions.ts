import type { SignInInput } from '@quadside/rules/accounts/schemas';
import type { SessionCredentials } from '@quadside/rules/accounts/types';
import { addDuration } from '@quadside/rules/common/durations';
import { Op, Transaction, type WhereOptions } from 'sequelize';
import { findUserByEmail } from '../../access/accounts';
import { SESSION_IDLE_TIMEOUT_MS } from '../../access/sessions';
import type { Context, UserContext } from '../../context';
import type { UserRecord } from '../../db/models/accounts';
import { InvalidInputError, RequestError } from '../../errors';
import { presentOwnUser } from '../../presenters/users';
import { verifyPassword } from '../../services/passwords';
import { generateToken, hashToken } from '../../services/tokens';

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession({ db, now }: Context, userId: string): Promise<string> {
  const token = generateToken();
  await db.models.Session.create({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/** Call only after verifying a password or a mailed code, because a refusal reveals a suspension. */
export async function issueCredentials(
  context: Context,
  user: UserRecord,
): Promise<SessionCredentials> {
  if (user.suspendedAt) {
    const code = 'accountSuspended';
    throw new RequestError(403, code, { fields: { password: { code } } });
  }
  return { token: await createSession(context, user.id), user: presentOwnUser(user) };
}

// The status is 400 because the app treats a 401 as the end of its session.
function createIncorrectCredentialsError(): InvalidInputError {
  return new InvalidInputError({ password: { code: 'incorrectCredentials' } });
}

export async function signIn(
  context: Context,
  { email, password }: SignInInput,
): Promise<SessionCredentials> {
  const passwordHash = (await findUserByEmail(context, email))?.passwordHash;
  if (!(await verifyPassword(password, passwordHash))) throw createIncorrectCredentialsError();

  return context.db.runTransaction(async () => {
    // The password may have changed while it was verified, which must not leave a session behind.
    const user = await findUserByEmail(context, email, Transaction.LOCK.SHARE);
    if (!user || user.passwordHash !== passwordHash) throw createIncorrectCredentialsError();
    return issueCredentials(context, user);
  });
}

/** Deletes the matching sessions and closes their sockets. */
async function revokeSessions({ db, events }: Context, where: WhereOptions): Promise<void> {
  const sessions = await db.models.Session.findAll({ attributes: ['id'], where });
  const sessionIds = sessions.map(({ id }) => id);
  await db.models.Session.destroy({ where: { id: sessionIds } });
  events.disconnectSessions(sessionIds);
}

export function signOut(context: UserContext): Promise<void> {
  return revokeSessions(context, { id: context.viewer.sessionId });
}

export function revokeUserSessions(
  context: Context,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  return revokeSessions(context, {
    userId,
    ...(keptSessionId && { id: { [Op.ne]: keptSessionId } }),
  });
}

export function deleteExpiredSessions(context: Context): Promise<void> {
  const cutoff = addDuration(context.now, -SESSION_IDLE_TIMEOUT_MS);
  return revokeSessions(context, { lastUsedAt: { [Op.lte]: cutoff } });
}
