import type { Context } from '../context';
import { RequestError } from '../errors';
import { computeSignature, isAuthenticSignature } from './signedLinks';

// The link in an old mail must go on working.
const NO_EXPIRY = 'never';

export function createUnsubscribeUrl(context: Context, userId: string): string {
  const signature = computeSignature(context, `unsubscribe:${userId}`, NO_EXPIRY);
  return new URL(`/unsubscribe/${userId}?signature=${signature}`, context.settings.PUBLIC_URL).href;
}

export function verifyUnsubscribeLink(context: Context, userId: string, signature: string): void {
  if (!isAuthenticSignature(context, `unsubscribe:${userId}`, { expires: NO_EXPIRY, signature })) {
    throw new RequestError(403, 'invalidUnsubscribeLink');
  }
}
