import { beforeEach, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { getForum, leaveForum } from '../../support/forums';
import { buildMention } from '../../support/mentions';
import { createComment, createPost } from '../../support/posts';
import { deleteAccount } from '../../support/profile';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const nonMember = await createStudent(server, 'Olena Koval');

let lecturer, student, classmate, forum, post, comment;
beforeEach(async () => {
  ({ lecturer, student, classmate, forum } = await setUpClass(server));
  post = await createPost(student, forum, { body: `Ask ${buildMention(classmate)}` });
  comment = await createComment(student, post, `Thanks ${buildMention(classmate)}`);
  await lecturer.put(`/posts/${post.id}/pin`);
});

async function getHomePreview() {
  return (await getForum(student, forum)).latestPostPreview;
}

async function expectMentionedAs(name: string) {
  const mention = buildMention(classmate, name);
  expect((await student.get(`/posts/${post.id}`)).body.body).toBe(`Ask ${mention}`);
  expect((await student.get(`/posts/${post.id}/comments`)).body.items).toMatchObject([
    { body: `Thanks ${mention}` },
  ]);
  expect((await student.get(`/forums/${forum.id}/pins`)).body.items).toMatchObject([
    { preview: `Ask @${name}` },
  ]);
  expect(await getHomePreview()).toBe(`Ask @${name}`);
}

test.each([
  ['Amira Roth', 'Amira Roth'],
  ['$& \\1 %s 王芳', '$& \\1 %s 王芳'],
  ['Amira [TA]', 'Amira (TA)'],
])('a mention follows a rename to %s', async (name, expectedName) => {
  await classmate.patch('/me', { name });
  await expectMentionedAs(expectedName);
});

test('a mention of a deleted account says so', async () => {
  await deleteAccount(server, classmate);
  await expectMentionedAs('Deleted user');
});

test('no stored text holds the mentioned name', async () => {
  const { Post, Comment } = server.db.models;
  const records = [await Post.findByPk(post.id), await Comment.findByPk(comment.id)];
  expect(JSON.stringify(records)).not.toContain('Amira');
});

test('the name that the author sent is ignored', async () => {
  const { body } = await createComment(student, post, buildMention(classmate, 'The dean'));
  expect(body).toBe(buildMention(classmate));
});

test('a preview never ends inside a mention', async () => {
  const start = 'a'.repeat(118);
  await createPost(student, forum, { body: `${start} ${buildMention(classmate)} knows` });
  expect(await getHomePreview()).toBe(`${start} @Amira Benali…`);
});

test.each([
  ['a new post', (body) => student.post(`/forums/${forum.id}/posts`, { kind: 'info', body })],
  ['an edited post', (body) => student.patch(`/posts/${post.id}`, { body })],
  ['a new comment', (body) => student.post(`/posts/${post.id}/comments`, { body })],
  ['an edited comment', (body) => student.patch(`/comments/${comment.id}`, { body })],
])('%s cannot mention a non-member', async (_description, sendBody) => {
  expect(await sendBody(buildMention(nonMember, 'Olena'))).toMatchObject({
    status: 400,
    body: { error: { fields: { body: '@Olena isn’t a member here. Remove the mention' } } },
  });
});

test('mention markup in a title names nobody', async () => {
  const survey = { question: buildMention(nonMember, ''), options: ['Yes', 'No'], multiple: false };
  await createPost(student, forum, { kind: 'survey', survey });
  expect(await getHomePreview()).not.toContain('Olena');
});

test('mention markup that a noncharacter splits names nobody', async () => {
  await createPost(student, forum, { body: `@[]\ufdef(user:${nonMember.id})` });
  expect(await getHomePreview()).not.toContain('Olena');
});

test('an edit keeps the mention of someone who has left', async () => {
  await leaveForum(classmate, forum);
  const body = `${comment.body}!`;
  expect((await student.patch(`/comments/${comment.id}`, { body })).body.body).toBe(body);
});

test.each([
  [2_000, 201],
  [2_001, 400],
])('a comment that reads as %i characters gets status %i', async (length, expectedStatus) => {
  const body = buildMention(classmate) + '!'.repeat(length - '@Amira Benali'.length);
  expect((await student.post(`/posts/${post.id}/comments`, { body })).status).toBe(expectedStatus);
});

test('more than 20 mentions are refused', async () => {
  const body = buildMention(classmate).repeat(21);
  const response = await student.post(`/posts/${post.id}/comments`, { body });
  expect(response.body.error.code).toBe('tooManyMentions');
});
