import { DAY_MS } from '@quadside/rules/common/durations';
import { formatMention } from '@quadside/rules/mentions/format';
import { describe, expect, test } from 'vitest';
import { listActivity } from '../../support/activity';
import { requireSuccess } from '../../support/apiClient';
import {
  createClassWithAssignment,
  getTimeInDays,
  gradeAnswer,
  handInAnswer,
  updateAssignment,
} from '../../support/assignments';
import { buildEventTimes, createEvent, setRsvp, updateEvent } from '../../support/events';
import { grantExtension, requestExtension } from '../../support/extensions';
import { createClass, joinByCode, removeMember } from '../../support/forums';
import { sendMessage, setUpConversation } from '../../support/messages';
import { createComment, createPost } from '../../support/posts';
import { sendReport } from '../../support/safety';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function listTitles(user: TestUser, kind: string) {
  return (await listActivity(server, user, kind)).map(({ title }) => title);
}

async function listMissedBodies(user: TestUser, after = getTimeInDays(-1)) {
  const { items } = await requireSuccess(user.get(`/notifications?after=${after}`));
  return items.map(({ body }) => body);
}

describe('requests', () => {
  test('a join request reaches only the moderators', async () => {
    const { lecturer, student, forum } = await createClassWithAssignment(server);
    await joinByCode(await createStudent(server, 'Noor Patel'), forum);
    expect(await listTitles(lecturer, 'joinRequest')).toEqual(['Noor Patel asked to join']);
    expect(await listTitles(student, 'joinRequest')).toEqual([]);
  });

  test('an approval reaches the applicant', async () => {
    const { student } = await createClassWithAssignment(server);
    expect(await listActivity(server, student, 'joinApproved')).toMatchObject([
      { body: 'Algorithms' },
    ]);
  });

  test('the teachers hear of a lecturer who joins a public class', async () => {
    const teacher = await createLecturer(server);
    const forum = await createClass(teacher, { visibility: 'public' });
    await joinByCode(await createStudent(server), forum);
    await joinByCode(await createLecturer(server, 'Lena Fischer'), forum);
    expect(await listTitles(teacher, 'lecturerJoined')).toEqual([
      'Lena Fischer joined with a lecturer’s account',
    ]);
  });

  test('a request for more time reaches the graders', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await requestExtension(student, post);
    expect(await listActivity(server, lecturer)).toMatchObject([
      { title: 'Jun Lindqvist asked for more time', body: 'Problem set 4' },
    ]);
  });
});

describe('moved times', () => {
  test('a due time that moves twice is one item', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(3) });
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(4) });
    expect(await listTitles(student, 'dueTimeMoved')).toHaveLength(1);
  });

  test('a student whose extension ends later is not told', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await grantExtension(lecturer, post, student);
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(3) });
    expect(await listTitles(student, 'dueTimeMoved')).toEqual([]);
  });

  test('a student whose deadline falls back to their extension is told', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await grantExtension(lecturer, post, student, { dueAt: getTimeInDays(4) });
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(6) });
    const socket = await connectSocket(server, student);
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(3) });
    expect(await socket.collectEvents('notification:new')).toHaveLength(1);
  });

  test.each([
    ['a new time', buildEventTimes(96), 1],
    ['a new location', { location: 'Lecture hall 7' }, 1],
    ['a new title', { title: 'Trees' }, 0],
  ])(
    'an event with %s notifies a member who is going accordingly',
    async (_name, changes, count) => {
      const { lecturer, student, forum } = await createClassWithAssignment(server);
      const post = await createEvent(lecturer, forum);
      await setRsvp(student, post, true);
      await updateEvent(lecturer, post, changes);
      expect(await listTitles(student, 'eventMoved')).toHaveLength(count);
    },
  );
});

describe('timestamps', () => {
  test('a new assignment has its due time', async () => {
    const { student, post } = await createClassWithAssignment(server);
    const [{ dueAt }] = await listActivity(server, student, 'newAssignment');
    expect(dueAt).toBe(post.assignment.dueAt);
  });

  test('a moved event has its new times', async () => {
    const { lecturer, student, forum } = await createClassWithAssignment(server);
    const post = await createEvent(lecturer, forum);
    const eventTimes = buildEventTimes(96);
    await setRsvp(student, post, true);
    await updateEvent(lecturer, post, eventTimes);
    expect(await listActivity(server, student, 'eventMoved')).toMatchObject([{ eventTimes }]);
  });

  test('a grade has no due time', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 85 });
    expect(await listActivity(server, student, 'grade')).toMatchObject([{ dueAt: null }]);
  });
});

test('a grade that is saved empty is not announced', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), { score: null });
  expect(await listTitles(student, 'grade')).toEqual([]);
});

test('a report is no longer listed once none is left to review', async () => {
  const { lecturer, student, classmate, forum } = await createClassWithAssignment(server);
  const post = await createPost(classmate, forum);
  await sendReport(student, 'post', post);
  expect(await listTitles(lecturer, 'report')).toHaveLength(1);
  await requireSuccess(lecturer.delete(`/posts/${post.id}`));
  expect(await listTitles(lecturer, 'report')).toEqual([]);
});

