import { formatMention } from '@quadside/rules/mentions/format';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { listActivity } from '../../support/activity';
import { getTimeInDays } from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { createComment, createPost } from '../../support/posts';
import { importRoster, listRoster } from '../../support/roster';
import { generateEmail } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, classmate, forum } = await setUpClass(server);

/** Runs `sql` in a transaction that keeps its locks until the test commits it. */
async function beginTransaction(sql: string, values: unknown[]) {
  const client = new pg.Client(server.services.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(sql, values);
  return client;
}

function waitForBlockedStatements(count: number) {
  return waitUntil(`${count} statements wait for a lock`, async () => {
    const backends = await server.selectRows(`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return backends.length >= count;
  });
}

test('comments that queue for a post succeed while a job references that post', async () => {
  const post = await createPost(student, forum);
  await beginTransaction('SELECT FROM posts WHERE id = $1 FOR KEY SHARE', [post.id]);

  // Which of the waiting statements wakes first varies, so the race is repeated.
  for (let round = 0; round < 10; round++) {
    const edit = await beginTransaction('UPDATE posts SET body = body WHERE id = $1', [post.id]);
    const pendingComments = Promise.all([1, 2, 3].map(() => createComment(student, post)));
    await waitForBlockedStatements(3);
    await Promise.all([edit.query('COMMIT'), pendingComments]);
    await edit.end();
  }

  expect((await student.get(`/posts/${post.id}`)).body.commentCount).toBe(30);
});

test('a comment that waits for another notifies that one’s author', async () => {
  const post = await createPost(lecturer, forum);
  const edit = await beginTransaction('UPDATE posts SET body = body WHERE id = $1', [post.id]);
  const pendingComments = [student, classmate].map((user) => createComment(user, post));
  await waitForBlockedStatements(2);
  await edit.query('COMMIT');
  const comments = await Promise.all(pendingComments);

  const [earlier, later] = comments.sort((left, right) => left.sequence - right.sequence);
  const earlierAuthor = earlier.author.id === student.id ? student : classmate;
  const replies = await listActivity(server, earlierAuthor, 'reply');
  expect(replies.map(({ commentId }) => commentId)).toContain(later.id);
});

test('a comment does not deadlock with the deletion of its forum', async () => {
  const otherClass = await setUpClass(server);
  const post = await createPost(otherClass.lecturer, otherClass.forum);
  await server.waitForJobs();
  const forumValues = [otherClass.forum.id];
  const deletion = await beginTransaction(
    'SELECT FROM forums WHERE id = $1 FOR UPDATE',
    forumValues,
  );

  const pendingComment = otherClass.student.post(`/posts/${post.id}/comments`, {
    body: 'Too late',
  });
  await waitForBlockedStatements(1);
  await deletion.query('DELETE FROM forums WHERE id = $1', forumValues);
  await deletion.query('COMMIT');

  expect((await pendingComment).status).toBe(404);
});

test('the activity job succeeds while its comment is being deleted', async () => {
  const post = await createPost(student, forum);
  const comment = await createComment(student, post);
  await server.waitForJobs();
  const deletion = await beginTransaction('DELETE FROM comments WHERE id = $1', [comment.id]);

  const pendingJob = server.runJob('deliverActivity', {
    kind: 'mention',
    forumId: forum.id,
    postId: post.id,
    commentId: comment.id,
    recipientIds: [lecturer.id],
    occurredAt: comment.createdAt,
  });
  await waitForBlockedStatements(1);
  await Promise.all([deletion.query('COMMIT'), pendingJob]);

  expect(await listActivity(server, lecturer, 'mention')).toEqual([]);
});

test('marking activity as seen does not wait for the deletion of a comment', async () => {
  const body = formatMention({ userId: classmate.id, name: classmate.name });
  const comment = await createComment(student, await createPost(student, forum), body);
  await server.waitForJobs();
  await beginTransaction('DELETE FROM comments WHERE id = $1', [comment.id]);

  expect((await classmate.put('/activity/seen', { until: getTimeInDays(1) })).status).toBe(200);
});

test('an invitation that is locked during the mailing does not stay queued', async () => {
  await importRoster(lecturer, forum, [{ email: generateEmail() }]);
  await server.waitForJobs();
  await server.selectRows('UPDATE roster_entries SET mailed_at = NULL');
  const decline = await beginTransaction(
    `UPDATE roster_entries SET invitation_state = 'declined' WHERE forum_id = $1`,
    [forum.id],
  );

  const pendingJob = server.runJob('mailInvitations', { inviterId: lecturer.id });
  await waitForBlockedStatements(1);
  await Promise.all([decline.query('COMMIT'), pendingJob]);

  expect(await listRoster(lecturer, forum)).toMatchObject([{ status: 'invited' }]);
});
