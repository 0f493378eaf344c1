import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Context, UserContext } from '../../context';
import type { AttachmentRecord } from '../../db/models/files';
import { computeSha256 } from '../../services/checksums';
import { copyWithoutMetadata } from '../../services/thumbnails';
import { rewriteStoredFile } from '../files/rewriteStoredFile';

// Longer suffixes are dropped, because "notes.lindqvist" has a name where its extension would be.
const EXTENSION_PATTERN = /(\.tar)?\.[a-z\d]{1,5}$/i;

function rewriteImage(context: Context, image: AttachmentRecord): Promise<void> {
  return rewriteStoredFile(context, image.id, async (sourcePath, outputPath) => {
    await copyWithoutMetadata(sourcePath, outputPath);
    const { size: sizeBytes } = await stat(outputPath);
    await image.update({ sizeBytes, sha256: await computeSha256(createReadStream(outputPath)) });
  });
}

/**
 * Removes the owner, camera and location from the viewer's unclaimed images in `attachmentIds`.
 * Call before the post's transaction, so that no forum is locked while an image is encoded.
 */
export async function stripImageMetadata(
  context: UserContext,
  attachmentIds: string[] = [],
): Promise<void> {
  const { db, viewer } = context;
  for (const id of new Set(attachmentIds)) {
    await db.runTransaction(async () => {
      const where = { id, uploaderId: viewer.id, isClaimed: false };
      const attachment = await db.models.Attachment.findOne({ where, lock: true });
      if (attachment?.image) await rewriteImage(context, attachment);
    });
  }
}

/** Numbers the claimed files of an anonymous post, since a file's name often holds its owner's. */
export async function replaceFileNames({ db }: Context, attachmentIds: string[]): Promise<void> {
  for (const attachment of await db.models.Attachment.findAll({ where: { id: attachmentIds } })) {
    const extension = EXTENSION_PATTERN.exec(attachment.fileName)?.[0].toLowerCase() ?? '';
    const fileNumber = attachmentIds.indexOf(attachment.id) + 1;
    await attachment.update({ fileName: `file-${fileNumber}${extension}` });
  }
}
