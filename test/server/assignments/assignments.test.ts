import { describe, expect, test } from 'vitest';
import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  getAssignment,
  getOwnAnswer,
  getTimeInDays,
  gradeAnswer,
  handInAnswer,
  listAnswers,
  updateAssignment,
} from '../../support/assignments';
import { addCoLecturer, addMembers, createForum } from '../../support/forums';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

function buildAssignmentPost(fields = {}) {
  const assignment = { title: 'Essay', dueAt: getTimeInDays(1), maxScore: 20, ...fields };
  return { kind: 'assignment', assignment };
}

/** The student has read the classmate's answer, and has not answered. */
async function createEndedAssignmentWithReader() {
  const course = await createClassWithAssignment(server);
  await handInAnswer(course.classmate, course.post);
  await endAssignment(course.lecturer, course.post);
  await listAnswers(course.student, course.post);
  return course;
}

describe('creating', () => {
  test('a new assignment is open and refuses late answers', async () => {
    const { post } = await createClassWithAssignment(server);
    expect(post.assignment).toMatchObject({
      title: 'Problem set 4',
      state: 'open',
      closedAt: null,
      allowLate: false,
    });
  });

  test('a student cannot create one', async () => {
    const { student, forum } = await createClassWithAssignment(server);
    const response = await student.post(`/forums/${forum.id}/posts`, buildAssignmentPost());
    expect(response.status).toBe(403);
  });

  test('a discussion forum cannot have one', async () => {
    const lecturer = await createLecturer(server);
    const forum = await createForum(lecturer);
    const response = await lecturer.post(`/forums/${forum.id}/posts`, buildAssignmentPost());
    expect(response.status).toBe(403);
  });

  test.each([
    ['title', '  '],
    ['maxScore', 0],
    ['maxScore', 10_001],
    ['maxScore', 7.5],
    ['dueAt', '2099-02-30T12:00:00Z'],
    ['dueAt', '2099-03-29T18:00:00'],
    ['dueAt', '2020-01-01T12:00:00Z'],
  ])('%s %j is refused by name and leaves no post', async (field, value) => {
    const { lecturer, forum } = await createClassWithAssignment(server);
    const path = `/forums/${forum.id}/posts`;
    const response = await lecturer.post(path, buildAssignmentPost({ [field]: value }));
    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([`assignment.${field}`]);
    expect((await lecturer.get(path)).body.items).toHaveLength(1);
  });
});

