import type { SeenActivityInput } from '@quadside/rules/activity/schemas';
import type { UnseenActivity } from '@quadside/rules/activity/types';
import { addDuration, DAY_MS } from '@quadside/rules/common/durations';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { getUnseenActivity } from '../../queries/activity/activity';

const RETENTION_MS = 90 * DAY_MS;

/**
 * SQL for a condition that locks the activities which match `conditionSql`. A cascading deletion
 * locks rows in another order, so waiting for a row that is already locked could deadlock.
 */
export function buildLockActivitiesSql(conditionSql: string): string {
  return `(user_id, id) IN (
    SELECT user_id, id FROM activities WHERE ${conditionSql} FOR UPDATE SKIP LOCKED
  )`;
}

const markSeenStatement = defineStatement(`
  UPDATE activities SET seen = true, awaits_digest = false
  WHERE user_id = $1
    AND ${buildLockActivitiesSql('user_id = $1 AND NOT seen AND (id = ANY ($2) OR created_at <= $3)')}`);

const deleteExpiredStatement = defineStatement(
  `DELETE FROM activities WHERE ${buildLockActivitiesSql('created_at < $1')}`,
);

export async function markActivitySeen(
  context: UserContext,
  { ids, until }: SeenActivityInput,
): Promise<UnseenActivity> {
  const { db, events, viewer } = context;
  await db.runStatement(markSeenStatement, [viewer.id, ids, until]);
  const unseenActivity = await getUnseenActivity(context);
  events.emitToUsers([viewer.id], 'activity:seen', unseenActivity);
  return unseenActivity;
}

export async function deleteExpiredActivity({ db, now }: Context): Promise<void> {
  await db.runStatement(deleteExpiredStatement, [addDuration(now, -RETENTION_MS)]);
}
