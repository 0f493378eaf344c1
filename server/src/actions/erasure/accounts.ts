import { CODE_LIFETIME_MINUTES } from '@quadside/rules/accounts/codes';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { hashToken } from '../../services/tokens';
import type { DeletedUser } from './erasureStep';

/** Keeps codes and mail issued after the deletion, since the address may be signing up again. */
export async function eraseMail(
  { db }: Context,
  { email, deletionRequestedAt }: DeletedUser,
): Promise<void> {
  const latestExpiry = addDuration(deletionRequestedAt, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await db.models.Verification.destroy({ where: { email, expiresAt: { [Op.lte]: latestExpiry } } });
  await db.models.QueuedMail.destroy({
    where: { recipientHash: hashToken(email), createdAt: { [Op.lte]: deletionRequestedAt } },
  });
}

/** Leaves an anonymous row as the author of the posts, comments and grades that stay. */
export async function eraseProfile({ db }: Context, { id }: DeletedUser): Promise<void> {
  await db.models.User.update(
    {
      name: '',
      email: '',
      passwordHash: '',
      role: 'student',
      avatarId: null,
      suspendedAt: null,
      language: DEFAULT_LANGUAGE,
    },
    { where: { id } },
  );
}
