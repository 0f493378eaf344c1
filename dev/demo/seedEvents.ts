import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import { setRsvp } from '../../server/src/actions/events/setRsvp';
import { createPost } from '../../server/src/actions/posts/posts';
import type { DemoUsers } from './demoUsers';

export async function seedStudyGroup(users: DemoUsers, forumId: string): Promise<void> {
  const { amira, diego, noor, olena, tom } = users;
  const start = setHours(startOfDay(addDays(diego.getContext(0).now, 3)), 17);
  const post = await createPost(diego.getContext(26), forumId, {
    kind: 'event',
    body: 'Study group before the midterm, all welcome.',
    event: {
      title: 'Graphs study group',
      startsAt: start.toISOString(),
      endsAt: addHours(start, 2).toISOString(),
      location: 'Library 3.02',
    },
  });
  for (const [index, user] of [diego, amira, noor, olena].entries()) {
    await setRsvp(user.getContext(25 - index), post.id, true);
  }
  await setRsvp(tom.getContext(20), post.id, false);
}
