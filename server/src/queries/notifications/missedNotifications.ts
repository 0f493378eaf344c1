import type { UserNotification } from '@quadside/rules/notifications/types';
import type { UserContext } from '../../context';
import { listUnseenActivityAfter } from '../activity/activity';
import { listUnreadContentAfter } from './unreadContent';

/** Returns what `notification:new` has carried since `after` and is still unseen, oldest first. */
export async function listMissedNotifications(
  context: UserContext,
  after: string,
): Promise<{ items: UserNotification[] }> {
  const items = [
    ...(await listUnseenActivityAfter(context, after)),
    ...(await listUnreadContentAfter(context, after)),
  ];
  return { items: items.sort((first, second) => first.createdAt.localeCompare(second.createdAt)) };
}
