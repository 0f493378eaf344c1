import { isDeepStrictEqual } from 'node:util';
import type { Socket } from 'socket.io';
import type { ServerServices } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { getRoomName } from '../services/eventPublisher';

/** What one session is entitled to receive. */
export interface Subscriptions {
  sessionId: string;
  userId: string;
  forumIds: string[];
}

const selectSubscriptionsStatement = defineStatement<Subscriptions>(`
  SELECT id AS "sessionId", user_id AS "userId",
         ARRAY(SELECT forum_id FROM memberships
               WHERE memberships.user_id = sessions.user_id AND status = 'active'
               ORDER BY forum_id) AS "forumIds"
  FROM sessions WHERE id = $1`);

export async function loadSubscriptions(
  { db }: ServerServices,
  sessionId: string,
): Promise<Subscriptions> {
  const [subscriptions] = await db.runStatement(selectSubscriptionsStatement, [sessionId]);
  if (!subscriptions) throw new RequestError(401, 'unauthenticated');
  return subscriptions;
}

/**
 * A sign-out or a membership change that commits between reading `subscriptions` and joining their
 * rooms does not reach the socket, so they are read again until two readings agree.
 */
export async function joinRooms(
  services: ServerServices,
  socket: Socket,
  subscriptions: Subscriptions,
): Promise<void> {
  const { sessionId, userId, forumIds } = subscriptions;
  const forumRooms = forumIds.map((forumId) => getRoomName('forum', forumId));
  await socket.join([
    getRoomName('session', sessionId),
    getRoomName('user', userId),
    ...forumRooms,
  ]);

  const currentSubscriptions = await loadSubscriptions(services, sessionId);
  if (isDeepStrictEqual(currentSubscriptions, subscriptions)) return;
  await Promise.all(forumRooms.map((room) => socket.leave(room)));
  await joinRooms(services, socket, currentSubscriptions);
}
