import type { UnavailableAttachments } from '@quadside/rules/files/types';
import { Op } from 'sequelize';
import type { Context, UserContext } from '../../context';
import type { AttachmentOwnerType } from '../../db/models/files';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { assertClaimWithinQuota } from '../../limits/storageQuota';

interface AttachmentOwner {
  type: AttachmentOwnerType;
  id: string;
}

// A concurrent claim or sweep holds the row lock, and is_claimed is re-evaluated after the wait.
const markClaimedStatement = defineStatement<{ id: string }>(`
  UPDATE attachments SET is_claimed = true
  WHERE id = ANY(ARRAY(
    SELECT id FROM attachments
    WHERE id = ANY($1::uuid[]) AND (
      (uploader_id = $2 AND NOT is_claimed)
      OR id IN (SELECT attachment_id FROM attachment_links WHERE owner_id = ANY($3::uuid[]))
    )
    ORDER BY id FOR UPDATE
  ))
  RETURNING id`);

async function markClaimed(
  { db, viewer }: UserContext,
  attachmentIds: string[],
  ownerIds: string[],
): Promise<void> {
  const rows = await db.runStatement(markClaimedStatement, [attachmentIds, viewer.id, ownerIds]);
  const unavailableIds = attachmentIds.filter((id) => !rows.some((row) => row.id === id));
  if (unavailableIds.length > 0) {
    throw new RequestError(400, 'attachmentUnavailable', {
      fields: { attachmentIds: { code: 'attachmentUnavailable' } },
      details: { attachmentIds: unavailableIds } satisfies UnavailableAttachments,
    });
  }
}

/**
 * Sets the files of `owner` to exactly `attachmentIds`, in the caller's transaction. Each must be
 * the viewer's unclaimed upload, or already belong to `owner` or to one of `inheritedOwnerIds`.
 */
export async function claimAttachments(
  context: UserContext,
  owner: AttachmentOwner,
  attachmentIds: string[],
  inheritedOwnerIds: string[] = [],
): Promise<void> {
  const { AttachmentLink } = context.db.models;
  const uniqueIds = [...new Set(attachmentIds)];
  if (uniqueIds.length === 0) return deleteAttachments(context, owner);

  if (owner.type !== 'answerVersion') await assertClaimWithinQuota(context, uniqueIds);
  await markClaimed(context, uniqueIds, [owner.id, ...inheritedOwnerIds]);
  await AttachmentLink.bulkCreate(
    uniqueIds.map((attachmentId, position) => ({
      ownerId: owner.id,
      ownerType: owner.type,
      attachmentId,
      position,
    })),
    { updateOnDuplicate: ['position'] },
  );
  await AttachmentLink.destroy({
    where: { ownerId: owner.id, attachmentId: { [Op.notIn]: uniqueIds } },
  });
}

/** Triggers delete each file that has no other owner, and queue the deletion of its content. */
export async function deleteAttachments({ db }: Context, owner: AttachmentOwner): Promise<void> {
  await db.models.AttachmentLink.destroy({ where: { ownerId: owner.id } });
}
