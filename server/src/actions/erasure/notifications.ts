import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { DeletedUser } from './erasureStep';

const resetPreferencesStatement = defineStatement(
  'UPDATE users SET notification_toggles = DEFAULT, time_zone = DEFAULT WHERE id = $1',
);

const deleteActivityStatement = defineStatement(
  'DELETE FROM activities WHERE user_id = $1 OR actor_id = $1',
);

export async function eraseNotifications({ db }: Context, user: DeletedUser): Promise<void> {
  await db.runStatement(resetPreferencesStatement, [user.id]);
  await db.runStatement(deleteActivityStatement, [user.id]);
}
