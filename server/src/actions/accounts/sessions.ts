import { addDuration } from '@quadside/rules/common/durations';
import { Op } from 'sequelize';
import { SESSION_IDLE_TIMEOUT_MS } from '../../access/sessions';
import type { Context } from '../../context';
import { generateToken, hashToken } from '../../services/tokens';

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession({ db, now }: Context, userId: string): Promise<string> {
  const token = generateToken();
  await db.models.Session.create({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

export async function deleteExpiredSessions({ db, now }: Context): Promise<void> {
  const cutoff = addDuration(now, -SESSION_IDLE_TIMEOUT_MS);
  await db.models.Session.destroy({ where: { lastUsedAt: { [Op.lte]: cutoff } } });
}
