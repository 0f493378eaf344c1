import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { UNCLAIMED_LIFETIME_MS } from '@quadside/rules/files/timeouts';
import pLimit from 'p-limit';
import type { Context, UserContext } from '../../context';
import { enqueueJob } from '../../db/jobQueue';
import type { AttachmentRecord } from '../../db/models/files';
import { RequestError, throwServiceUnavailable } from '../../errors';
import { assertUploadWithinQuota } from '../../limits/storageQuota';
import { computeSha256 } from '../../services/checksums';
import { classifyUpload } from '../../services/contentTypes';
import type { StagedUpload } from '../../services/stagedUploads';
import { createThumbnail, getThumbnailKey, type Thumbnail } from '../../services/thumbnails';

// Hashing hundreds of files at once is no faster, and holds read buffers for each of them.
const limitHashing = pLimit(4);

async function storeContent(
  { db, fileStore }: Context,
  attachmentId: string,
  filePath: string,
  thumbnail: Thumbnail | null,
): Promise<void> {
  // Queued first, so that a failure before the row is inserted leaves no content behind.
  await enqueueJob(
    db,
    'deleteOrphanedContent',
    { attachmentId },
    { delayMs: UNCLAIMED_LIFETIME_MS },
  );
  try {
    await fileStore.writeFile(attachmentId, filePath);
    if (thumbnail) {
      const thumbnailPath = `${filePath}.thumbnail`;
      await writeFile(thumbnailPath, thumbnail.content);
      await fileStore.writeFile(getThumbnailKey(attachmentId), thumbnailPath);
    }
  } catch (error) {
    throwServiceUnavailable(error);
  }
}

/** Stores `upload` as an unclaimed attachment of the viewer. */
export async function createAttachment(
  context: UserContext,
  upload: StagedUpload,
): Promise<AttachmentRecord> {
  const { Attachment } = context.db.models;
  const id = randomUUID();
  const idempotencyKey = { uploaderId: context.viewer.id, clientId: upload.clientId ?? id };
  const existingAttachment = await Attachment.findOne({ where: idempotencyKey });
  if (existingAttachment) return existingAttachment;

  const { mimeType, isInline, isExecutable } = await classifyUpload(upload);
  if (isExecutable) {
    throw new RequestError(415, 'fileIsExecutable', {
      fields: { file: { code: 'fileIsExecutable' } },
    });
  }
  await assertUploadWithinQuota(context, upload.sizeBytes);
  const thumbnail = isInline ? await createThumbnail(upload.filePath, mimeType) : null;
  const sha256 = await limitHashing(() => computeSha256(createReadStream(upload.filePath)));
  await storeContent(context, id, upload.filePath, thumbnail);

  const attributes = {
    id,
    ...idempotencyKey,
    fileName: upload.fileName,
    mimeType,
    sizeBytes: upload.sizeBytes,
    sha256,
    isInline,
    image: thumbnail?.originalSize ?? null,
    createdAt: context.now,
  };
  // A concurrent retry may have inserted its row first, in which case that row is the result.
  await Attachment.bulkCreate([attributes], { ignoreDuplicates: true });
  return Attachment.findOne({ where: idempotencyKey, rejectOnEmpty: true });
}
