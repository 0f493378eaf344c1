import type { NotificationToggles } from '@quadside/rules/notifications/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentToggles, type TogglesRow } from '../../presenters/notifications';

// Merging in SQL keeps both of two concurrent changes to different toggles.
const mergeToggles = defineStatement<TogglesRow>(`
  UPDATE users SET notification_toggles = notification_toggles || $2::jsonb
  WHERE id = $1 AND deletion_requested_at IS NULL
  RETURNING notification_toggles AS toggles
`);

export async function updateToggles(
  { db, events }: Context,
  userId: string,
  changes: Partial<NotificationToggles>,
): Promise<NotificationToggles> {
  const [row] = await db.runStatement(mergeToggles, [userId, changes]);
  events.emitToUsers([userId], 'notifications:toggled', changes);
  return presentToggles(row);
}
