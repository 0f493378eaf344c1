import { once } from 'node:events';
import { DAY_MS } from '@quadside/rules/common/durations';
import { SMTPServer } from 'smtp-server';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../../dev/freePort';
import { startSmtpMailbox } from '../../../dev/mailbox/smtpMailbox';
import { enqueueMail } from '../../../server/src/actions/mail/mailQueue';
import { buildSignUp, takeCode } from '../../support/accounts';
import { requireSuccess } from '../../support/apiClient';
import { setUpTestServer } from '../setUpTestServer';

const MAIL = { to: 'mia.roth@uni.example', subject: 'Problem set 4', text: 'Your score is 87' };

// Nothing listens on this port until a test starts an SMTP server there.
const smtpPort = await findFreePort();
const server = await setUpTestServer({ environment: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });
const { QueuedMail } = server.db.models;

afterEach(async () => {
  await server.waitForJobs();
  await QueuedMail.truncate();
  await server.runDelayedJobs();
});

async function startMailbox() {
  const mailbox = await startSmtpMailbox(smtpPort);
  onTestFinished(() => mailbox.stop());
  return mailbox;
}

async function startRefusingServer(handlerName, responseCode, message = 'Refused') {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    [handlerName]: (_address, _session, callback) =>
      callback(Object.assign(new Error(message), { responseCode })),
  });
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
}

async function attemptDelivery(mail = MAIL) {
  await enqueueMail(server.createContext(), mail);
  await server.waitForJobs();
}

function selectMailJobs() {
  return server.selectRows(`
    SELECT priority, extract(epoch FROM run_at - now())::float AS "delaySeconds"
    FROM graphile_worker.jobs WHERE task_identifier = 'sendQueuedMail' ORDER BY id`);
}

test('a delivered mail is deleted from the queue', async () => {
  const mailbox = await startMailbox();

  await attemptDelivery();

  expect(mailbox.mails).toMatchObject([
    { recipients: [MAIL.to], subject: MAIL.subject, text: `${MAIL.text}\n` },
  ]);
  expect(await QueuedMail.count()).toBe(0);
});

test('a sign-up during an outage gets one working code after recovery', async () => {
  const input = buildSignUp();
  const { ticket } = await requireSuccess(server.signedOut.post('/auth/signup', input));
  await server.waitForJobs();

  const mailbox = await startMailbox();
  await server.runDelayedJobs();

  expect(mailbox.mails).toHaveLength(1);
  const code = await takeCode({ mailbox }, input.email);
  expect((await server.signedOut.post('/auth/verify', { ticket, code })).status).toBe(200);
});

test('after five failed attempts the next is still due within 30 seconds', async () => {
  await attemptDelivery();

  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) await server.runDelayedJobs();

  const jobs = await selectMailJobs();
  expect(jobs).toHaveLength(1);
  expect(jobs[0].delaySeconds).toBeLessThanOrEqual(30);
});

test('a code is retried ahead of mail that was queued earlier', async () => {
  await attemptDelivery();
  await server.signedOut.post('/auth/signup', buildSignUp());
  await server.waitForJobs();

  const [bulkJob, codeJob] = await selectMailJobs();

  expect(codeJob.priority).toBeLessThan(bulkJob.priority);
});

test('a waiting mail is unreadable in the database', async () => {
  await attemptDelivery();

  const { encryptedContent } = await QueuedMail.findOne();

  for (const text of Object.values(MAIL)) expect(encryptedContent.includes(text)).toBe(false);
});

test('a rolled-back transaction sends no mail', async () => {
  const mailbox = await startMailbox();

  const transaction = server.db.runTransaction(async () => {
    await enqueueMail(server.createContext(), MAIL);
    throw new Error('Rollback');
  });

  await expect(transaction).rejects.toThrow('Rollback');
  await server.waitForJobs();
  expect(mailbox.mails).toEqual([]);
});

test.each([
  ['an unknown recipient discards the mail', 'onRcptTo', 550, 0],
  ['a temporary refusal keeps the mail', 'onRcptTo', 451, 1],
  ['a missing SMTP login keeps the mail', 'onRcptTo', 530, 1],
  ['a refused sender keeps the mail', 'onMailFrom', 550, 1],
])('%s', async (_name, handlerName, responseCode, expectedMailCount) => {
  await startRefusingServer(handlerName, responseCode);

  await attemptDelivery();

  expect(await QueuedMail.count()).toBe(expectedMailCount);
  expect(await selectMailJobs()).toHaveLength(expectedMailCount);
});

test.each([
  ['5.7.1 Sender address rejected', [15]],
  ['5.1.8 Sender domain not found', [15]],
  ['5.1.1 User unknown', []],
])('the reply %j to a recipient is retried after %j minutes', async (message, expectedMinutes) => {
  await startRefusingServer('onRcptTo', 553, message);

  await attemptDelivery();

  const jobs = await selectMailJobs();
  expect(jobs.map(({ delaySeconds }) => Math.ceil(delaySeconds / 60))).toEqual(expectedMinutes);
});

test('a mail that still fails after five days is discarded', async () => {
  await attemptDelivery();

  server.clock.advanceBy(5 * DAY_MS);
  await server.runDelayedJobs();

  expect(await QueuedMail.count()).toBe(0);
});

test('a mail that was queued under another APP_SECRET is discarded', async () => {
  const context = server.createContext();
  const settings = { ...context.settings, APP_SECRET: 'the previous secret' };

  await enqueueMail({ ...context, settings }, MAIL);
  await server.waitForJobs();

  expect(await QueuedMail.count()).toBe(0);
});

test('a mail with headers of its own is still marked as automatic', async () => {
  const mailbox = await startMailbox();

  await attemptDelivery({ ...MAIL, headers: { 'List-Unsubscribe': '<https://uni.example>' } });

  expect(mailbox.mails[0].headerLines).toContain('Auto-Submitted: auto-generated');
});

test('a line break in the subject adds no header', async () => {
  const mailbox = await startMailbox();

  await attemptDelivery({ ...MAIL, subject: 'Hello\r\nBcc: eve@uni.example' });

  const [{ recipients, headerLines }] = mailbox.mails;
  expect(recipients).toEqual([MAIL.to]);
  expect(headerLines.filter((line) => line.startsWith('Bcc'))).toEqual([]);
});
