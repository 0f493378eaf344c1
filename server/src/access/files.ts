import type { UserContext } from '../context';
import type { AttachmentOwnerType, AttachmentRecord } from '../db/models/files';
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

async function canReadAttachment(
  context: UserContext,
  { id, isClaimed, uploaderId }: AttachmentRecord,
): Promise<boolean> {
  if (!isClaimed) return uploaderId === context.viewer.id;
  const links = await context.db.models.AttachmentLink.findAll({ where: { attachmentId: id } });
  for (const { ownerType, ownerId } of links) {
    if (await readChecksByOwnerType[ownerType](context, ownerId)) return true;
  }
  return false;
}

/** A claimed file is readable by those who can read an owner; an unclaimed one by its uploader. */
export async function loadAttachment(context: UserContext, id: string): Promise<AttachmentRecord> {
  const attachment = await context.db.models.Attachment.findByPk(id);
  if (!attachment || !(await canReadAttachment(context, attachment))) {
    throw new RequestError(404, 'notFound');
  }
  return attachment;
}
