import { formatMention } from '@quadside/rules/mentions/format';
import { expect, test } from 'vitest';
import { createAssignment, handInAnswer } from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { createEvent } from '../../support/events';
import { uploadFile } from '../../support/files';
import { addMembers, createForum, leaveForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { searchContent } from '../../support/search';
import { createSurvey } from '../../support/surveys';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, classmate, forum } = await setUpClass(server);
const otherForum = await createForum(student);

async function findIds(query: string, parameters = {}) {
  return (await searchContent(student, query, parameters)).map(({ id }) => id);
}

function sortNewestFirst(items) {
  const keys = items.map(({ createdAt, id }) => `${createdAt} ${id}`);
  return keys
    .sort()
    .reverse()
    .map((key) => key.split(' ')[1]);
}

test('a comment is found with its post, forum and author', async () => {
  const post = await createPost(student, forum);
  const comment = await createComment(lecturer, post, 'Try memoisation');
  expect(await searchContent(student, 'memo')).toMatchObject([
    {
      id: comment.id,
      type: 'comment',
      postId: post.id,
      forum: { id: forum.id, name: forum.name },
      author: { id: lecturer.id, teaches: true },
    },
  ]);
});

test('a post is found by a file name, and lists only the files that match', async () => {
  const files = [
    await uploadFile(lecturer, { fileName: 'Решение 作业 №2.pdf' }),
    await uploadFile(lecturer, { fileName: 'slides.pdf' }),
  ];
  const post = await createPost(lecturer, forum, { attachmentIds: files.map(({ id }) => id) });
  expect(await searchContent(student, '作业')).toMatchObject([
    {
      id: post.id,
      fileNames: [{ text: files[0].fileName, matches: [{ startIndex: 8, endIndex: 10 }] }],
    },
  ]);
});

test('an event is found by its title and location', async () => {
  await createEvent(student, forum, { title: 'Hackathon', location: 'Observatory' });
  expect(await searchContent(student, 'hack observ')).toMatchObject([
    { title: { text: 'Hackathon' }, details: [{ text: 'Observatory' }] },
  ]);
});

test('a survey is found by an option', async () => {
  await createSurvey(student, forum, { options: ['Haskell', 'Prolog'] });
  expect(await searchContent(student, 'prolog')).toMatchObject([{ details: [{ text: 'Prolog' }] }]);
});

test('answers are not searched', async () => {
  await handInAnswer(classmate, await createAssignment(lecturer, forum), { text: 'Induction' });
  expect(await findIds('induction')).toEqual([]);
});

test('forumId limits the search to one forum', async () => {
  const post = await createPost(student, forum, { body: 'Quicksort' });
  await createPost(student, otherForum, { body: 'Quicksort' });
  expect(await findIds('quicksort')).toHaveLength(2);
  expect(await findIds('quicksort', { forumId: forum.id })).toEqual([post.id]);
});

test.each(['posts', 'comments'])('edited %s are found by their new text only', async (resource) => {
  const post = await createPost(student, forum, { body: 'Posts before' });
  const { id } =
    resource === 'posts' ? post : await createComment(student, post, 'Comments before');
  await student.patch(`/${resource}/${id}`, { body: `${resource} after` });
  expect(await findIds(`${resource} before`)).toEqual([]);
  expect(await findIds(`${resource} after`)).toEqual([id]);
});

test('a removed post and its comments leave the index', async () => {
  const post = await createPost(student, forum, { body: 'Retracted' });
  await createComment(classmate, post, 'Retracted too');
  await student.delete(`/posts/${post.id}`);
  expect(await findIds('retracted')).toEqual([]);
});

test('someone who left a forum finds nothing in it', async () => {
  const formerMember = await createStudent(server);
  await addMembers(lecturer, forum, formerMember);
  await createPost(formerMember, forum, { body: 'Farewell' });
  await leaveForum(formerMember, forum);
  expect(await searchContent(formerMember, 'farewell')).toEqual([]);
});

test('an anonymous question names its author to teachers and not to classmates', async () => {
  await createPost(classmate, forum, { kind: 'question', body: 'Recursion?', anonymous: true });
  expect(await searchContent(lecturer, 'recurs')).toMatchObject([{ author: { id: classmate.id } }]);
  expect(await searchContent(student, 'recurs')).toMatchObject([{ author: { id: null } }]);
});

test('a mention is shown by name, and neither the name nor the id is indexed', async () => {
  const mention = formatMention({ userId: classmate.id, name: classmate.name });
  await createPost(student, forum, { body: `Kudos ${mention}` });
  const [{ excerpt }] = await searchContent(student, 'kudos');
  expect(excerpt.text).toBe(`Kudos @${classmate.name}`);
  expect([...(await findIds(classmate.name)), ...(await findIds(classmate.id))]).toEqual([]);
});

test('pages hold each match once, newest first, through dense and sparse ranges', async () => {
  const post = await createPost(student, forum, { body: 'Treap' });
  const matches = [post, await createPost(student, otherForum, { body: 'Treap' })];
  for (let index = 0; index < 20; index += 1) {
    const isMatch = index < 4 || index > 15;
    const comment = await createComment(classmate, post, isMatch ? 'Treap' : 'Unrelated');
    if (isMatch) matches.push(comment);
  }
  expect(await findIds('treap', { limit: '1' })).toEqual(sortNewestFirst(matches));
});

test('a search takes two statements', async () => {
  await createPost(student, forum, { body: 'Amortised' });
  expect(await server.recordStatements(() => findIds('amortised'))).toHaveLength(2);
});
