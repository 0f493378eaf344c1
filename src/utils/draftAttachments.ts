import type { Attachment } from '@quadside/rules/files/types';
import type { LocalFile, LocalFiles } from '../services/localFiles';

/** A file that was picked on this device. */
export interface LocalAttachment {
  source: 'local';
  /** The idempotency key of the upload. A new value starts a new upload. */
  clientId: string;
  file: LocalFile;
  /** Null until the server has the whole file. */
  upload: { attachmentId: string; startedAtMs: number } | null;
}

/** A file that the edited post or answer already has. */
export interface ServerAttachment {
  source: 'server';
  clientId: string;
  file: Attachment;
}

/** One file of a form. JSON-serialisable, so that it is stored with the form's draft. */
export type DraftAttachment = LocalAttachment | ServerAttachment;

export function createLocalAttachment(file: LocalFile, clientId: string): LocalAttachment {
  return { source: 'local', clientId, file, upload: null };
}

export function createDraftAttachments(attachments: Attachment[]): DraftAttachment[] {
  return attachments.map((file) => ({ source: 'server', clientId: file.id, file }));
}

/** Returns the server's id for the file, or undefined until it is uploaded. */
export function getAttachmentId(attachment: DraftAttachment): string | undefined {
  return attachment.source === 'server' ? attachment.file.id : attachment.upload?.attachmentId;
}

/** Omits files that are not uploaded yet, so submit only once every upload is complete. */
export function getAttachmentIds(attachments: DraftAttachment[]): string[] {
  return attachments.flatMap((attachment) => getAttachmentId(attachment) ?? []);
}

export function needsUpload(
  attachment: DraftAttachment,
): attachment is LocalAttachment & { upload: null } {
  return getAttachmentId(attachment) === undefined;
}

/** Never rejects: a copy that cannot be deleted now is deleted at sign-out. */
export async function deleteLocalCopies(
  localFiles: LocalFiles,
  attachments: DraftAttachment[],
): Promise<void> {
  const localAttachments = attachments.filter(({ source }) => source === 'local');
  await Promise.allSettled(localAttachments.map(({ file }) => localFiles.deleteFile(file)));
}
