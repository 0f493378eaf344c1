import type { UpdateAccountInput } from '@quadside/rules/accounts/schemas';
import { lockOwnUser } from '../../access/accounts';
import type { UserContext } from '../../context';
import type { UserRecord } from '../../db/models/accounts';
import { InvalidInputError } from '../../errors';
import { cropToAvatar, getThumbnailKey } from '../../services/thumbnails';
import { claimAttachments, deleteAttachments } from '../files/claimAttachments';
import { rewriteStoredFile } from '../files/rewriteStoredFile';

/** Deletes the previous avatar's file. */
async function replaceAvatar(context: UserContext, avatarId: string | null): Promise<void> {
  const { db, viewer } = context;
  const owner = { type: 'avatar', id: viewer.id } as const;
  if (avatarId === null) return deleteAttachments(context, owner);

  const upload = await db.models.Attachment.findOne({
    where: { id: avatarId, uploaderId: viewer.id },
  });
  if (!upload) throw new InvalidInputError({ avatarId: { code: 'attachmentUnavailable' } });
  if (!upload.image) throw new InvalidInputError({ avatarId: { code: 'avatarRequiresImage' } });
  await claimAttachments(context, owner, [avatarId]);
  if (!upload.isClaimed) await rewriteStoredFile(context, getThumbnailKey(upload.id), cropToAvatar);
}

export function updateAccount(
  context: UserContext,
  changes: UpdateAccountInput,
): Promise<UserRecord> {
  return context.db.runTransaction(async () => {
    const user = await lockOwnUser(context);
    if (changes.avatarId !== undefined) await replaceAvatar(context, changes.avatarId);
    return user.update(changes);
  });
}
