import type { Attachment } from '@quadside/rules/files/types';
import type { AttachmentRecord } from '../db/models/files';

export function presentAttachment(attachment: AttachmentRecord): Attachment {
  const { id, fileName, mimeType, sizeBytes, sha256, image } = attachment;
  return { id, fileName, mimeType, sizeBytes, sha256, image };
}
