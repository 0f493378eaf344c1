import { describe, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { createEvent, getEvent, setRsvp } from '../../support/events';
import { addMembers, createForum, leaveForum, removeMember } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const RACE_COUNT = 10;

const server = await setUpTestServer();

async function setUpEvent() {
  const course = await setUpClass(server);
  const post = await createEvent(course.lecturer, course.forum);
  return { ...course, post, rsvpPath: `/posts/${post.id}/rsvp` };
}

async function listAttendeeIds(member, post) {
  const attendees = await listAllPages(member, `/posts/${post.id}/attendees?limit=1`);
  return attendees.map(({ id }) => id);
}

describe('responding', () => {
  test.each([
    [[true], 1],
    [[false], 0],
    [[true, true], 1],
    [[true, false], 0],
    [[false, true], 1],
  ])('the responses %j leave %d going', async (responses, goingCount) => {
    const { student, post } = await setUpEvent();
    let updatedPost;
    for (const going of responses) updatedPost = await setRsvp(student, post, going);
    expect(updatedPost.event).toMatchObject({ going: responses.at(-1), goingCount });
  });

  test('another member sees the count, with no response of their own', async () => {
    const { student, classmate, post } = await setUpEvent();
    await setRsvp(student, post, true);
    expect(await getEvent(classmate, post)).toMatchObject({ going: null, goingCount: 1 });
  });

  test('a response that is not a boolean is refused', async () => {
    const { student, rsvpPath } = await setUpEvent();
    expect((await student.put(rsvpPath, { going: 'false' })).status).toBe(400);
  });

  test('a non-member cannot respond', async () => {
    const { rsvpPath } = await setUpEvent();
    const nonMember = await createStudent(server);
    expect((await nonMember.put(rsvpPath, { going: true })).status).toBe(404);
  });

  test('a post of another kind takes no response', async () => {
    const { student, forum } = await setUpClass(server);
    const post = await createPost(student, forum);
    expect((await student.put(`/posts/${post.id}/rsvp`, { going: true })).status).toBe(404);
  });

  test('a removed event takes no response', async () => {
    const { lecturer, student, post, rsvpPath } = await setUpEvent();
    await lecturer.delete(`/posts/${post.id}`);
    expect((await student.put(rsvpPath, { going: true })).body.error.message).toBe('Post removed');
  });

  test.each([
    ['startsAt', 200],
    ['endsAt', 409],
  ])('a response at %s has status %d', async (field, expectedStatus) => {
    const { student, post, rsvpPath } = await setUpEvent();
    server.clock.freezeAt(post.event[field]);
    expect((await student.put(rsvpPath, { going: true })).status).toBe(expectedStatus);
  });
});

describe('concurrency', () => {
  test('simultaneous responses keep the count exact', async () => {
    const { lecturer, student, classmate, post } = await setUpEvent();
    await Promise.all(
      [lecturer, student, classmate].flatMap((member) =>
        Array.from({ length: RACE_COUNT }, (_, index) => setRsvp(member, post, index % 3 !== 1)),
      ),
    );
    const { goingCount } = await getEvent(student, post);
    expect(await listAttendeeIds(student, post)).toHaveLength(goingCount);
  });

  test('a member who is removed while responding is not counted', async () => {
    const { lecturer, student, forum, post, rsvpPath } = await setUpEvent();
    for (let attempt = 0; attempt < RACE_COUNT; attempt++) {
      await Promise.all([
        removeMember(lecturer, forum, student),
        student.put(rsvpPath, { going: true }),
      ]);
      expect((await getEvent(lecturer, post)).goingCount).toBe(0);
      await addMembers(lecturer, forum, student);
    }
  });
});

describe('attendees', () => {
  test('the pages list everyone who is going, also with equal response times', async () => {
    const { lecturer, student, classmate, post } = await setUpEvent();
    server.clock.freezeAt(new Date().toISOString());
    await setRsvp(student, post, true);
    await setRsvp(classmate, post, true);
    await setRsvp(lecturer, post, false);
    expect(await listAttendeeIds(lecturer, post)).toEqual([student.id, classmate.id].sort());
  });

  test('a non-member cannot list them', async () => {
    const { post } = await setUpEvent();
    const nonMember = await createStudent(server);
    expect((await nonMember.get(`/posts/${post.id}/attendees`)).status).toBe(404);
  });

  test('a member who leaves is no longer going', async () => {
    const { lecturer, student, forum, post } = await setUpEvent();
    await setRsvp(student, post, true);
    await leaveForum(student, forum);
    expect(await listAttendeeIds(lecturer, post)).toEqual([]);
    expect((await getEvent(lecturer, post)).goingCount).toBe(0);
  });

  test('leaving one forum keeps the responses in another', async () => {
    const { student, forum } = await setUpClass(server);
    const post = await createEvent(student, await createForum(student));
    await setRsvp(student, post, true);
    await leaveForum(student, forum);
    expect((await getEvent(student, post)).going).toBe(true);
  });
});
