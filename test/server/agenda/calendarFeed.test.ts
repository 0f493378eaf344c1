import { describe, expect, test } from 'vitest';
import { requestPasswordReset } from '../../support/accounts';
import { enableCalendarFeed, readCalendarFeed } from '../../support/agenda';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  createClassWithAssignment,
  getTimeInDays,
} from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { createEvent, setRsvp } from '../../support/events';
import { grantExtension } from '../../support/extensions';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function readOwnFeed(user) {
  return readCalendarFeed(server, await enableCalendarFeed(user));
}

async function getFeedStatus(url: string) {
  return (await server.signedOut.get(url)).status;
}

function formatInBerlin(time: Date) {
  return time.toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' });
}

// Berlin's clocks go forward on 29 March 2099 and back on 25 October 2099.
describe('clock changes', () => {
  test('deadlines on both sides keep their local time', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    await createAssignment(lecturer, forum, { dueAt: '2099-03-28T22:59:59.999Z' });
    await createAssignment(lecturer, forum, { dueAt: '2099-03-29T21:59:59.999Z' });
    const events = await readOwnFeed(student);
    expect(events.map(({ start }) => formatInBerlin(start))).toEqual([
      '2099-03-28 23:59:00',
      '2099-03-29 23:59:00',
    ]);
  });

  test('an event that spans one keeps its local start and end', async () => {
    const { student, forum } = await setUpClass(server);
    await createEvent(student, forum, {
      startsAt: '2099-10-24T20:00:00.000Z',
      endsAt: '2099-10-25T05:00:00.000Z',
    });
    const [{ start, end }] = await readOwnFeed(student);
    expect([start, end].map(formatInBerlin)).toEqual([
      '2099-10-24 22:00:00',
      '2099-10-25 06:00:00',
    ]);
  });
});

describe('content', () => {
  test('an event is written in the format of RFC 5545', async () => {
    const { student, forum } = await setUpClass(server);
    const post = await createEvent(student, forum, {
      title: 'Graphs; flows, cuts',
      startsAt: '2099-01-15T10:00:00.000Z',
      endsAt: '2099-01-15T12:00:00.000Z',
    });
    const feedUrl = await enableCalendarFeed(student);
    server.clock.freezeAt('2099-01-01T08:30:15.250Z');
    const content = await requireSuccess(server.signedOut.get(feedUrl));
    expect(content.toString().replaceAll('\r\n ', '').split('\r\n')).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Quadside//Agenda//EN',
      'NAME:Quadside',
      'X-WR-CALNAME:Quadside',
      'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
      'X-PUBLISHED-TTL:PT1H',
      'BEGIN:VEVENT',
      `UID:${post.id}`,
      'DTSTAMP:20990101T083015Z',
      'DTSTART:20990115T100000Z',
      String.raw`SUMMARY:Graphs\; flows\, cuts (Algorithms)`,
      expect.stringMatching(`^DESCRIPTION:http.+/app/posts/${post.id}$`),
      expect.stringMatching(`^URL:http.+/app/posts/${post.id}$`),
      'TRANSP:TRANSPARENT',
      'DTEND:20990115T120000Z',
      'LOCATION:Library 3.02',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  test('no line is longer than 75 bytes', async () => {
    const { student, forum } = await setUpClass(server);
    await createEvent(student, forum, { title: '作'.repeat(100) });
    const content = await requireSuccess(server.signedOut.get(await enableCalendarFeed(student)));
    const lines = content.toString().split('\r\n');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  test.each(['Graphs; flows, and C:\\temp', 'Решение 作业 😀'.repeat(12)])(
    'the text %j is read back unchanged',
    async (text) => {
      const { student, forum } = await setUpClass(server);
      await createEvent(student, forum, { title: text, location: text });
      expect(await readOwnFeed(student)).toMatchObject([
        { summary: `${text} (Algorithms)`, location: text },
      ]);
    },
  );

  test('line breaks in a title add no calendar entry', async () => {
    const { student, forum } = await setUpClass(server);
    await createEvent(student, forum, { title: 'Quiz\nEND:VEVENT\nBEGIN:VEVENT' });
    expect(await readOwnFeed(student)).toMatchObject([
      { summary: 'Quiz END:VEVENT BEGIN:VEVENT (Algorithms)' },
    ]);
  });

  test('an extension moves the same entry', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const [{ uid }] = await readOwnFeed(student);
    await grantExtension(lecturer, post, student, { dueAt: '2099-01-15T12:00:00.000Z' });
    expect(await readOwnFeed(student)).toMatchObject([
      { uid, start: new Date('2099-01-15T12:00:00.000Z') },
    ]);
  });

  test('a declined event is left out', async () => {
    const { student, forum } = await setUpClass(server);
    await setRsvp(student, await createEvent(student, forum), false);
    expect(await readOwnFeed(student)).toEqual([]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('%d days after a deadline the feed has %d entries', async (dayCount, entryCount) => {
    const { student } = await createClassWithAssignment(server, { dueAt: getTimeInDays(1) });
    server.clock.freezeAt(getTimeInDays(1 + dayCount));
    expect(await readOwnFeed(student)).toHaveLength(entryCount);
  });
});

describe('the URL', () => {
  test('a new account has none', async () => {
    const student = await createStudent(server);
    expect((await student.get('/me/calendar-feed')).body).toEqual({ url: null });
  });

  test('simultaneous requests create one', async () => {
    const student = await createStudent(server);
    const [firstUrl, secondUrl] = await Promise.all([
      enableCalendarFeed(student),
      enableCalendarFeed(student),
    ]);
    expect(secondUrl).toBe(firstUrl);
  });

  test('a revoked one stays invalid after a new one is created', async () => {
    const student = await createStudent(server);
    const revokedUrl = await enableCalendarFeed(student);
    await requireSuccess(student.delete('/me/calendar-feed'));
    expect(await getFeedStatus(await enableCalendarFeed(student))).toBe(200);
    expect(await getFeedStatus(revokedUrl)).toBe(404);
  });

  test('a password reset revokes it', async () => {
    const student = await createStudent(server);
    const url = await enableCalendarFeed(student);
    const verification = await requestPasswordReset(server, student.email);
    await requireSuccess(
      server.signedOut.post('/auth/password/reset', {
        ...verification,
        password: 'a new password',
      }),
    );
    expect(await getFeedStatus(url)).toBe(404);
  });

  test('a suspension disables it', async () => {
    const student = await createStudent(server);
    const url = await enableCalendarFeed(student);
    const { db, now } = server.createContext();
    await db.models.User.update({ suspendedAt: now }, { where: { id: student.id } });
    expect(await getFeedStatus(url)).toBe(404);
  });
});
