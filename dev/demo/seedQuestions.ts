import { createComment } from '../../server/src/actions/posts/comments';
import { createPost } from '../../server/src/actions/posts/posts';
import { setReplyApproval } from '../../server/src/actions/questions/approvals';
import { setHelpful, setSameQuestion } from '../../server/src/actions/questions/marks';
import type { DemoUsers } from './demoUsers';

export async function seedQuestions(users: DemoUsers, forumId: string): Promise<void> {
  const { amira, diego, mara, noor, olena, tom } = users;
  const question = await createPost(tom.getContext(30), forumId, {
    kind: 'question',
    body: 'Why does Dijkstra fail with negative weights? Can’t we add a constant to every edge?',
    anonymous: true,
  });
  await createComment(diego.getContext(29), question.id, { body: 'I wondered about this too.' });
  const reply = await createComment(noor.getContext(28), question.id, {
    body: 'A constant penalises paths with more edges, so a different path can become the shortest.',
  });
  for (const member of [amira, diego, olena]) {
    await setSameQuestion(member.getContext(28), question.id, true);
    await setHelpful(member.getContext(28), reply.id, true);
  }
  await setReplyApproval(mara.getContext(27), reply.id, 'endorsed', true);
  await createComment(tom.getContext(27), question.id, { body: 'That makes sense, thank you.' });

  await createPost(olena.getContext(27), forumId, {
    kind: 'question',
    body: 'Will the midterm cover amortised analysis?',
  });
}
