import { setClassArchived } from '../../server/src/actions/forums/archive';
import { createForum } from '../../server/src/actions/forums/forums';
import { createComment } from '../../server/src/actions/posts/comments';
import { createPost } from '../../server/src/actions/posts/posts';
import { uploadPdf } from './demoFiles';
import { addMembers, TERM_START_HOURS_AGO, type DemoUsers } from './demoUsers';

export async function seedArchivedClass({ mara, jun, amira }: DemoUsers): Promise<void> {
  const forumId = await createForum(mara.getContext(TERM_START_HOURS_AGO), {
    type: 'class',
    name: 'Maths Refresher',
    courseCode: 'CS 100',
    description: 'One week of proofs, sums and logarithms before the term starts.',
  });
  await addMembers(forumId, mara, [jun, amira]);
  const post = await createPost(mara.getContext(24 * 25), forumId, {
    kind: 'info',
    body: 'That was the last session. The worked solutions stay here for your revision.',
    attachmentIds: [await uploadPdf(mara, 'solutions.pdf', 'Worked solutions')],
  });
  await createComment(jun.getContext(24 * 24), post.id, { body: 'Thank you, this helped a lot.' });
  await setClassArchived(mara.getContext(24 * 23), forumId, true);
}
