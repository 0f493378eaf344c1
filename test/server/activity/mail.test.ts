import { describe, expect, test } from 'vitest';
import { getUnsubscribeUrl, listDigests, listMails, runDigest } from '../../support/activity';
import {
  createAssignment,
  createClassWithAssignment,
  getTimeInDays,
} from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { grantExtension } from '../../support/extensions';
import {
  deleteMessage,
  markConversationRead,
  sendMessage,
  setUpConversation,
} from '../../support/messages';
import { createComment, createPost } from '../../support/posts';
import { blockUser } from '../../support/safety';
import { createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const TOGGLES_PATH = '/me/notification-toggles';
const SUMMER_DUE_AT = '2099-07-01T16:00:59.999Z';

describe('immediate mail', () => {
  test.each([
    ['Europe/Berlin', '18:00 CEST'],
    ['Asia/Kolkata', '21:30 GMT+5:30'],
  ])('states the due time in %s', async (timeZone, expectedTime) => {
    const { lecturer, student, forum } = await setUpClass(server);
    await student.put('/me/time-zone', { timeZone });
    await createAssignment(lecturer, forum, { dueAt: SUMMER_DUE_AT });
    expect(await listMails(server, student)).toMatchObject([
      {
        subject: '[Algorithms] New assignment: Problem set 4',
        text: expect.stringContaining(expectedTime),
      },
    ]);
  });

  test('an unknown time zone is refused', async () => {
    const student = await createStudent(server);
    const { body } = await student.put('/me/time-zone', { timeZone: 'Europe/Nowhere' });
    expect(body.error.fields).toHaveProperty('timeZone');
  });

  test('an extension’s mail states the new due time', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await grantExtension(lecturer, post, student, { dueAt: SUMMER_DUE_AT });
    const [{ text }] = await listMails(server, student, /new due time/);
    expect(text).toContain('1 Jul 2099, 16:00 UTC');
  });

  test('a title that looks like a placeholder stays as typed', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    await lecturer.patch(`/forums/${forum.id}`, { name: '{{title}}' });
    await createAssignment(lecturer, forum, { title: '{{time}} $& $t(x)' });
    const [{ subject }] = await listMails(server, student);
    expect(subject).toBe('[{{title}}] New assignment: {{time}} $& $t(x)');
  });

  test.each(['deadlines', 'email'])('is not sent while the %s toggle is off', async (name) => {
    const { lecturer, student, forum } = await setUpClass(server);
    await student.patch(TOGGLES_PATH, { [name]: false });
    await createAssignment(lecturer, forum);
    expect(await listMails(server, student)).toEqual([]);
  });

  test('a repeated job mails once', async () => {
    const { student, forum, post } = await createClassWithAssignment(server);
    const job = {
      kind: 'dueTimeMoved',
      forumId: forum.id,
      postId: post.id,
      occurredAt: post.createdAt,
    };
    await server.runJob('deliverActivity', job);
    await server.runJob('deliverActivity', job);
    expect(await listMails(server, student, /has moved/)).toHaveLength(1);
  });
});

describe('the digest', () => {
  test('holds an unread message and unseen activity in one mail', async () => {
    const { sender, recipient, forum, conversation } = await setUpConversation(server);
    await sendMessage(sender, conversation, 'Library at five?');
    await createComment(sender, await createPost(recipient, forum), 'Good notes');
    expect(await runDigest(server, recipient)).toMatchObject([
      { text: expect.stringMatching(/Library at five\?.*Good notes/s) },
    ]);
  });

  test('omits the unread message of a person who has since been blocked', async () => {
    const { sender, recipient, conversation } = await setUpConversation(server);
    await sendMessage(sender, conversation);
    await blockUser(recipient, sender);
    expect(await runDigest(server, recipient)).toEqual([]);
  });

  test('repeats nothing', async () => {
    const { sender, recipient, forum, conversation } = await setUpConversation(server);
    await sendMessage(sender, conversation);
    await createComment(sender, await createPost(recipient, forum));
    await runDigest(server, recipient);
    expect(await runDigest(server, recipient)).toHaveLength(1);
  });

  test('omits seen activity', async () => {
    const { student } = await setUpClass(server);
    await server.waitForJobs();
    await student.put('/activity/seen', { until: getTimeInDays(1) });
    expect(await runDigest(server, student)).toEqual([]);
  });

  test('omits read and deleted messages', async () => {
    const { sender, recipient, conversation } = await setUpConversation(server);
    await sendMessage(sender, conversation);
    await markConversationRead(recipient, conversation);
    await deleteMessage(sender, await sendMessage(sender, conversation));
    expect(await runDigest(server, recipient)).toEqual([]);
  });

  test('omits a category that is turned off', async () => {
    const { sender, recipient, conversation } = await setUpConversation(server);
    await recipient.patch(TOGGLES_PATH, { messages: false });
    await sendMessage(sender, conversation);
    expect(await runDigest(server, recipient)).toEqual([]);
  });

  test('goes out once a day, from 07:00 in the reader’s zone', async () => {
    const { sender, recipient, conversation } = await setUpConversation(server);
    await recipient.put('/me/time-zone', { timeZone: 'Asia/Tokyo' });
    const digestCounts = [];
    for (const localTime of ['01T06:02', '01T07:02', '01T20:02', '02T09:02']) {
      await sendMessage(sender, conversation);
      server.clock.freezeAt(`2099-07-${localTime}:00+09:00`);
      await server.runJob('enqueueDigests');
      server.clock.reset();
      digestCounts.push((await listDigests(server, recipient)).length);
    }
    expect(digestCounts).toEqual([0, 1, 1, 2]);
  });
});

describe('unsubscribing', () => {
  async function receiveMail() {
    const { student, classmate } = await createClassWithAssignment(server);
    const [mail] = await listMails(server, student);
    return { student, classmate, mail, url: getUnsubscribeUrl(mail) };
  }

  async function isSubscribed(user: TestUser) {
    return (await user.get(TOGGLES_PATH)).body.email;
  }

  test('a mail client’s one-click POST turns mail off', async () => {
    const { student, mail, url } = await receiveMail();
    expect(mail.headerLines).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    await fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
    expect(await isSubscribed(student)).toBe(false);
  });

  test('a GET changes nothing', async () => {
    const { student, url } = await receiveMail();
    expect((await fetch(url)).status).toBe(200);
    expect(await isSubscribed(student)).toBe(true);
  });

  test('a link works only for its own account', async () => {
    const { student, classmate, url } = await receiveMail();
    const response = await fetch(url.replace(student.id, classmate.id), { method: 'POST' });
    expect(response.status).toBe(403);
  });
});
