import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context, UserContext } from '../../context';
import type { AttachmentRecord } from '../../db/models/files';
import { InvalidInputError, throwServiceUnavailable } from '../../errors';
import { computeSha256 } from '../../services/checksums';
import { createUploadDirectory, deleteUploadDirectory } from '../../services/stagedUploads';
import { copyWithoutMetadata } from '../../services/thumbnails';

// Longer suffixes are dropped, because "notes.lindqvist" has a name where its extension would be.
const EXTENSION_PATTERN = /(\.tar)?\.[a-z\d]{1,5}$/i;

/** A staged copy of an uploaded image, without its owner, camera and location. */
export interface StrippedImage extends Pick<AttachmentRecord, 'id' | 'sizeBytes' | 'sha256'> {
  filePath: string;
}

/** A picture without `image` could not be decoded: it is HEIC, damaged, or over the pixel limit. */
function assertStrippable({ isInline, mimeType, image, fileName }: AttachmentRecord): void {
  const canHoldMetadata = isInline && mimeType.startsWith('image/') && mimeType !== 'image/bmp';
  if (canHoldMetadata && !image) {
    const values = { fileName };
    throw new InvalidInputError({ attachmentIds: { code: 'pictureNotAnonymous', values } });
  }
}

async function stageStrippedImage(
  { fileStore }: Context,
  id: string,
  directory: string,
): Promise<StrippedImage> {
  const filePath = path.join(directory, id);
  const sourcePath = `${filePath}-source`;
  await writeFile(sourcePath, await fileStore.readFile(id));
  await copyWithoutMetadata(sourcePath, filePath);
  const { size: sizeBytes } = await stat(filePath);
  return { id, filePath, sizeBytes, sha256: await computeSha256(createReadStream(filePath)) };
}

/**
 * Runs `work` in a transaction, with copies of the viewer's unclaimed images in `attachmentIds`.
 * They are encoded before it begins, so that no forum is locked meanwhile.
 */
export async function runWithStrippedImages<Result>(
  context: UserContext,
  attachmentIds: string[],
  work: (strippedImages: StrippedImage[]) => Promise<Result>,
): Promise<Result> {
  const { db, fileStore, now, viewer } = context;
  if (attachmentIds.length === 0) return db.runTransaction(() => work([]));

  const uploads = await db.models.Attachment.findAll({
    where: { id: attachmentIds, uploaderId: viewer.id, isClaimed: false },
  });
  uploads.forEach(assertStrippable);
  const directory = await createUploadDirectory(fileStore.stagingDirectory, now);
  try {
    const strippedImages: StrippedImage[] = [];
    for (const { id } of uploads.filter(({ image }) => image)) {
      strippedImages.push(
        await stageStrippedImage(context, id, directory).catch(throwServiceUnavailable),
      );
    }
    return await db.runTransaction(() => work(strippedImages));
  } finally {
    await deleteUploadDirectory(directory);
  }
}

/** Call once nothing can refuse the post, because a rollback does not restore the stored content. */
export async function replaceImages(
  { db, fileStore }: Context,
  strippedImages: StrippedImage[],
): Promise<void> {
  for (const { id, filePath, sizeBytes, sha256 } of strippedImages) {
    await db.models.Attachment.update({ sizeBytes, sha256 }, { where: { id } });
    await fileStore.writeFile(id, filePath).catch(throwServiceUnavailable);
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
