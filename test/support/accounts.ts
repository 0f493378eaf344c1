import { requireSuccess } from './apiClient';
import type { TestServer } from './testServer';
import { generateEmail, TEST_PASSWORD } from './users';
import { waitUntil } from './waitUntil';

/** Waits for a mail to `email`, and removes it so that the next call returns the next one. */
export async function takeMail(
  { mailbox }: Pick<TestServer, 'mailbox'>,
  email: string,
  subjectPattern = /./,
) {
  const mail = await waitUntil(`a mail reaches ${email}`, () =>
    mailbox.mails.find(
      ({ recipients, subject }) => recipients.includes(email) && subjectPattern.test(subject),
    ),
  );
  mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
  return mail;
}

export async function takeCode(server: Pick<TestServer, 'mailbox'>, email: string) {
  const codePattern = /\d{6}/;
  const { subject } = await takeMail(server, email, codePattern);
  return String(subject.match(codePattern));
}

export function createIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function buildSignUp(overrides = {}) {
  const email = generateEmail();
  return { name: 'Mia Roth', email, password: TEST_PASSWORD, role: 'student', ...overrides };
}

/** Returns the address, ticket and mailed code of a new unconfirmed sign-up. */
export async function requestSignUp(server: TestServer, overrides = {}) {
  const input = buildSignUp(overrides);
  const { ticket } = await requireSuccess(server.signedOut.post('/auth/signup', input));
  const email = input.email.trim().toLowerCase();
  return { email, ticket, code: await takeCode(server, email) };
}

export async function requestPasswordReset(server: TestServer, email: string) {
  const { ticket } = await requireSuccess(
    server.signedOut.post('/auth/password/forgot', { email }),
  );
  return { ticket, code: await takeCode(server, email) };
}

export function requestSignIn(server: TestServer, email: string, password = TEST_PASSWORD) {
  return server.signedOut.post('/auth/signin', { email, password });
}
