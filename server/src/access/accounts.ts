import type { VerificationPurpose } from '@quadside/rules/accounts/types';
import { Transaction, type LOCK } from 'sequelize';
import type { Context, UserContext } from '../context';
import type { UserRecord, VerificationRecord } from '../db/models/accounts';
import { defineStatement } from '../db/statements';
import { InvalidInputError, RequestError } from '../errors';
import { hashToken } from '../services/tokens';

export function findUserByEmail(
  { db }: Context,
  email: string,
  lock?: LOCK,
): Promise<UserRecord | null> {
  return db.models.User.findOne({ where: { email, deletionRequestedAt: null }, lock });
}

export function loadOwnUser({ db, viewer }: UserContext): Promise<UserRecord> {
  return db.models.User.findByPk(viewer.id, { rejectOnEmpty: true });
}

/**
 * Throws a 401 if the account was deleted after the request was authenticated, and blocks its
 * deletion until the commit. Take this lock before any forum's.
 */
export async function lockOwnUser({ db, viewer }: UserContext): Promise<UserRecord> {
  const user = await db.models.User.findOne({
    where: { id: viewer.id, deletionRequestedAt: null },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!user) throw new RequestError(401, 'unauthenticated');
  return user;
}

const selectLiveUserStatement = defineStatement<{ id: string }>(
  'SELECT id FROM users WHERE id = $1 AND deletion_requested_at IS NULL',
);

/** An avatar's random id is served only with its user's name, so it has the same audience. */
export async function canReadAvatar({ db }: UserContext, userId: string): Promise<boolean> {
  return (await db.runStatement(selectLiveUserStatement, [userId])).length > 0;
}

/** Locks the verification that `ticket` identifies, which must have `purpose` if one is given. */
export async function lockVerification(
  { db }: Context,
  ticket: string,
  purpose?: VerificationPurpose,
): Promise<VerificationRecord> {
  const verification = await db.models.Verification.findOne({
    where: { ticketHash: hashToken(ticket), ...(purpose && { purpose }) },
    lock: true,
  });
  if (!verification) throw new InvalidInputError({ ticket: { code: 'unknownTicket' } });
  return verification;
}
