import type { Activity } from '@quadside/rules/activity/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentActivity, type ActivityRow } from '../../presenters/activity';
import { selectActivity } from '../../queries/activity/activity';

const selectActivityStatement = defineStatement<ActivityRow>(
  `${selectActivity('activities')} AND activities.id = $1 AND activities.user_id = ANY ($2)`,
);

/** Emits once for each distinct text, which is usually once for a whole class. */
export function emitActivity(context: Context, rows: ActivityRow[]): void {
  const groups = new Map<string, { activity: Activity; userIds: string[] }>();
  for (const row of rows) {
    const activity = presentActivity({ ...context, language: row.language }, row);
    const key = JSON.stringify(activity);
    const group = groups.get(key) ?? { activity, userIds: [] };
    group.userIds.push(row.userId);
    groups.set(key, group);
  }
  for (const { activity, userIds } of groups.values()) {
    context.events.emitToUsers(userIds, 'notification:new', activity);
  }
}

/** Call after the activity is committed. A recipient who connects later fetches it then. */
export async function publishActivity(
  context: Context,
  activityId: string,
  recipientIds: string[],
): Promise<void> {
  const { db, events } = context;
  const connectedIds = recipientIds.filter(events.mayBeConnected);
  if (connectedIds.length === 0) return;
  emitActivity(context, await db.runStatement(selectActivityStatement, [activityId, connectedIds]));
}
