import type { Context } from '../../context';
import { deleteAttachments } from '../files/claimAttachments';
import type { DeletedUser } from './erasureStep';

/** Every other file goes or stays with the answer, message or post that owns it. */
export async function eraseFiles(context: Context, user: DeletedUser): Promise<void> {
  await deleteAttachments(context, { type: 'avatar', id: user.id });
  await context.db.models.Attachment.destroy({ where: { uploaderId: user.id, isClaimed: false } });
}
