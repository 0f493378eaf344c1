import { describe, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import {
  buildEventInput,
  buildEventTimes,
  createEvent,
  getEvent,
  updateEvent,
} from '../../support/events';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, forum, feedPath } = await setUpClass(server);

const TIMES = { startsAt: '2099-03-29T16:00:00.000Z', endsAt: '2099-03-29T18:00:00.000Z' };

describe('creating', () => {
  test('the text is trimmed and the times are stored in UTC', async () => {
    const fields = { ...TIMES, title: ' Hack night ', startsAt: '2099-03-29T18:00+02:00' };
    const post = await createEvent(student, forum, fields);
    expect(post.event).toEqual({
      ...TIMES,
      title: 'Hack night',
      location: 'Library 3.02',
      goingCount: 0,
      going: null,
    });
  });

  test('the location is optional', async () => {
    const post = await createEvent(student, forum, { location: undefined });
    expect(post.event.location).toBe('');
  });

  test.each([
    ['a blank title', 'title', '  '],
    ['a long location', 'location', 'x'.repeat(201)],
    ['a missing start', 'startsAt', null],
    ['30 February', 'startsAt', '2099-02-30T12:00:00Z'],
    ['an end at the start', 'endsAt', TIMES.startsAt],
    ['an earlier end in another time zone', 'endsAt', '2099-03-29T21:00:00+05:30'],
  ])('%s is refused by field', async (_description, field, value) => {
    const response = await student.post(feedPath, buildEventInput({ ...TIMES, [field]: value }));
    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([`event.${field}`]);
  });

  test('the Event filter lists the event', async () => {
    const post = await createEvent(student, forum);
    await student.post(feedPath, { kind: 'info', body: 'A later post' });
    const response = await student.get(`${feedPath}?filter=event`);
    expect(response.body.items[0]).toEqual(post);
  });
});

describe('editing', () => {
  test('fields that are left out keep their values', async () => {
    const post = await createEvent(student, forum);
    const { event } = await updateEvent(student, post, { location: 'Room 2.14' });
    expect(event).toEqual({ ...post.event, location: 'Room 2.14' });
  });

  test('a start after the stored end is refused and changes nothing', async () => {
    const post = await createEvent(student, forum);
    const event = { title: 'Moved', startsAt: buildEventTimes(100).startsAt };
    const response = await student.patch(`/posts/${post.id}`, { event });
    expect(response.body.error.fields).toEqual({
      'event.endsAt': 'The end must be after the start',
    });
    expect(await getEvent(student, post)).toEqual(post.event);
  });

  test('only the author edits an event', async () => {
    const post = await createEvent(student, forum);
    const response = await lecturer.patch(`/posts/${post.id}`, { event: { title: 'Mine' } });
    expect(response.status).toBe(403);
  });
});

test('a removed post no longer has its event', async () => {
  const post = await createEvent(student, forum);
  await lecturer.delete(`/posts/${post.id}`);
  expect(await getEvent(student, post)).toBeUndefined();
});
