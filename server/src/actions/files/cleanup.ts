import { addDuration } from '@quadside/rules/common/durations';
import { UNCLAIMED_LIFETIME_MS } from '@quadside/rules/files/timeouts';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import type { JobPayloads } from '../../db/jobQueue';
import { deleteStagedUploadsBefore } from '../../services/stagedUploads';
import { getThumbnailKey } from '../../services/thumbnails';

/** Deletes expired unclaimed uploads, and the partial uploads of a process that was killed. */
export async function deleteAbandonedUploads({ db, fileStore, now }: Context): Promise<void> {
  const cutoff = addDuration(now, -UNCLAIMED_LIFETIME_MS);
  await db.models.Attachment.destroy({
    where: { isClaimed: false, createdAt: { [Op.lte]: cutoff } },
  });
  await deleteStagedUploadsBefore(fileStore.stagingDirectory, cutoff);
}

/** Deletes the stored content of `attachmentId` unless the attachment exists. */
export async function deleteOrphanedContent(
  { db, fileStore }: Context,
  { attachmentId }: JobPayloads['deleteOrphanedContent'],
): Promise<void> {
  if (await db.models.Attachment.findByPk(attachmentId)) return;
  await fileStore.deleteFile(attachmentId);
  await fileStore.deleteFile(getThumbnailKey(attachmentId));
}
