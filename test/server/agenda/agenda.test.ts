import { describe, expect, test } from 'vitest';
import { listAgenda } from '../../support/agenda';
import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  getTimeInDays,
  handInAnswer,
  updateAssignment,
} from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { buildEventTimes, createEvent, setRsvp, updateEvent } from '../../support/events';
import { grantExtension } from '../../support/extensions';
import { addMembers, archiveClass, createForum, leaveForum } from '../../support/forums';
import { castVote, createSurvey } from '../../support/surveys';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('items of every kind and forum are listed soonest first', async () => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  await createSurvey(lecturer, forum, { closesAt: getTimeInDays(3) });
  await createEvent(student, await createForum(student), buildEventTimes(5));
  expect(await listAgenda(student)).toMatchObject([
    { kind: 'event', forumName: 'Computing Society', location: 'Library 3.02', state: null },
    { kind: 'assignment', forumName: 'Algorithms', title: 'Problem set 4', state: 'toDo' },
    { kind: 'survey', title: 'Shall we meet on Friday?', state: null },
  ]);
});

test('paging returns every item with the same time', async () => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  await createAssignment(lecturer, forum, { dueAt: post.assignment.dueAt });
  expect(await listAgenda(student)).toHaveLength(2);
});

test('a page takes two statements', async () => {
  const { student } = await createClassWithAssignment(server);
  await server.waitForJobs();
  expect(await server.recordStatements(() => student.get('/agenda'))).toHaveLength(2);
});

describe('assignments', () => {
  test('only the student who handed in has that state', async () => {
    const { student, classmate, post } = await createClassWithAssignment(server);
    await handInAnswer(student, post);
    expect(await listAgenda(student)).toMatchObject([{ state: 'handedIn' }]);
    expect(await listAgenda(classmate)).toMatchObject([{ state: 'toDo' }]);
  });

  test('neither a teacher nor the author has anything to hand in', async () => {
    const { lecturer, forum } = await setUpClass(server);
    const author = await createLecturer(server);
    await addMembers(lecturer, forum, author);
    await createAssignment(author, forum);
    expect(await listAgenda(lecturer)).toMatchObject([{ state: null }]);
    expect(await listAgenda(author)).toMatchObject([{ state: null }]);
  });

  test('after the class’s deadline only the student with an extension has the item', async () => {
    const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
    const dueAt = getTimeInDays(4);
    await grantExtension(lecturer, post, student, { dueAt });
    server.clock.freezeAt(getTimeInDays(3));
    expect(await listAgenda(student)).toMatchObject([{ startsAt: dueAt, isExtended: true }]);
    expect(await listAgenda(classmate)).toEqual([]);
  });

  test('an extension moves the item behind an earlier one', async () => {
    const { lecturer, student, forum, post } = await createClassWithAssignment(server);
    await createSurvey(lecturer, forum, { closesAt: getTimeInDays(3) });
    await grantExtension(lecturer, post, student, { dueAt: getTimeInDays(4) });
    expect(await listAgenda(student)).toMatchObject([{ kind: 'survey' }, { kind: 'assignment' }]);
  });

  test('a deadline that is brought forward has its new time', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const dueAt = getTimeInDays(1);
    await updateAssignment(lecturer, post, { dueAt });
    expect(await listAgenda(student)).toMatchObject([{ startsAt: dueAt, endsAt: dueAt }]);
  });

  test('a class deadline that is later than the extension applies', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await grantExtension(lecturer, post, student);
    const dueAt = getTimeInDays(6);
    await updateAssignment(lecturer, post, { dueAt });
    server.clock.freezeAt(getTimeInDays(5));
    expect(await listAgenda(student)).toMatchObject([{ startsAt: dueAt, isExtended: false }]);
  });

  test('an overdue assignment is listed only for those who can still hand in', async () => {
    const course = await createClassWithAssignment(server, { allowLate: true });
    await handInAnswer(course.classmate, course.post);
    server.clock.freezeAt(getTimeInDays(10));
    expect(await listAgenda(course.student)).toMatchObject([{ state: 'overdue' }]);
    expect(await listAgenda(course.classmate)).toEqual([]);
    expect(await listAgenda(course.lecturer)).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('switching allowLate to %s after the end leaves %d items', async (allowLate, itemCount) => {
    const course = await createClassWithAssignment(server, { allowLate: !allowLate });
    server.clock.freezeAt(getTimeInDays(10));
    await updateAssignment(course.lecturer, course.post, { allowLate });
    expect(await listAgenda(course.student)).toHaveLength(itemCount);
  });

  test('an author who has been made a student has the assignment to do', async () => {
    const { lecturer, forum } = await setUpClass(server);
    const author = await createLecturer(server);
    await addMembers(lecturer, forum, author);
    await createAssignment(author, forum);
    await server.db.models.User.update({ role: 'student' }, { where: { id: author.id } });
    expect(await listAgenda(author)).toMatchObject([{ state: 'toDo' }]);
  });

  test.each([
    ['it is due', ({ post }) => server.clock.freezeAt(post.assignment.dueAt)],
    ['it is ended', ({ lecturer, post }) => endAssignment(lecturer, post)],
    ['it is removed', ({ lecturer, post }) => lecturer.delete(`/posts/${post.id}`)],
    ['the student leaves', ({ student, forum }) => leaveForum(student, forum)],
    ['the class is archived', ({ lecturer, forum }) => archiveClass(lecturer, forum)],
  ])('an assignment is no longer listed once %s', async (_description, applyChange) => {
    const course = await createClassWithAssignment(server);
    await applyChange(course);
    expect(await listAgenda(course.student)).toEqual([]);
  });
});

describe('events', () => {
  test.each([
    [true, 'going'],
    [false, 'notGoing'],
  ])('the response %s gives the state %s', async (going, state) => {
    const { lecturer, student, forum } = await setUpClass(server);
    await setRsvp(student, await createEvent(lecturer, forum), going);
    expect(await listAgenda(student)).toMatchObject([{ state }]);
  });

  test.each([
    ['startsAt', 1],
    ['endsAt', 0],
  ])('at an event’s %s the agenda has %d items', async (field, itemCount) => {
    const { student, forum } = await setUpClass(server);
    const { event } = await createEvent(student, forum);
    server.clock.freezeAt(event[field]);
    expect(await listAgenda(student)).toHaveLength(itemCount);
  });

  test('a postponed event is still listed after its original time', async () => {
    const { student, forum } = await setUpClass(server);
    const post = await createEvent(student, forum);
    const times = buildEventTimes(100);
    await updateEvent(student, post, times);
    server.clock.freezeAt(post.event.endsAt);
    expect(await listAgenda(student)).toMatchObject([times]);
  });
});

describe('surveys', () => {
  test('a survey without a close time is not listed', async () => {
    const { student, forum } = await setUpClass(server);
    await createSurvey(student, forum);
    expect(await listAgenda(student)).toEqual([]);
  });

  test('a vote sets the state', async () => {
    const { student, forum } = await setUpClass(server);
    await castVote(
      student,
      await createSurvey(student, forum, { closesAt: getTimeInDays(1) }),
      'Yes',
    );
    expect(await listAgenda(student)).toMatchObject([{ state: 'voted' }]);
  });
});
