import assert from 'node:assert';
import type { SignUpInput, VerifyCodeInput } from '@quadside/rules/accounts/schemas';
import type { SessionCredentials, VerificationTicket } from '@quadside/rules/accounts/types';
import { UniqueConstraintError } from 'sequelize';
import { assertAllowedEmailDomain } from '../../access/emailDomains';
import type { Context } from '../../context';
import type { UserRecord, VerificationRecord } from '../../db/models/accounts';
import { hashPassword } from '../../services/passwords';
import { issueCredentials } from './sessions';
import { createCodeError, redeemCode, startVerification } from './verifications';

/** Creates no user, so an unconfirmed sign-up does not reserve its address. */
export async function startSignUp(
  context: Context,
  { name, email, password, role }: SignUpInput,
): Promise<VerificationTicket> {
  assertAllowedEmailDomain(context, { email, role });
  const pendingAccount = { name, role, passwordHash: await hashPassword(password) };
  return startVerification(context, { purpose: 'signUp', email, pendingAccount });
}

async function createVerifiedUser(
  { db, now, language }: Context,
  { email, pendingAccount }: VerificationRecord,
): Promise<UserRecord> {
  assert(pendingAccount, 'A signUp verification must have a pendingAccount');
  try {
    return await db.models.User.create({ ...pendingAccount, email, language, createdAt: now });
  } catch (error) {
    // Another sign-up for this address was confirmed first. "Send again" mails that explanation.
    throw error instanceof UniqueConstraintError ? createCodeError('expiredCode') : error;
  }
}

export function confirmSignUp(
  context: Context,
  input: VerifyCodeInput,
): Promise<SessionCredentials> {
  return redeemCode(context, 'signUp', input, async (verification) =>
    issueCredentials(context, await createVerifiedUser(context, verification)),
  );
}
