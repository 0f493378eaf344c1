import type { Post } from '@quadside/rules/posts/types';
import { addDays, setHours, startOfDay } from 'date-fns';
import { createPost } from '../../server/src/actions/posts/posts';
import { castVote } from '../../server/src/actions/surveys/castVote';
import type { UserContext } from '../../server/src/context';
import type { DemoUsers } from './demoUsers';

async function voteByIndex(context: UserContext, post: Post, ...indexes: number[]): Promise<void> {
  const optionIds = post.survey?.options.map(({ id }) => id) ?? [];
  const chosenIds = optionIds.filter((_id, index) => indexes.includes(index));
  await castVote(context, post.id, chosenIds);
}

/** Jun has not voted, so that a demo login sees the survey without its results. */
export async function seedOpenSurvey(users: DemoUsers, forumId: string): Promise<void> {
  const { mara, amira, diego, noor, olena } = users;
  const post = await createPost(mara.getContext(20), forumId, {
    kind: 'survey',
    survey: {
      question: 'Which slot suits the revision class?',
      options: ['Tuesday 14:00', 'Thursday 10:00'],
      closesAt: setHours(startOfDay(addDays(mara.getContext(0).now, 3)), 12).toISOString(),
    },
  });
  for (const [index, user] of [mara, amira, diego, noor, olena].entries()) {
    await voteByIndex(user.getContext(19), post, index % 2);
  }
}

export async function seedClosedSurvey(
  { mara, jun, olena }: DemoUsers,
  forumId: string,
): Promise<void> {
  const post = await createPost(mara.getContext(120), forumId, {
    kind: 'survey',
    survey: {
      question: 'Which topics should the next lab go over again?',
      options: ['Joins', 'Normal forms', 'Indexes', 'Isolation levels'],
      multiple: true,
      closesAt: mara.getContext(72).now.toISOString(),
    },
  });
  await voteByIndex(jun.getContext(110), post, 1, 3);
  await voteByIndex(olena.getContext(100), post, 2, 3);
}
