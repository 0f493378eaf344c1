import type { VerificationPurpose } from '@quadside/rules/accounts/types';
import type { LOCK } from 'sequelize';
import type { Context, UserContext } from '../context';
import type { UserRecord, VerificationRecord } from '../db/models/accounts';
import { InvalidInputError } from '../errors';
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
