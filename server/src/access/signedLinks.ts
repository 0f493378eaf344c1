import { createHmac, timingSafeEqual } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import type { SignedLink } from '@quadside/rules/files/types';
import type { Context } from '../context';
import type { AttachmentRecord } from '../db/models/files';
import { RequestError } from '../errors';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

function computeSignature({ settings }: Context, attachmentId: string, expires: string): string {
  return createHmac('sha256', settings.APP_SECRET)
    .update(`attachment-link:${attachmentId}:${expires}`)
    .digest('base64url');
}

/** The caller must have checked that the viewer can read `attachment`. */
export function createSignedLink(context: Context, { id, fileName }: AttachmentRecord): SignedLink {
  const expiresAt = addDuration(context.now, LINK_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  const query = new URLSearchParams({ expires, signature: computeSignature(context, id, expires) });
  // Browsers and document viewers use the last path segment as the title.
  const url = `/attachments/${id}/signed/${encodeURIComponent(fileName)}?${query}`;
  return { url, downloadUrl: `${url}&disposition=attachment`, expiresAt: expiresAt.toISOString() };
}

export async function loadSignedAttachment(
  context: Context,
  id: string,
  { expires, signature }: { expires: string; signature: string },
): Promise<AttachmentRecord> {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(computeSignature(context, id, expires));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || Number(expires) <= context.now.getTime()) {
    throw new RequestError(403, 'linkExpired');
  }
  const attachment = await context.db.models.Attachment.findByPk(id);
  if (!attachment) throw new RequestError(404, 'notFound');
  return attachment;
}
