import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { getTallyWithRecipients } from '../../queries/surveys/tallies';

// Each recipient costs a socket write, and other requests are served between the batches.
const RECIPIENT_BATCH_SIZE = 20;
const BATCH_INTERVAL_MS = 4;

/** Sends the tally to the voters. A burst of votes costs one query and one event per interval. */
export function publishTally(context: Context, postId: string): void {
  const { events } = context;
  events.coalesce(`tally:${postId}`, async () => {
    const result = await getTallyWithRecipients(context, postId);
    if (!result) return;
    const { recipientIds, forumId, tally } = result;
    for (let offset = 0; offset < recipientIds.length; offset += RECIPIENT_BATCH_SIZE) {
      if (offset > 0) await sleep(BATCH_INTERVAL_MS);
      const batchIds = recipientIds.slice(offset, offset + RECIPIENT_BATCH_SIZE);
      events.emitToUsers(batchIds, 'survey:tally', { forumId, postId, tally });
    }
  });
}
