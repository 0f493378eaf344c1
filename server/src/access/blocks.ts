import type { UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { OWN_CONVERSATIONS, selectSharedForumIds } from './messages';

/** SQL that is true if one user has blocked the other. Both arguments are SQL. */
export function buildIsBlockedSql(blockerIdSql: string, blockedIdSql: string): string {
  return `EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${blockerIdSql} AND blocked_id = ${blockedIdSql}
  )`;
}

const selectSendAccessStatement = defineStatement<{ sharesForum: boolean; hasBlocked: boolean }>(`
  SELECT EXISTS ${selectSharedForumIds('$1', 'own_member.other_user_id')} AS "sharesForum",
         ${buildIsBlockedSql('$1', 'own_member.other_user_id')} AS "hasBlocked"
  FROM ${OWN_CONVERSATIONS} WHERE conversations.id = $2`);

/** Returns the error that explains why the viewer's message to `conversationId` was not stored. */
export async function getSendRefusal(
  { db, viewer }: UserContext,
  conversationId: string,
): Promise<RequestError> {
  const [row] = await db.runStatement(selectSendAccessStatement, [viewer.id, conversationId]);
  if (!row) return new RequestError(404, 'notFound');
  if (!row.sharesForum) return new RequestError(403, 'noLongerShareForum');
  return new RequestError(403, row.hasBlocked ? 'recipientBlocked' : 'messagesNotAccepted');
}
