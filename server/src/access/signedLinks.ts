import { createHmac, timingSafeEqual } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import type { Language } from '@quadside/rules/common/languages';
import type { DownloadLink, SignedLink } from '@quadside/rules/files/types';
import type { Context, UserContext } from '../context';
import type { AttachmentRecord } from '../db/models/files';
import { RequestError } from '../errors';
import type { GeneratedFile } from '../services/generatedFile';
import { authenticateSessionId } from './sessions';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

interface LinkSignature {
  expires: string;
  signature: string;
}

export function computeSignature({ settings }: Context, subject: string, expires: string): string {
  return createHmac('sha256', settings.APP_SECRET)
    .update(`${subject}:${expires}`)
    .digest('base64url');
}

function signSubject(context: Context, subject: string): { query: string; expiresAt: string } {
  const expiresAt = addDuration(context.now, LINK_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  return {
    query: `expires=${expires}&signature=${computeSignature(context, subject, expires)}`,
    expiresAt: expiresAt.toISOString(),
  };
}

export function isAuthenticSignature(
  context: Context,
  subject: string,
  { expires, signature }: LinkSignature,
): boolean {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(computeSignature(context, subject, expires));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function verifySignature(context: Context, subject: string, linkSignature: LinkSignature): void {
  const isAuthentic = isAuthenticSignature(context, subject, linkSignature);
  const isCurrent = Number(linkSignature.expires) > context.now.getTime();
  if (!isAuthentic || !isCurrent) throw new RequestError(403, 'linkExpired');
}

/** The caller must have checked that the viewer can read `attachment`. */
export function createSignedLink(context: Context, { id, fileName }: AttachmentRecord): SignedLink {
  const { query, expiresAt } = signSubject(context, `attachment-link:${id}`);
  // Browsers and document viewers use the last path segment as the title.
  const url = `/attachments/${id}/signed/${encodeURIComponent(fileName)}?${query}`;
  return { url, downloadUrl: `${url}&disposition=attachment`, expiresAt };
}

export async function loadSignedAttachment(
  context: Context,
  id: string,
  linkSignature: LinkSignature,
): Promise<AttachmentRecord> {
  verifySignature(context, `attachment-link:${id}`, linkSignature);
  const attachment = await context.db.models.Attachment.findByPk(id);
  if (!attachment) throw new RequestError(404, 'notFound');
  return attachment;
}

/**
 * Signs `path`, a download route with any query, for the viewer's session and language. The route
 * checks access again when the link is used.
 */
export function createDownloadLink(
  context: UserContext,
  path: string,
  { fileName, mimeType }: GeneratedFile,
): DownloadLink {
  const { pathname, searchParams } = new URL(path, context.settings.PUBLIC_URL);
  searchParams.set('session', context.viewer.sessionId);
  searchParams.set('language', context.language);
  const unsignedUrl = `${pathname}?${searchParams}`;
  const { query, expiresAt } = signSubject(context, `download-link:${unsignedUrl}`);
  return { url: `${unsignedUrl}&${query}`, fileName, mimeType, expiresAt };
}

/** Resolves a URL from createDownloadLink to the user who created it. */
export function authenticateDownloadLink(context: Context, url: string): Promise<UserContext> {
  const { pathname, searchParams } = new URL(url, context.settings.PUBLIC_URL);
  const { session = '', language, expires = '', signature = '' } = Object.fromEntries(searchParams);
  searchParams.delete('expires');
  searchParams.delete('signature');
  verifySignature(context, `download-link:${pathname}?${searchParams}`, { expires, signature });
  return authenticateSessionId({ ...context, language: language as Language }, session);
}