describe('who runs an assignment', () => {
  test('a lecturer who is an ordinary member cannot run another lecturer’s', async () => {
    const { lecturer, student, forum, post } = await createClassWithAssignment(server);
    const guest = await createLecturer(server, 'Tom Whitaker');
    await addMembers(lecturer, forum, guest);
    const answer = await handInAnswer(student, post);

    const responses = [
      await guest.get(`/posts/${post.id}/answers`),
      await guest.get(`/posts/${post.id}/answers/statistics`),
      await guest.put(`/answers/${answer.id}/grade`, { score: 1, revision: 1 }),
      await guest.patch(`/posts/${post.id}`, { assignment: { allowLate: true } }),
      await guest.post(`/posts/${post.id}/end`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  });

  test('a lecturer who is an ordinary member runs their own', async () => {
    const { lecturer, student, forum } = await createClassWithAssignment(server);
    const guest = await createLecturer(server, 'Tom Whitaker');
    await addMembers(lecturer, forum, guest);
    const post = await createAssignment(guest, forum);
    const answer = await handInAnswer(student, post);

    expect(await gradeAnswer(guest, answer, { score: 9 })).toMatchObject({ score: 9 });
    expect((await endAssignment(guest, post)).assignment.state).toBe('ended');
  });

  test('a co-lecturer changes another lecturer’s assignment', async () => {
    const { lecturer, forum, post } = await createClassWithAssignment(server);
    const coLecturer = await createLecturer(server, 'Tom Whitaker');
    await addCoLecturer(lecturer, forum, coLecturer);
    const { assignment } = await updateAssignment(coLecturer, post, { allowLate: true });
    expect(assignment).toMatchObject({ allowLate: true, isGrader: true, title: 'Problem set 4' });
  });
});

describe('ending and reopening', () => {
  test('ending twice keeps the first time', async () => {
    const { lecturer, post } = await createClassWithAssignment(server);
    const { assignment } = await endAssignment(lecturer, post);
    server.clock.advanceBy(60_000);
    await endAssignment(lecturer, post);
    expect(await getAssignment(lecturer, post)).toMatchObject({
      state: 'ended',
      closedAt: assignment.closedAt,
      deadline: assignment.closedAt,
    });
  });

  test('an edit that repeats the due time leaves it ended', async () => {
    const { lecturer, post } = await createEndedAssignmentWithReader();
    const changes = { title: 'Problem set four', dueAt: post.assignment.dueAt };
    expect((await updateAssignment(lecturer, post, changes)).assignment.state).toBe('ended');
  });

  test.each([
    ['a later due time', { dueAt: getTimeInDays(5) }],
    ['the late switch', { allowLate: true }],
  ])('%s first names the students who have seen other answers', async (_name, assignment) => {
    const { lecturer, student, post } = await createEndedAssignmentWithReader();
    const response = await lecturer.patch(`/posts/${post.id}`, { assignment });
    expect(response.status).toBe(409);
    expect(response.body.error.details.students).toMatchObject([
      { id: student.id, name: student.name },
    ]);
    expect((await getAssignment(student, post)).handInRefusal).toBe('assignmentEnded');
  });

  test('the late switch needs no confirmation when every reader has answered', async () => {
    const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
    await handInAnswer(student, post);
    await handInAnswer(classmate, post);
    await endAssignment(lecturer, post);
    await listAnswers(student, post);
    const { assignment } = await updateAssignment(lecturer, post, { allowLate: true });
    expect(assignment.allowLate).toBe(true);
  });

  test('reopening hides classmates’ answers again', async () => {
    const { lecturer, student, post } = await createEndedAssignmentWithReader();
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(5), confirmReopening: true });
    expect((await student.get(`/posts/${post.id}/answers`)).status).toBe(403);
  });

  test('what a reader hands in afterwards is marked, for graders only', async () => {
    const { lecturer, student, classmate, post } = await createEndedAssignmentWithReader();
    await updateAssignment(lecturer, post, { dueAt: getTimeInDays(5), confirmReopening: true });
    await handInAnswer(classmate, post);

    expect(await handInAnswer(student, post)).not.toHaveProperty('writtenAfterSeeingOthers');
    expect(await listAnswers(lecturer, post)).toMatchObject([
      { student: { id: classmate.id }, writtenAfterSeeingOthers: false },
      { student: { id: student.id }, writtenAfterSeeingOthers: true },
    ]);
  });

  test('a first read and an unconfirmed reopening never both succeed', async () => {
    const { lecturer, student, classmate, forum } = await createClassWithAssignment(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const post = await createAssignment(lecturer, forum);
      await handInAnswer(classmate, post);
      await endAssignment(lecturer, post);
      const [reopening, read] = await Promise.all([
        lecturer.patch(`/posts/${post.id}`, { assignment: { allowLate: true } }),
        student.get(`/posts/${post.id}/answers`),
      ]);
      expect([
        [200, 403],
        [409, 200],
      ]).toContainEqual([reopening.status, read.status]);
    }
  });
});

test('the maximum can drop to the highest given score and no lower', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 60 });

  const response = await lecturer.patch(`/posts/${post.id}`, { assignment: { maxScore: 59 } });
  expect(response.status).toBe(400);
  expect(response.body.error.fields['assignment.maxScore']).toContain('60');
  expect((await updateAssignment(lecturer, post, { maxScore: 60 })).assignment.maxScore).toBe(60);
});

describe('a removed assignment', () => {
  async function createRemovedAssignment() {
    const course = await createClassWithAssignment(server);
    const { lecturer, student, post } = course;
    await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 60 });
    await lecturer.delete(`/posts/${post.id}`);
    return course;
  }

  test('keeps its answers for graders and for their own students', async () => {
    const { lecturer, student, post } = await createRemovedAssignment();
    expect(await listAnswers(lecturer, post)).toMatchObject([{ score: 60 }]);
    expect(await getOwnAnswer(student, post)).toMatchObject({ score: 60 });
  });

  test('no longer has a title', async () => {
    const { lecturer, post } = await createRemovedAssignment();
    expect((await getAssignment(lecturer, post)).title).toBe('');
  });

  test('offers nothing to a student who never answered', async () => {
    const { classmate, post } = await createRemovedAssignment();
    expect(await getAssignment(classmate, post)).toBeUndefined();
    expect((await classmate.get(`/posts/${post.id}/answers`)).status).toBe(403);
    expect((await classmate.put(`/posts/${post.id}/answer`, { text: 'Mine' })).status).toBe(409);
  });
});
