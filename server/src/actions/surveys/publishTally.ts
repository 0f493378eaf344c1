import type { Context } from '../../context';
import { getTallyWithRecipients } from '../../queries/surveys/tallies';

/** Sends the tally to the voters. A burst of votes costs one query and one event per interval. */
export function publishTally(context: Context, postId: string): void {
  const { events } = context;
  events.coalesce(`tally:${postId}`, async () => {
    const result = await getTallyWithRecipients(context, postId);
    if (!result) return;
    const { recipientIds, forumId, tally } = result;
    events.emitToUsers(recipientIds, 'survey:tally', { forumId, postId, tally });
  });
}
