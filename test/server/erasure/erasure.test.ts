import { HOUR_MS, SECOND_MS } from '@quadside/rules/common/durations';
import { beforeAll, describe, expect, test } from 'vitest';
import { hashToken } from '../../../server/src/services/tokens';
import { buildSignUp } from '../../support/accounts';
import { requireSuccess } from '../../support/apiClient';
import { getOwnAnswer } from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { getEvent } from '../../support/events';
import {
  deleteMessage,
  getConversation,
  markConversationRead,
  openConversation,
  sendMessage,
} from '../../support/messages';
import { deleteAccount } from '../../support/profile';
import { castVote, getVoteCounts } from '../../support/surveys';
import { createStudent, createUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { createActiveUser } from './createActiveUser';
import { findColumnsContaining, findFilesContaining, listUserReferences } from './storageScan';
import { ERASED_REFERENCES, KEPT_REFERENCES } from './userReferences';

const CLASSIFIED_REFERENCES = [...ERASED_REFERENCES, ...KEPT_REFERENCES];

// Failed deliveries keep mail in the queue, where erasure has to find it.
const mailer = { sendMail: () => Promise.reject(new Error('The SMTP server is down')) };
const server = await setUpTestServer({ services: { mailer } });
const { User, Verification, QueuedMail } = server.db.models;

async function scanStorage({ user, marker, avatar }) {
  return {
    referenceColumns: await findColumnsContaining(server, [user.id]),
    traceColumns: await findColumnsContaining(server, [marker, hashToken(user.email)]),
    traceFiles: await findFilesContaining(server, [marker, avatar.id]),
  };
}

async function runSweepAfter(delayMs: number) {
  server.clock.advanceBy(delayMs);
  await server.runJob('enqueueIncompleteErasures');
  await server.waitForJobs();
}

test('every column that refers to users is classified as erased or kept', async () => {
  const references = await listUserReferences(server);

  expect(references).toContain('posts.author_id');
  expect(references.filter((name) => !CLASSIFIED_REFERENCES.includes(name))).toEqual([]);
});

describe('the erasure of a user who has used every feature', () => {
  let activity, scanBefore, scanAfter;

  beforeAll(async () => {
    activity = await createActiveUser(server);
    scanBefore = await scanStorage(activity);
    await deleteAccount(server, activity.user);
    scanAfter = await scanStorage(activity);
  });

  test('starts with the user in every classified column', () => {
    expect(scanBefore.referenceColumns).toEqual(CLASSIFIED_REFERENCES.toSorted());
  });

  test('leaves the user’s id only in the kept columns', () => {
    expect(scanAfter.referenceColumns).toEqual(KEPT_REFERENCES.toSorted());
  });

  test('leaves no name, address, answer or message in any table or queued job', () => {
    expect(scanBefore.traceColumns).toEqual(
      expect.arrayContaining([
        'answer_versions.text',
        'attachments.file_name',
        'memberships.search_name',
        'messages.text',
        'queued_mails.recipient_hash',
        'users.email',
        'verifications.pending_account',
      ]),
    );
    expect(scanAfter.traceColumns).toEqual([]);
  });

  test('leaves no avatar, answer file, message file or unclaimed upload in the file store', () => {
    expect(scanBefore.traceFiles).toHaveLength(6);
    expect(scanAfter.traceFiles).toEqual([]);
  });

  test('leaves only the id and timestamps in the users row', async () => {
    const [row] = await server.selectRows('SELECT * FROM users WHERE id = $1', [activity.user.id]);

    expect(row).toEqual({
      id: activity.user.id,
      created_at: expect.any(Date),
      deletion_requested_at: expect.any(Date),
      erased_at: null,
      suspended_at: null,
      name: '',
      email: '',
      password_hash: '',
      role: 'student',
      avatar_id: null,
      language: 'en',
      notification_toggles: {},
      time_zone: 'UTC',
    });
  });

  test('keeps the files of the user’s posts', async () => {
    const { body } = await activity.student.get(
      `/attachments/${activity.ownPost.attachments[0].id}`,
    );

    expect(body.toString()).toBe('Shared notes');
  });

  test('keeps the grades that the user gave', async () => {
    expect(await getOwnAnswer(activity.student, activity.ownAssignment)).toMatchObject({
      score: 87,
      gradedBy: { name: 'Deleted user' },
    });
  });

  test('keeps the other person’s messages', async () => {
    const { body } = await activity.student.get(
      `/conversations/${activity.conversation.id}/messages`,
    );

    expect(body.items).toMatchObject([{ deleted: true, text: '' }, { text: 'See you at the lab' }]);
  });

  test('subtracts the user’s messages from the other person’s unread count', async () => {
    expect((await getConversation(activity.student, activity.conversation)).unreadCount).toBe(0);
  });

  test('subtracts the user’s vote from the tally', async () => {
    const { survey } = await castVote(activity.student, activity.survey, 'No');

    expect(getVoteCounts(survey)).toEqual({ Yes: 0, No: 1 });
  });

  test('subtracts the user from those who are going to an event', async () => {
    expect((await getEvent(activity.student, activity.event)).goingCount).toBe(0);
  });
});

describe('the erasure of a user who has read a message', () => {
  async function eraseReader() {
    const { student: sender, classmate: reader } = await setUpClass(server);
    const conversation = await openConversation(sender, reader);
    const message = await sendMessage(sender, conversation);
    await markConversationRead(reader, conversation);
    await deleteAccount(server, reader);
    return { sender, conversation, message };
  }

  test('removes the read position', async () => {
    const { sender, conversation } = await eraseReader();
    expect((await getConversation(sender, conversation)).otherLastReadSequence).toBe(0);
  });

  test('still lets the sender delete the message', async () => {
    const { sender, message } = await eraseReader();
    expect((await deleteMessage(sender, message)).deleted).toBe(true);
  });
});

test('the sweep erases an account whose job is no longer queued', async () => {
  const { id } = await createUser(server, { deletionRequestedAt: server.clock.getCurrentTime() });

  await runSweepAfter(HOUR_MS);

  expect(await User.findByPk(id)).toMatchObject({ name: '', erasedAt: expect.any(Date) });
});

test('the final run erases what was written after the first run', async () => {
  const student = await createStudent(server);
  await deleteAccount(server, student);
  await User.update({ name: student.name }, { where: { id: student.id } });

  await runSweepAfter(HOUR_MS);

  expect((await User.findByPk(student.id)).name).toBe('');
});

test('a delayed erasure keeps a new sign-up for the same address', async () => {
  const { id, email } = await createUser(server, {
    deletionRequestedAt: server.clock.getCurrentTime(),
  });
  server.clock.advanceBy(SECOND_MS);
  await requireSuccess(server.signedOut.post('/auth/signup', buildSignUp({ email })));

  await server.runJob('eraseAccount', { userId: id });

  expect(await Verification.count({ where: { email } })).toBe(1);
  expect(await QueuedMail.count({ where: { recipientHash: hashToken(email) } })).toBe(1);
});

test('the job refuses an account whose deletion was not requested', async () => {
  const student = await createStudent(server);

  await expect(server.runJob('eraseAccount', { userId: student.id })).rejects.toThrow(
    'has no deletionRequestedAt',
  );
  expect((await student.get('/me')).body).toEqual(student.user);
});
