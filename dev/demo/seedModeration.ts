import { formatMention } from '@quadside/rules/mentions/format';
import { pinPost, setCommentsLocked } from '../../server/src/actions/moderation/posts';
import { createComment } from '../../server/src/actions/posts/comments';
import { createPost } from '../../server/src/actions/posts/posts';
import type { DemoUsers } from './demoUsers';

export async function seedPinnedPost({ mara, jun }: DemoUsers, forumId: string): Promise<void> {
  const post = await createPost(mara.getContext(40), forumId, {
    kind: 'info',
    body: 'Midterm rules: 90 minutes, one sheet of notes.',
  });
  await createComment(jun.getContext(39), post.id, { body: 'Can we write on both sides?' });
  await createComment(mara.getContext(38), post.id, {
    body: `${formatMention({ userId: jun.id, name: 'Jun' })} yes, both sides.`,
  });
  await pinPost(mara.getContext(38), post.id);
  await setCommentsLocked(mara.getContext(38), post.id, true);
}
