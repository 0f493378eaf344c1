import type { Language } from '@quadside/rules/common/languages';
import type { Context } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { deriveKey } from '../services/encryption';
import { hashToken } from '../services/tokens';

interface FeedOwner {
  id: string;
  language: Language;
}

const selectOwnerStatement = defineStatement<FeedOwner>(`
  SELECT users.id, users.language
  FROM calendar_feeds JOIN users ON users.id = calendar_feeds.user_id
  WHERE calendar_feeds.id = $1
    AND users.deletion_requested_at IS NULL AND users.suspended_at IS NULL`);

function signFeedId({ settings }: Context, feedId: string): string {
  return deriveKey(settings.APP_SECRET, `calendar-feed:${feedId}`).toString('base64url');
}

export function buildCalendarFeedUrl(context: Context, feedId: string): string {
  return `/calendar-feeds/${feedId}/${signFeedId(context, feedId)}/agenda.ics`;
}

/** Throws a 404 if `signature` is wrong, the feed was revoked or its owner cannot sign in. */
export async function loadCalendarFeedOwner(
  context: Context,
  feedId: string,
  signature: string,
): Promise<FeedOwner> {
  // Comparing hashes keeps the comparison's duration independent of the signature.
  const isAuthentic = hashToken(signature) === hashToken(signFeedId(context, feedId));
  const [owner] = isAuthentic ? await context.db.runStatement(selectOwnerStatement, [feedId]) : [];
  if (!owner) throw new RequestError(404, 'notFound');
  return owner;
}
