import { addDuration, DAY_MS, HOUR_MS } from '@quadside/rules/common/durations';
import type { Context, UserContext, Viewer } from '../context';
import { defineLookup } from '../db/lookups';
import { RequestError } from '../errors';
import { hashToken } from '../services/tokens';

export const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

// Updating last_used_at at most this often keeps reads free of writes.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export type SessionRow = Viewer & { lastUsedAt: Date };

const SELECT_SESSIONS = `
  SELECT users.id, users.name, users.role, users.avatar_id AS "avatarId",
         sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt"
  FROM sessions JOIN users ON users.id = sessions.user_id AND users.deletion_requested_at IS NULL`;

/** SQL for a lookup whose key has `tokenHash`. */
export const SELECT_SESSION_BY_TOKEN = `${SELECT_SESSIONS} WHERE token_hash = key."tokenHash"`;

const sessionByTokenLookup = defineLookup<SessionRow>('"tokenHash" text', SELECT_SESSION_BY_TOKEN);

const sessionByIdLookup = defineLookup<SessionRow>(
  'id uuid',
  `${SELECT_SESSIONS} WHERE sessions.id = key.id`,
);

/** Throws a 401 if `row` is missing or its session has expired. */
export async function resumeSession(
  context: Context,
  row: SessionRow | undefined,
): Promise<UserContext> {
  const { db, now } = context;
  if (!row || addDuration(row.lastUsedAt, SESSION_IDLE_TIMEOUT_MS) <= now) {
    throw new RequestError(401, 'unauthenticated');
  }
  const { id, name, role, avatarId, sessionId, lastUsedAt } = row;
  if (addDuration(lastUsedAt, LAST_USED_RESOLUTION_MS) <= now) {
    await db.models.Session.update({ lastUsedAt: now }, { where: { id: sessionId } });
  }
  return { ...context, viewer: { id, name, role, avatarId, sessionId } };
}

/** Resolves a bearer token to its user, or throws a 401. */
export async function authenticateToken(
  context: Context,
  token: string | undefined,
): Promise<UserContext> {
  if (!token) throw new RequestError(401, 'unauthenticated');
  const row = await context.db.runLookup(sessionByTokenLookup, { tokenHash: hashToken(token) });
  return resumeSession(context, row);
}

/** `sessionId` is not a secret, so the caller must have verified a signature over it. */
export async function authenticateSessionId(
  context: Context,
  sessionId: string,
): Promise<UserContext> {
  const row = await context.db.runLookup(sessionByIdLookup, { id: sessionId });
  return resumeSession(context, row);
}
