import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@quadside/rules/common/durations';
import { create as createContentDisposition } from 'content-disposition';
import type { Response } from 'express';
import type { Context } from '../context';
import type { AttachmentRecord } from '../db/models/files';
import { RequestError, throwServiceUnavailable } from '../errors';
import type { ByteRange } from '../services/fileStore';
import type { GeneratedFile } from '../services/generatedFile';
import { getThumbnailKey, THUMBNAIL_MIME_TYPE } from '../services/thumbnails';

// A media player stops reading while its buffer is full, and resumes with a range request.
const DOWNLOAD_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns undefined for the whole file, which also answers a malformed or multiple range. */
function getRequestedRange(
  response: Response,
  sizeBytes: number,
  entityTag: string,
): ByteRange | undefined {
  const request = response.req;
  if ((request.get('If-Range') ?? entityTag) !== entityTag) return undefined;
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new RequestError(416, 'rangeNotSatisfiable');
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

function openContent({ fileStore }: Context, key: string, range?: ByteRange): Promise<Readable> {
  return fileStore.readFile(key, range).catch(throwServiceUnavailable);
}

async function sendContent(response: Response, content: Readable): Promise<void> {
  // Node 24's pipeline throws for a closed destination, and leaves the source open.
  if (response.req.method === 'HEAD' || response.destroyed) {
    content.destroy();
    response.end();
    return;
  }
  response.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  });
}

/** `preferredDisposition` is honoured only for a type that is safe to display. */
export async function sendAttachment(
  context: Context,
  response: Response,
  { id, fileName, mimeType, sizeBytes, sha256, isInline }: AttachmentRecord,
  preferredDisposition: 'inline' | 'attachment' = 'inline',
): Promise<void> {
  const entityTag = `"${sha256}"`;
  const range = getRequestedRange(response, sizeBytes, entityTag);
  const content = await openContent(context, id, range);
  response.writeHead(range ? 206 : 200, {
    // A declared type is never served, so an upload cannot run as a page or script of this origin.
    'Content-Type': isInline ? mimeType : 'application/octet-stream',
    'Content-Disposition': createContentDisposition(fileName, {
      type: isInline ? preferredDisposition : 'attachment',
    }),
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
    'Accept-Ranges': 'bytes',
    'Referrer-Policy': 'no-referrer',
    ETag: entityTag,
  });
  await sendContent(response, content);
}

export async function sendThumbnail(
  context: Context,
  response: Response,
  attachment: AttachmentRecord,
): Promise<void> {
  if (!attachment.image) throw new RequestError(404, 'notFound');
  const content = await openContent(context, getThumbnailKey(attachment.id));
  await sendContent(response.type(THUMBNAIL_MIME_TYPE), content);
}

export async function sendGeneratedFile(response: Response, file: GeneratedFile): Promise<void> {
  const { stream, sizeBytes } = await file.generateContent();
  response.writeHead(200, {
    'Content-Type': file.mimeType,
    'Content-Disposition': createContentDisposition(file.fileName),
    ...(sizeBytes !== undefined && { 'Content-Length': sizeBytes }),
  });
  await sendContent(response, stream);
}
