import { expect, test } from 'vitest';
import { listActivity } from '../../support/activity';
import { requireSuccess } from '../../support/apiClient';
import { setUpClass } from '../../support/classes';
import { createClass, getForum, leaveForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { listReportedContent, sendReport } from '../../support/safety';
import { connectSocket } from '../../support/sockets';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** `classmate` writes a post and a comment. */
async function setUpContent() {
  const members = await setUpClass(server);
  const post = await createPost(members.classmate, members.forum);
  return { ...members, post, comment: await createComment(members.classmate, post) };
}

test('reports on one post are listed together, with their reasons and notes', async () => {
  const { lecturer, student, forum, post } = await setUpContent();
  await sendReport(student, 'post', post, { reason: 'cheating', note: ' Answers for $5 ' });
  await sendReport(lecturer, 'post', post);
  expect(await listReportedContent(lecturer, forum)).toMatchObject([
    {
      post: { body: post.body, author: post.author },
      comment: null,
      reporterCount: 2,
      reasons: ['cheating', 'spam'],
      notes: ['Answers for $5'],
    },
  ]);
});

test('a second report by one member replaces their first', async () => {
  const { lecturer, student, forum, comment } = await setUpContent();
  await sendReport(student, 'comment', comment);
  await sendReport(student, 'comment', comment, { reason: 'harassment' });
  expect(await listReportedContent(lecturer, forum)).toMatchObject([
    { comment: { id: comment.id }, reporterCount: 1, reasons: ['harassment'], notes: [] },
  ]);
});

test('the list does not name the reporter', async () => {
  const { lecturer, student, forum, post } = await setUpContent();
  await sendReport(student, 'post', post);
  const json = JSON.stringify(await listReportedContent(lecturer, forum));
  expect(json).toContain(post.id);
  expect(json).not.toMatch(new RegExp(`${student.id}|${student.name}`));
});

test('a report does not unmask an anonymous author to an owner who does not teach', async () => {
  const { lecturer, student, classmate, forum } = await setUpClass(server);
  const question = await createPost(classmate, forum, { kind: 'question', anonymous: true });
  const reply = await requireSuccess(
    classmate.post(`/posts/${question.id}/comments`, { body: 'Anyone?', anonymous: true }),
  );
  await leaveForum(lecturer, forum);
  await sendReport(student, 'post', question);
  await sendReport(student, 'comment', reply);
  const items = await listReportedContent(student, forum);
  expect(items).toHaveLength(2);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`${classmate.id}|${classmate.name}`));
});

test('only moderators get the count and the event', async () => {
  const { lecturer, student, classmate, forum, post } = await setUpContent();
  const lecturerSocket = await connectSocket(server, lecturer);
  const authorSocket = await connectSocket(server, classmate);
  await sendReport(student, 'post', post);
  expect(await lecturerSocket.waitForEvent('forum:reports')).toEqual({ forumId: forum.id });
  expect(await authorSocket.collectEvents('forum:reports')).toEqual([]);
  expect((await getForum(lecturer, forum)).reportCount).toBe(1);
  expect((await getForum(classmate, forum)).reportCount).toBe(0);
});

test('a moderator’s activity lists a repeated report once, without its reporter', async () => {
  const { lecturer, student, post } = await setUpContent();
  await sendReport(student, 'post', post);
  await sendReport(student, 'post', post);
  const reportItems = await listActivity(server, lecturer, 'report');
  expect(reportItems).toHaveLength(1);
  expect(JSON.stringify(reportItems)).not.toContain(student.name);
});

test('dismissing a post’s reports keeps the post and the reports on its comments', async () => {
  const { lecturer, student, forum, post, comment } = await setUpContent();
  await sendReport(student, 'post', post);
  await sendReport(student, 'comment', comment);
  await requireSuccess(lecturer.delete(`/forums/${forum.id}/reports/${post.id}`));
  expect(await listReportedContent(lecturer, forum)).toMatchObject([
    { id: comment.id, post: { deleted: false } },
  ]);
});

test('the owner of another forum cannot dismiss a report', async () => {
  const { lecturer, student, forum, post } = await setUpContent();
  await sendReport(student, 'post', post);
  const otherOwner = await createLecturer(server);
  const otherForum = await createClass(otherOwner);
  await otherOwner.delete(`/forums/${otherForum.id}/reports/${post.id}`);
  expect(await listReportedContent(lecturer, forum)).toHaveLength(1);
});

test('removing a post closes its reports and those on its comments', async () => {
  const { lecturer, student, forum, post, comment } = await setUpContent();
  await sendReport(student, 'post', post);
  await sendReport(student, 'comment', comment);
  await requireSuccess(lecturer.delete(`/posts/${post.id}`));
  expect((await getForum(lecturer, forum)).reportCount).toBe(0);
});

test('a report that races the deletion of its comment leaves nothing open', async () => {
  const { lecturer, student, forum, comment } = await setUpContent();
  const [report] = await Promise.all([
    student.put(`/comments/${comment.id}/report`, { reason: 'spam' }),
    requireSuccess(lecturer.delete(`/comments/${comment.id}`)),
  ]);
  expect([204, 404]).toContain(report.status);
  expect((await getForum(lecturer, forum)).reportCount).toBe(0);
});

test('the list continues from its cursor', async () => {
  const { lecturer, student, forum, post, comment } = await setUpContent();
  await sendReport(student, 'post', post);
  await sendReport(student, 'comment', comment);
  const path = `/forums/${forum.id}/reports?limit=1`;
  const first = await requireSuccess(lecturer.get(path));
  const second = await requireSuccess(lecturer.get(`${path}&cursor=${first.nextCursor}`));
  expect([first.items[0].id, second.items[0].id].sort()).toEqual([post.id, comment.id].sort());
  expect(second.nextCursor).toBeNull();
});

test.each([
  [{}, { reason: 'Choose a reason' }],
  [{ reason: 'other', note: ' ' }, { note: 'Say what is wrong' }],
])('the report %j is refused with %j', async (input, fields) => {
  const { student, post } = await setUpContent();
  expect((await student.put(`/posts/${post.id}/report`, input)).body.error.fields).toEqual(fields);
});
