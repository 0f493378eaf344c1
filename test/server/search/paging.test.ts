import { SECOND_MS } from '@quadside/rules/common/durations';
import { expect, test } from 'vitest';
import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { searchContent } from '../../support/search';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const POST_COUNT = 90;

// The distribution of a word decides whether a page is read by time or from the GIN index.
const WORD_CONDITIONS: Record<string, (postIndex: number) => boolean> = {
  always: () => true,
  even: (postIndex) => postIndex % 2 === 0,
  odd: (postIndex) => postIndex % 2 === 1,
  seldom: (postIndex) => postIndex % 13 === 0,
  formerly: (postIndex) => postIndex < 75,
  lately: (postIndex) => postIndex >= 80,
};

const server = await setUpTestServer();
const student = await createStudent(server);
const busyForum = await createForum(student);
const quietForum = await createForum(student);

const postsNewestFirst = [];
for (let postIndex = 0; postIndex < POST_COUNT; postIndex += 1) {
  server.clock.freezeAt(new Date(Date.now() + postIndex * SECOND_MS));
  const words = Object.keys(WORD_CONDITIONS).filter((word) => WORD_CONDITIONS[word](postIndex));
  const forum = postIndex % 9 === 0 ? quietForum : busyForum;
  const { id } = await createPost(student, forum, { body: words.join(' ') });
  postsNewestFirst.unshift({ id, words });
}

test.each([...Object.keys(WORD_CONDITIONS), 'even seldom', 'even odd', 'always formerly'])(
  'the pages for %j hold each match once, newest first',
  async (query) => {
    const queryWords = query.split(' ');
    const expectedIds = postsNewestFirst
      .filter(({ words }) => queryWords.every((word) => words.includes(word)))
      .map(({ id }) => id);
    const results = await searchContent(student, query, { limit: '1' });
    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  },
);

test('a user without forums finds nothing', async () => {
  expect(await searchContent(await createStudent(server), 'always')).toEqual([]);
});
