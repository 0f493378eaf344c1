import { createForum } from '../../server/src/actions/forums/forums';
import { createPost } from '../../server/src/actions/posts/posts';
import { addMembers, TERM_START_HOURS_AGO, type DemoUsers } from './demoUsers';

export async function seedDiscussionForums(users: DemoUsers): Promise<void> {
  const { mara, jun, amira, diego, noor, olena, tom } = users;
  const forums = [
    {
      name: 'Computing Society',
      description: 'Hack nights, talks and side projects.',
      owner: diego,
      members: [mara, jun, amira, noor],
      body: 'Hack night moves to room 2.14',
    },
    {
      name: 'Thesis Writers',
      description: 'Drafts, templates and moral support.',
      owner: olena,
      members: [mara, amira],
      body: 'Is there a template for the abstract?',
    },
    {
      name: 'Campus Cycling',
      description: 'Weekend rides for every pace.',
      owner: tom,
      members: [noor],
      body: 'Sunday ride: 40 km, easy pace',
    },
  ];
  for (const { owner, members, body, ...details } of forums) {
    const forumId = await createForum(owner.getContext(TERM_START_HOURS_AGO), {
      type: 'discussion',
      visibility: 'public',
      ...details,
    });
    await addMembers(forumId, owner, members);
    await createPost(owner.getContext(7), forumId, { kind: 'info', body });
  }
}