describe('held scores', () => {
  async function gradeWithHold() {
    const course = await createClassWithAssignment(server, { holdScores: true });
    const answer = await handInAnswer(course.student, course.post);
    await gradeAnswer(course.lecturer, answer, { score: 87 });
    return course;
  }

  test('a held grade is not announced', async () => {
    const { student } = await gradeWithHold();
    expect(await listTitles(student, 'grade')).toEqual([]);
  });

  test('the release reaches only the graded students', async () => {
    const { lecturer, student, classmate, post } = await gradeWithHold();
    await requireSuccess(lecturer.delete(`/posts/${post.id}/score-hold`));
    expect(await listTitles(student, 'grade')).toEqual(['Your answer has been graded']);
    expect(await listTitles(classmate, 'grade')).toEqual([]);
  });
});

describe('replies and mentions', () => {
  test('a reply reaches the post’s author and an earlier commenter', async () => {
    const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
    await createComment(student, post, 'May weights be negative?');
    await createComment(classmate, post, '**Yes**');
    expect(await listActivity(server, student, 'reply')).toMatchObject([{ body: 'Yes' }]);
    expect(await listTitles(lecturer, 'reply')).toHaveLength(2);
    expect(await listTitles(classmate, 'reply')).toEqual([]);
  });

  test('an anonymous reply names its author only to a teacher', async () => {
    const { lecturer, student, classmate, forum } = await createClassWithAssignment(server);
    const post = await createPost(student, forum, { kind: 'question', body: 'Why?' });
    await createComment(lecturer, post);
    await requireSuccess(
      classmate.post(`/posts/${post.id}/comments`, { body: 'Same', anonymous: true }),
    );
    expect(await listTitles(student, 'reply')).toContain('Anonymous replied to “Why?”');
    expect(await listTitles(lecturer, 'reply')).toEqual(['Amira Benali replied to “Why?”']);
  });

  test('an edit does not repeat a mention', async () => {
    const { student, classmate, forum } = await createClassWithAssignment(server);
    const body = formatMention({ userId: student.id, name: student.name });
    const post = await createPost(classmate, forum, { body });
    const [mention] = await listActivity(server, student, 'mention');
    await student.put('/activity/seen', { ids: [mention.id] });
    await classmate.patch(`/posts/${post.id}`, { body: `${body}, look` });
    expect(await listActivity(server, student, 'mention')).toMatchObject([
      { body: '@Jun Lindqvist, look', seen: true },
    ]);
  });
});

describe('the list', () => {
  test('omits the items of a removed post', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await server.waitForJobs();
    await lecturer.delete(`/posts/${post.id}`);
    expect(await listTitles(student, 'newAssignment')).toEqual([]);
  });

  test('omits the items of a forum that the user was removed from', async () => {
    const { lecturer, student, forum } = await createClassWithAssignment(server);
    await server.waitForJobs();
    await removeMember(lecturer, forum, student);
    expect(await listActivity(server, student)).toEqual([]);
  });

  test('an item newer than the seen mark stays unseen', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const [{ createdAt }] = await listActivity(server, student);
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(3) });
    const [{ id, path }] = await listActivity(server, student);
    const { body } = await student.put('/activity/seen', { until: createdAt });
    expect(body.items).toEqual([{ id, path }]);
  });

  test('takes two statements', async () => {
    const { student } = await createClassWithAssignment(server);
    expect(await server.recordStatements(() => student.get('/activity'))).toHaveLength(2);
  });

  test('loses an item after 90 days', async () => {
    const { student } = await createClassWithAssignment(server);
    await server.waitForJobs();
    server.clock.advanceBy(91 * DAY_MS);
    await server.runJob('deleteExpiredActivity');
    server.clock.reset();
    expect(await listActivity(server, student)).toEqual([]);
  });
});

describe('devices', () => {
  test('a closed app fetches the notifications that a connected one received', async () => {
    const { sender, recipient, forum, conversation } = await setUpConversation(server);
    const socket = await connectSocket(server, recipient);
    await sendMessage(sender, conversation, 'Hello');
    await createPost(sender, forum, { body: 'Notes' });
    await server.waitForJobs();
    const { body } = await recipient.get(`/notifications?after=${getTimeInDays(-1)}`);
    expect(body.items).toMatchObject([{ body: 'Hello' }, { body: 'Jun Lindqvist: Notes' }]);
    expect(await socket.collectEvents('notification:new')).toEqual(body.items);
  });

  test('nothing up to the cursor is fetched again', async () => {
    const { sender, recipient, forum } = await setUpConversation(server);
    const { createdAt } = await createPost(sender, forum);
    expect(await listMissedBodies(recipient, createdAt)).toEqual([]);
  });

  test('a post in a muted forum raises nothing', async () => {
    const { sender, recipient, forum } = await setUpConversation(server);
    await requireSuccess(recipient.put(`/forums/${forum.id}/mute`));
    const socket = await connectSocket(server, recipient);
    await createPost(sender, forum);
    await server.waitForJobs();
    expect(await socket.collectEvents('notification:new')).toEqual([]);
    expect(await listMissedBodies(recipient)).toEqual([]);
  });
});
