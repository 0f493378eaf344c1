import { buffer } from 'node:stream/consumers';
import { MAX_TEXT_PREVIEW_BYTES, type TextPreview } from '@quadside/rules/files/textPreview';
import type { Context } from '../../context';
import type { AttachmentRecord } from '../../db/models/files';
import { RequestError, throwServiceUnavailable } from '../../errors';
import { decodeText } from '../../services/textEncoding';

export async function getTextPreview(
  { fileStore }: Context,
  { id, sizeBytes }: AttachmentRecord,
): Promise<TextPreview> {
  const isTruncated = sizeBytes > MAX_TEXT_PREVIEW_BYTES;
  if (sizeBytes === 0) return { text: '', isTruncated };

  const content = await fileStore
    .readFile(id, { start: 0, end: Math.min(sizeBytes, MAX_TEXT_PREVIEW_BYTES) - 1 })
    .then(buffer)
    .catch(throwServiceUnavailable);
  const decodedText = decodeText(content);
  if (!decodedText) throw new RequestError(415, 'fileIsNotText');
  return { text: decodedText.text, isTruncated };
}
