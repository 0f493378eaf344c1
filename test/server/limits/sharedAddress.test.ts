import { expect, test } from 'vitest';
import { buildSignUp } from '../../support/accounts';
import { createApiClient, requireSuccess } from '../../support/apiClient';
import { createClass } from '../../support/forums';
import { selectCount } from '../../support/testSize';
import { createLecturer } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';
import { countStatuses, sendConcurrently } from './concurrentRequests';

const STUDENT_COUNT = selectCount({ reduced: 40, full: 400 });

const subjectsByRecipient = new Map();
const server = await setUpTestServer({
  services: {
    mailer: { sendMail: async ({ to, subject }) => void subjectsByRecipient.set(to, subject) },
  },
});

async function signUpStudent() {
  const input = buildSignUp();
  const { ticket } = await requireSuccess(server.signedOut.post('/auth/signup', input));
  const subject = await waitUntil('the code is mailed', () => subjectsByRecipient.get(input.email));
  const [code] = subject.match(/\d{6}/);
  const { token } = await requireSuccess(server.signedOut.post('/auth/verify', { ticket, code }));
  return createApiClient(server.url, token);
}

test(`${STUDENT_COUNT} people sign up and join from the IP address of a limited code guesser`, async () => {
  const { joinCode } = await createClass(await createLecturer(server));
  const guesser = await signUpStudent();
  const guesses = await sendConcurrently(20, () =>
    guesser.post('/memberships', { joinCode: '222222' }),
  );

  const joins = [];
  const signUpAndJoin = async () => (await signUpStudent()).post('/memberships', { joinCode });
  while (joins.length < STUDENT_COUNT) joins.push(...(await sendConcurrently(40, signUpAndJoin)));

  expect(countStatuses(guesses)).toEqual({ 404: 10, 429: 10 });
  expect(countStatuses(joins)).toEqual({ 201: STUDENT_COUNT });
  expect((await guesser.post('/memberships', { joinCode })).status).toBe(429);
});
