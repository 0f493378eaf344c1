import type { Attributes } from 'sequelize';
import type { UserContext } from '../context';
import type { AttachmentOwnerType, AttachmentRecord } from '../db/models/files';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { canReadAvatar } from './accounts';
import { canReadAnswerVersion } from './answers';
import { canReadMessage } from './messages';
import { canReadPost } from './posts';

type CanReadOwner = (context: UserContext, ownerId: string) => Promise<boolean>;

const readChecksByOwnerType: Record<AttachmentOwnerType, CanReadOwner> = {
  avatar: canReadAvatar,
  post: canReadPost,
  answerVersion: canReadAnswerVersion,
  message: canReadMessage,
};

type AttachmentRow = Attributes<AttachmentRecord> & {
  owners: { type: AttachmentOwnerType; id: string }[];
};

const selectAttachmentStatement = defineStatement<AttachmentRow>(`
  SELECT id, uploader_id AS "uploaderId", client_id AS "clientId", file_name AS "fileName",
         mime_type AS "mimeType", size_bytes AS "sizeBytes", sha256, is_inline AS "isInline", image,
         is_claimed AS "isClaimed", created_at AS "createdAt",
         ARRAY(SELECT json_build_object('type', owner_type, 'id', owner_id)
               FROM attachment_links WHERE attachment_id = $1) AS owners
  FROM attachments WHERE id = $1`);

async function canReadAttachment(
  context: UserContext,
  { isClaimed, uploaderId, owners }: AttachmentRow,
): Promise<boolean> {
  if (!isClaimed) return uploaderId === context.viewer.id;
  for (const { type, id } of owners) {
    if (await readChecksByOwnerType[type](context, id)) return true;
  }
  return false;
}

/** A claimed file is readable by those who can read an owner; an unclaimed one by its uploader. */
export async function loadAttachment(context: UserContext, id: string): Promise<AttachmentRecord> {
  const [row] = await context.db.runStatement(selectAttachmentStatement, [id]);
  if (!row || !(await canReadAttachment(context, row))) throw new RequestError(404, 'notFound');
  return context.db.models.Attachment.build(row, { isNewRecord: false, raw: true });
}
