import {
  markConversationRead,
  openConversation,
} from '../../server/src/actions/messages/conversations';
import { sendMessage } from '../../server/src/actions/messages/sendMessage';
import type { DemoUser, DemoUsers } from './demoUsers';

const HOURS_BETWEEN_MESSAGES = 0.05;

/** The two members alternate, starting with `starter`. The last message stays unread. */
async function seedConversation(
  starter: DemoUser,
  contact: DemoUser,
  hoursAgo: number,
  texts: string[],
): Promise<void> {
  const { id } = await openConversation(starter.getContext(hoursAgo), contact.id);
  for (const [index, text] of texts.entries()) {
    const sender = index % 2 === 0 ? starter : contact;
    const context = sender.getContext(hoursAgo - index * HOURS_BETWEEN_MESSAGES);
    await markConversationRead(context, id);
    await sendMessage(context, id, { text });
  }
}

export async function seedMessages({ mara, jun, amira, diego, noor }: DemoUsers): Promise<void> {
  await seedConversation(jun, mara, 2, [
    'Hello Dr Okafor, could I come to office hours to go over amortised analysis?',
    'Of course. I’m in room 2.08 from two until four.',
    'Thank you. Should I bring anything?',
    'Bring your attempt so far, even if it’s rough.',
  ]);
  await seedConversation(amira, jun, 5, [
    'Are you going to the library after the lab?',
    'Yes, I booked a table on the second floor.',
    'Great, I’ll bring my notes on recurrences.',
    'See you there!',
  ]);
  await seedConversation(noor, mara, 9, ['Will the slides from this week be uploaded?']);
  await seedConversation(diego, jun, 30, ['Would you give a five-minute talk at hack night?']);
}
