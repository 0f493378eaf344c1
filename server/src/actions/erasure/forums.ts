import type { Context } from '../../context';
import type { DeletedUser } from './erasureStep';

/** The deletion request already ended every membership, so no counter changes. */
export async function eraseMemberships({ db }: Context, user: DeletedUser): Promise<void> {
  await db.models.Membership.destroy({ where: { userId: user.id } });
  await db.models.Forum.update({ creatorId: null }, { where: { creatorId: user.id } });
}
