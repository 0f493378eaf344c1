import { createForum } from '../../server/src/actions/forums/forums';
import { openConversation } from '../../server/src/actions/messages/conversations';
import { sendMessage } from '../../server/src/actions/messages/sendMessage';
import { createPost } from '../../server/src/actions/posts/posts';
import { blockUser } from '../../server/src/actions/safety/blocks';
import { reportPost } from '../../server/src/actions/safety/contentReports';
import { reportMessage } from '../../server/src/actions/safety/messageReports';
import { addMembers, TERM_START_HOURS_AGO, type DemoUsers } from './demoUsers';

/** Leaves a reported post for the lecturer, and a reported message whose sender is blocked. */
export async function seedReports({ mara, jun, amira, tom }: DemoUsers): Promise<void> {
  const forumId = await createForum(mara.getContext(TERM_START_HOURS_AGO), {
    type: 'discussion',
    name: 'Textbook exchange',
    description: 'Buy, sell and lend course books.',
    visibility: 'public',
  });
  await addMembers(forumId, mara, [jun, amira, tom]);
  const post = await createPost(tom.getContext(52), forumId, {
    kind: 'info',
    body: 'Selling last year’s marked coursework for all second-year modules. Message me.',
  });
  await reportPost(jun.getContext(51), post.id, { reason: 'spam' });
  await reportPost(amira.getContext(50), post.id, {
    reason: 'cheating',
    note: 'Some of these are set again this term.',
  });

  const conversation = await openConversation(tom.getContext(49), amira.id);
  const message = await sendMessage(tom.getContext(49), conversation.id, {
    text: 'Want the answers to the next problem set? Half price today.',
  });
  await reportMessage(amira.getContext(48), message.id, { reason: 'cheating' });
  await blockUser(amira.getContext(48), tom.id);
}
