import type { UpdateAccountInput } from '@quadside/rules/accounts/schemas';
import { loadOwnUser } from '../../access/accounts';
import type { UserContext } from '../../context';
import type { UserRecord } from '../../db/models/accounts';

export async function updateAccount(
  context: UserContext,
  changes: UpdateAccountInput,
): Promise<UserRecord> {
  const user = await loadOwnUser(context);
  return user.update(changes);
}
