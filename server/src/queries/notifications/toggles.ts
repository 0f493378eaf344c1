import type { NotificationToggles } from '@quadside/rules/notifications/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentToggles, type TogglesRow } from '../../presenters/notifications';

const selectToggles = defineStatement<TogglesRow>(
  'SELECT notification_toggles AS toggles FROM users WHERE id = $1',
);

export async function getToggles({ db, viewer }: UserContext): Promise<NotificationToggles> {
  const [row] = await db.runStatement(selectToggles, [viewer.id]);
  return presentToggles(row);
}
