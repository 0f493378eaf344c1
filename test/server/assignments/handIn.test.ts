import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createClassWithAssignment,
  endAssignment,
  getAssignment,
  getOwnAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('the post summarises the student’s own answer', async () => {
  const { student, classmate, post } = await createClassWithAssignment(server);
  const file = await uploadFile(student);
  const { submittedAt } = await handInAnswer(student, post, { text: '', attachmentIds: [file.id] });

  const expectedSummary = { submittedAt, late: false, attachmentCount: 1, score: null };
  expect((await getAssignment(student, post)).myAnswer).toEqual(expectedSummary);
  expect((await getAssignment(classmate, post)).myAnswer).toBeNull();
});

test.each([
  ['blank', ' \n '],
  ['missing', undefined],
  ['a number', 7],
  ['over 20,000 characters', 'x'.repeat(20_001)],
])('text that is %s is refused by name', async (_name, text) => {
  const { student, post } = await createClassWithAssignment(server);
  const response = await student.put(`/posts/${post.id}/answer`, { text });
  expect(response.status).toBe(400);
  expect(response.body.error.fields).toHaveProperty('text');
});

test('text is stored as written', async () => {
  const { student, post } = await createClassWithAssignment(server);
  const text = "echo $1 $$ :name ? '); -- \\0 😀\n\tindented";
  await handInAnswer(student, post, { text });
  expect((await getOwnAnswer(student, post)).text).toBe(text);
});

test('a teacher cannot hand in', async () => {
  const { lecturer, post } = await createClassWithAssignment(server);
  expect((await lecturer.put(`/posts/${post.id}/answer`, { text: 'Mine' })).status).toBe(403);
});

test('someone outside the class cannot find the assignment', async () => {
  const { post } = await createClassWithAssignment(server);
  const nonMember = await createStudent(server);
  expect((await nonMember.put(`/posts/${post.id}/answer`, { text: 'Mine' })).status).toBe(404);
});

test('an info post takes no answer', async () => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  const post = await createPost(lecturer, forum);
  expect((await student.put(`/posts/${post.id}/answer`, { text: 'Mine' })).status).toBe(404);
});

describe('resubmitting', () => {
  test('a new version may keep a file, which the earlier version also keeps', async () => {
    const { student, post } = await createClassWithAssignment(server);
    const [keptFile, droppedFile] = [await uploadFile(student), await uploadFile(student)];
    await handInAnswer(student, post, { attachmentIds: [keptFile.id, droppedFile.id] });
    const answer = await handInAnswer(student, post, { attachmentIds: [keptFile.id] });

    expect(answer).toMatchObject({ versionNumber: 2, attachments: [keptFile] });
    expect((await student.get(`/answers/${answer.id}/versions`)).body.items).toMatchObject([
      { versionNumber: 1, attachments: [keptFile, droppedFile] },
    ]);
  });

  test('one unusable file refuses the version and leaves the earlier one whole', async () => {
    const { student, classmate, post } = await createClassWithAssignment(server);
    const [ownFile, foreignFile] = [await uploadFile(student), await uploadFile(classmate)];
    const answer = await handInAnswer(student, post, { attachmentIds: [ownFile.id] });

    const input = { text: 'Second try', attachmentIds: [foreignFile.id] };
    expect((await student.put(`/posts/${post.id}/answer`, input)).status).toBe(400);
    expect(await getOwnAnswer(student, post)).toEqual(answer);
  });

  test('a retry after the end returns the answer that arrived in time', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const clientId = randomUUID();
    const answer = await handInAnswer(student, post, { clientId });
    await endAssignment(lecturer, post);
    expect(await handInAnswer(student, post, { clientId })).toEqual(answer);
  });

  test('concurrent first hand-ins become versions of one answer', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await Promise.all(Array.from({ length: 5 }, () => handInAnswer(student, post)));
    expect(await listAnswers(lecturer, post)).toMatchObject([{ versionNumber: 5 }]);
  });
});

describe('the deadline', () => {
  const dueAt = '2027-03-29T23:59:59.999Z';

  test('the last minute counts in full', async () => {
    server.clock.freezeAt('2027-03-29T23:59:45Z');
    const { student, post } = await createClassWithAssignment(server, { dueAt });
    expect(await handInAnswer(student, post)).toMatchObject({
      late: false,
      submittedAt: '2027-03-29T23:59:45.000Z',
    });
  });

  test('the next minute is refused, and the earlier answer stays whole', async () => {
    server.clock.freezeAt('2027-03-29T23:59:45Z');
    const { student, post } = await createClassWithAssignment(server, { dueAt });
    const file = await uploadFile(student);
    const answer = await handInAnswer(student, post, { attachmentIds: [file.id] });

    server.clock.freezeAt('2027-03-30T00:00:00Z');
    const response = await student.put(`/posts/${post.id}/answer`, { text: 'One more thing' });
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'assignmentEnded' } } });
    expect(await getOwnAnswer(student, post)).toEqual(answer);
  });

  test('the assignment ends at exactly its due time', async () => {
    server.clock.freezeAt('2027-03-29T23:59:59.998Z');
    const { student, post } = await createClassWithAssignment(server, { dueAt });
    expect((await getAssignment(student, post)).state).toBe('open');
    server.clock.advanceBy(1);
    expect((await getAssignment(student, post)).state).toBe('ended');
  });
});

describe('with late answers allowed', () => {
  test('exactly one late hand-in is accepted, and marked as late', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server, {
      allowLate: true,
    });
    await endAssignment(lecturer, post);
    const responses = await Promise.all(
      ['First', 'Second', 'Third'].map((text) => student.put(`/posts/${post.id}/answer`, { text })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await getOwnAnswer(student, post)).toMatchObject({ late: true, versionNumber: 1 });
  });

  test('an on-time answer is read-only after the end', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server, {
      allowLate: true,
    });
    await handInAnswer(student, post);
    await endAssignment(lecturer, post);
    expect((await student.put(`/posts/${post.id}/answer`, { text: 'Better' })).status).toBe(409);
  });
});

describe('while one hand-in is blocked just before its commit', () => {
  function waitForBlockedRequests(expectedCount) {
    return waitUntil(`${expectedCount} requests wait for a lock`, async () => {
      const rows = await server.selectRows(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rows.length === expectedCount;
    });
  }

  /** Starts a hand-in that waits for a lock on its file, the last row that it writes. */
  async function startBlockedHandIn(student, post) {
    const { sequelize } = server.db;
    const file = await uploadFile(student);
    const transaction = await sequelize.transaction();
    await sequelize.query('SELECT FROM attachments WHERE id = $1 FOR UPDATE', {
      bind: [file.id],
      transaction,
    });
    const pendingAnswer = handInAnswer(student, post, { attachmentIds: [file.id] });
    await waitForBlockedRequests(1);
    return async function finishHandIn() {
      await transaction.commit();
      return pendingAnswer;
    };
  }

  test('another student hands in without waiting', async () => {
    const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
    const finishHandIn = await startBlockedHandIn(student, post);
    await handInAnswer(classmate, post);
    const answers = await listAnswers(lecturer, post);
    await finishHandIn();
    expect(answers).toMatchObject([{ student: { id: classmate.id } }]);
  });

  test('"End now" waits for it, so it is on time', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const finishHandIn = await startBlockedHandIn(student, post);
    const pendingEnd = endAssignment(lecturer, post);
    await waitForBlockedRequests(2);
    expect(await finishHandIn()).toMatchObject({ late: false });
    expect((await pendingEnd).assignment.state).toBe('ended');
  });
});
