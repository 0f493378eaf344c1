import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPT_COUNT,
} from '@quadside/rules/accounts/codes';
import type { VerifyCodeInput } from '@quadside/rules/accounts/schemas';
import type { VerificationPurpose, VerificationTicket } from '@quadside/rules/accounts/types';
import { addDuration, DAY_MS, MINUTE_MS } from '@quadside/rules/common/durations';
import type { ErrorCode } from '@quadside/rules/errors/types';
import { Op } from 'sequelize';
import { findUserByEmail, lockVerification } from '../../access/accounts';
import type { Context } from '../../context';
import type { VerificationRecord } from '../../db/models/accounts';
import { InvalidInputError } from '../../errors';
import { presentCodeMail, presentNoticeMail } from '../../presenters/verificationMails';
import { generateToken, hashToken } from '../../services/tokens';
import { enqueueMail } from '../mail/mailQueue';

/** How long after its code expires a ticket can still request another. */
const TICKET_RETENTION_MS = DAY_MS;

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The ticket is stored only as a hash, so a copy of the database cannot enumerate the codes. */
function hashCode(ticket: string, code: string): string {
  return hashToken(`${ticket}:${code}`);
}

export function createCodeError(errorCode: ErrorCode): InvalidInputError {
  return new InvalidInputError({ code: { code: errorCode } });
}

/**
 * Replaces the verification's code and mails it. A sign-up for a registered address, or a reset
 * for an unregistered one, runs the same statements but mails a notice and accepts no code.
 */
async function issueCode(
  context: Context,
  verification: VerificationRecord,
  ticket: string,
): Promise<void> {
  const { purpose, email } = verification;
  const user = await findUserByEmail(context, email);
  const isEligible = purpose === 'signUp' ? user === null : user !== null;
  const code = generateCode();

  verification.set({
    codeHash: isEligible ? hashCode(ticket, code) : null,
    attemptCount: 0,
    expiresAt: addDuration(context.now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await verification.save();

  const content = isEligible
    ? presentCodeMail(context, purpose, code)
    : presentNoticeMail(context, purpose);
  await enqueueMail(context, { ...content, to: email, isUrgent: true });
}

export async function startVerification(
  context: Context,
  attributes: Pick<VerificationRecord, 'purpose' | 'email' | 'pendingAccount'>,
): Promise<VerificationTicket> {
  const { db } = context;
  const ticket = generateToken();
  const verification = db.models.Verification.build({
    ...attributes,
    ticketHash: hashToken(ticket),
  });
  await db.runTransaction(() => issueCode(context, verification, ticket));
  return { ticket };
}

export function resendCode(context: Context, ticket: string): Promise<void> {
  return context.db.runTransaction(async () => {
    await issueCode(context, await lockVerification(context, ticket), ticket);
  });
}

/** Checks the code, then deletes its verification and runs `onVerified` in one transaction. */
export async function redeemCode<Result extends object>(
  context: Context,
  purpose: VerificationPurpose,
  { ticket, code }: VerifyCodeInput,
  onVerified: (verification: VerificationRecord) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.runTransaction(async () => {
    const verification = await lockVerification(context, ticket, purpose);
    if (verification.expiresAt <= context.now) throw createCodeError('expiredCode');
    if (verification.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      throw createCodeError('tooManyCodeAttempts');
    }
    if (verification.codeHash !== hashCode(ticket, code)) {
      // Throwing here would roll the increment back.
      await verification.increment('attemptCount');
      return null;
    }
    await verification.destroy();
    return onVerified(verification);
  });
  if (result === null) throw createCodeError('incorrectCode');
  return result;
}

export async function deleteExpiredVerifications({ db, now }: Context): Promise<void> {
  const cutoff = addDuration(now, -TICKET_RETENTION_MS);
  await db.models.Verification.destroy({ where: { expiresAt: { [Op.lte]: cutoff } } });
}
