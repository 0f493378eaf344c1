import { isUuid } from '@quadside/rules/common/formats';
import { normalizeJoinCode } from '@quadside/rules/forums/joinCodes';
import { Transaction } from 'sequelize';
import type { Context } from '../context';
import type { UserRecord } from '../db/models/accounts';
import type { ForumRecord } from '../db/models/forums';
import { findUserByEmail } from './accounts';
import { lockForum } from './forums';

// These loaders check no permission, so only the operator's commands may use them.

/** Take this lock before any forum's. */
export async function lockUserAsOperator(context: Context, email: string): Promise<UserRecord> {
  const user = await findUserByEmail(context, email.toLowerCase(), Transaction.LOCK.NO_KEY_UPDATE);
  if (!user) throw new Error(`No account has the email address "${email}"`);
  return user;
}

export async function lockForumAsOperator(
  context: Context,
  idOrJoinCode: string,
): Promise<ForumRecord> {
  const joinCode = normalizeJoinCode(idOrJoinCode);
  const forum = await lockForum(
    context,
    isUuid(idOrJoinCode) ? { id: idOrJoinCode } : { joinCode },
  );
  if (!forum) throw new Error(`No class or forum has the id or join code "${idOrJoinCode}"`);
  return forum;
}
