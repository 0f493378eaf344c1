import type { Readable } from 'node:stream';
import type { Context } from '../../context';

/** Resolves to null if the attachment has been deleted. Lost content is still an error. */
export async function openAttachment(
  { db, fileStore }: Context,
  attachmentId: string,
): Promise<Readable | null> {
  try {
    return await fileStore.readFile(attachmentId);
  } catch (error) {
    if (await db.models.Attachment.findByPk(attachmentId)) throw error;
    return null;
  }
}
