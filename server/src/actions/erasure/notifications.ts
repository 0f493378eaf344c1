import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { DeletedUser } from './erasureStep';

const resetTogglesStatement = defineStatement(
  'UPDATE users SET notification_toggles = DEFAULT WHERE id = $1',
);

export async function eraseNotificationToggles({ db }: Context, user: DeletedUser): Promise<void> {
  await db.runStatement(resetTogglesStatement, [user.id]);
}
