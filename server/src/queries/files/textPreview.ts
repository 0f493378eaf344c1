import { buffer } from 'node:stream/consumers';
import { MAX_TEXT_PREVIEW_BYTES, type TextPreview } from '@quadside/rules/files/textPreview';
import type { Context } from '../../context';
import type { AttachmentRecord } from '../../db/models/files';
import { RequestError } from '../../errors';
import { decodeText } from '../../sheets/delimitedText';

export async function getTextPreview(
  { fileStore }: Context,
  { id, sizeBytes }: AttachmentRecord,
): Promise<TextPreview> {
  const isTruncated = sizeBytes > MAX_TEXT_PREVIEW_BYTES;
  if (sizeBytes === 0) return { text: '', isTruncated };

  const content = await fileStore
    .readFile(id, { start: 0, end: Math.min(sizeBytes, MAX_TEXT_PREVIEW_BYTES) - 1 })
    .then(buffer)
    .catch((error: unknown) => {
      throw new RequestError(503, 'serviceUnavailable', { cause: error });
    });
  try {
    return { text: decodeText(content).text, isTruncated };
  } catch (error) {
    throw new RequestError(415, 'fileIsNotText', { cause: error });
  }
}
