import { HOUR_MS, MINUTE_MS } from '@quadside/rules/common/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createLimiter } from '../../../server/src/limits/limiter';
import { getLimits } from '../../../server/src/limits/limits';
import {
  buildSignUp,
  createIncorrectCode,
  requestPasswordReset,
  requestSignUp,
  takeCode,
} from '../../support/accounts';
import { createForum } from '../../support/forums';
import { createStudent, generateEmail, TEST_PASSWORD } from '../../support/users';
import { runAdmin } from '../admin/runAdmin';
import { setUpTestServer } from '../setUpTestServer';
import { countStatuses, sendConcurrently } from './concurrentRequests';

const IP_CEILING = 70;
const OWN_IP = '192.0.2.1';
const OTHER_IP = '198.51.100.1';

const server = await setUpTestServer({
  environment: { TRUSTED_PROXIES: 'loopback' },
  limits: { guessesByIp: IP_CEILING, mailsByIp: IP_CEILING },
});

afterEach(async () => {
  vi.useRealTimers();
  await server.selectRows('DELETE FROM rate_limits');
});

function postFrom(ip, path, body) {
  return server.signedOut.sendRequest('POST', path, body, { 'x-forwarded-for': ip });
}

function signIn(email, ip = OWN_IP) {
  return postFrom(ip, '/auth/signin', { email, password: TEST_PASSWORD });
}

function guessPassword(email, ip = OWN_IP) {
  return postFrom(ip, '/auth/signin', { email, password: 'incorrect password' });
}

function resetPassword({ ticket, code }, ip = OWN_IP) {
  return postFrom(ip, '/auth/password/reset', { ticket, code, password: 'another password' });
}

async function createLimitedStudent() {
  const student = await createStudent(server);
  await sendConcurrently(10, () => guessPassword(student.email));
  return student;
}

describe('password guesses', () => {
  test('stop at ten, even when they are concurrent and the address varies in case', async () => {
    const { email } = await createStudent(server);
    const responses = await sendConcurrently(20, (index) =>
      guessPassword(index % 2 ? email : ` ${email.toUpperCase()}`),
    );
    expect(countStatuses(responses)).toEqual({ 400: 10, 429: 10 });
  });

  test('past the limit are refused with the delay, even if they are correct', async () => {
    vi.setSystemTime(Date.now());
    const { headers, body } = await signIn((await createLimitedStudent()).email);
    expect(headers.get('retry-after')).toBe('900');
    expect(body.error).toEqual({
      code: 'tooManyAttempts',
      message: 'Too many wrong tries. Try again in 15 minutes',
      retryAfterSeconds: 900,
    });
  });

  test('are refused identically for an address with no account', async () => {
    vi.setSystemTime(Date.now());
    const student = await createLimitedStudent();
    const unknownEmail = generateEmail();
    await sendConcurrently(10, () => guessPassword(unknownEmail));
    expect((await signIn(unknownEmail)).body).toEqual((await signIn(student.email)).body);
  });

  test('that are refused do not extend the window', async () => {
    const { email } = await createLimitedStudent();
    vi.setSystemTime(Date.now() + 10 * MINUTE_MS);
    expect((await signIn(email)).status).toBe(429);
    vi.setSystemTime(Date.now() + 5 * MINUTE_MS);
    expect((await signIn(email)).status).toBe(200);
  });

  test('that are correct are not counted', async () => {
    const { email } = await createStudent(server);
    await sendConcurrently(10, () => signIn(email));
    expect((await signIn(email)).status).toBe(200);
  });

  test('from one IP address do not lock out the owner at another', async () => {
    const { email } = await createStudent(server);
    await sendConcurrently(60, () => guessPassword(email, OTHER_IP));
    expect((await signIn(email)).status).toBe(200);
  });

  test('that are refused do not count against a shared IP address', async () => {
    const { email } = await createLimitedStudent();
    await sendConcurrently(IP_CEILING - 10, () => guessPassword(email));
    expect((await signIn((await createStudent(server)).email)).status).toBe(200);
  });

  test('do not block signing in by a password reset', async () => {
    const reset = await requestPasswordReset(server, (await createLimitedStudent()).email);
    expect((await resetPassword(reset)).status).toBe(200);
  });

  test('from many IP addresses stop at fifty', async () => {
    const email = generateEmail();
    const responses = await sendConcurrently(52, (index) =>
      guessPassword(email, `192.0.2.${index}`),
    );
    expect(countStatuses(responses)).toEqual({ 400: 50, 429: 2 });
  });

  test('from one IPv6 network count as from one address', async () => {
    const email = generateEmail();
    await sendConcurrently(10, (index) => guessPassword(email, `2001:db8:0:1::${index}`));
    expect((await guessPassword(email, '2001:db8:0:1:ffff::1')).status).toBe(429);
    expect((await guessPassword(email, '2001:db8:0:2::1')).status).toBe(400);
  });

  test('at many accounts stop at the ceiling of their IP address', async () => {
    const responses = await sendConcurrently(IP_CEILING + 1, () => guessPassword(generateEmail()));
    expect(countStatuses(responses)).toEqual({ 400: IP_CEILING, 429: 1 });
  });

  test('in the password change form stop at ten', async () => {
    const student = await createStudent(server);
    const input = { currentPassword: 'incorrect password', password: 'another password' };
    const responses = await sendConcurrently(11, () => student.put('/me/password', input));
    expect(countStatuses(responses)).toEqual({ 400: 10, 429: 1 });
  });
});

describe('a blocked sign-in', () => {
  function signInWithNewPassword(email, ip) {
    return postFrom(ip, '/auth/signin', { email, password: 'another password' });
  }

  async function createStudentBlockedEverywhere() {
    const student = await createStudent(server);
    await sendConcurrently(50, (index) => guessPassword(student.email, `198.51.100.${index % 5}`));
    return student;
  }

  test.each([
    ['the owner’s IP address', createLimitedStudent],
    ['five other IP addresses', createStudentBlockedEverywhere],
  ])('that %s caused ends with a password reset', async (_cause, createBlockedStudent) => {
    const { email } = await createBlockedStudent();
    await resetPassword(await requestPasswordReset(server, email));
    expect((await signInWithNewPassword(email, OWN_IP)).status).toBe(200);
  });

  test('stays blocked at the guessing IP address after a password reset', async () => {
    const { email } = await createLimitedStudent();
    await resetPassword(await requestPasswordReset(server, email), OTHER_IP);
    expect((await signInWithNewPassword(email, OWN_IP)).status).toBe(429);
  });

  test('ends with the unlock command', async () => {
    const { email } = await createStudentBlockedEverywhere();
    await runAdmin(server, ['unlock', email.toUpperCase()]);
    expect((await signIn(email)).status).toBe(200);
  });
});

describe('code guesses', () => {
  async function guessTenResetCodes(email, ip) {
    for (let ticketIndex = 0; ticketIndex < 2; ticketIndex += 1) {
      const { ticket, code } = await requestPasswordReset(server, email);
      await sendConcurrently(5, () =>
        resetPassword({ ticket, code: createIncorrectCode(code) }, ip),
      );
    }
  }

  test('are not renewed by a new ticket', async () => {
    const { email } = await createStudent(server);
    await guessTenResetCodes(email, OWN_IP);
    expect((await resetPassword(await requestPasswordReset(server, email))).status).toBe(429);
  });

  test('are not renewed by resending', async () => {
    const signUp = await requestSignUp(server);
    const { ticket, email } = signUp;
    let { code } = signUp;
    for (let resendCount = 0; resendCount < 2; resendCount += 1) {
      const guess = { ticket, code: createIncorrectCode(code) };
      await sendConcurrently(5, () => postFrom(OWN_IP, '/auth/verify', guess));
      await postFrom(OWN_IP, '/auth/resend', { ticket });
      code = await takeCode(server, email);
    }
    expect((await postFrom(OWN_IP, '/auth/verify', { ticket, code })).status).toBe(429);
  });

  test('from one IP address do not lock out the owner at another', async () => {
    const { email } = await createStudent(server);
    await guessTenResetCodes(email, OTHER_IP);
    expect((await resetPassword(await requestPasswordReset(server, email))).status).toBe(200);
  });
});

describe('join code guesses', () => {
  async function createGuesser() {
    const student = await createStudent(server);
    await sendConcurrently(10, () => student.post('/memberships', { joinCode: '222222' }));
    return student;
  }

  test('do not block joining a public forum', async () => {
    const forum = await createForum(await createStudent(server), { visibility: 'public' });
    const guesser = await createGuesser();
    expect((await guesser.post('/memberships', { forumId: forum.id })).status).toBe(201);
  });

  test('are counted by every limiter on the same database', async () => {
    const guesser = await createGuesser();
    const { db, settings } = server.services;
    const { rates } = createLimiter(db, settings.APP_SECRET, getLimits(settings));
    await expect(rates.joinCodeGuessesByUser.consume(guesser.id)).rejects.toMatchObject({
      status: 429,
    });
  });
});

describe('stored counters', () => {
  test('hold neither the email address nor the IP address', async () => {
    await guessPassword(generateEmail());
    const hashedRow = { key: expect.stringMatching(/^\w+:[\w-]{43}$/) };
    expect(await server.selectRows('SELECT key FROM rate_limits')).toEqual(
      Array(3).fill(hashedRow),
    );
  });

  test.each([
    [2 * MINUTE_MS, 2],
    [HOUR_MS, 0],
  ])('are swept once they expire: after %i ms, %i remain', async (elapsedMs, expectedCount) => {
    await guessPassword(generateEmail());
    server.clock.advanceBy(elapsedMs);
    await server.runJob('deleteExpiredRateLimits');
    expect(await server.selectRows('SELECT FROM rate_limits')).toHaveLength(expectedCount);
  });
});

describe('mails', () => {
  function requestMail(email, ip = OWN_IP) {
    return postFrom(ip, '/auth/password/forgot', { email });
  }

  test('to one address stop at ten across sign-up, resend and reset', async () => {
    const signUp = buildSignUp();
    const { body } = await postFrom(OWN_IP, '/auth/signup', signUp);
    const responses = await sendConcurrently(12, (index) =>
      index % 2 ? requestMail(signUp.email) : postFrom(OWN_IP, '/auth/resend', body),
    );
    await server.waitForJobs();
    expect(countStatuses(responses)[429]).toBe(3);
    expect(
      server.mailbox.mails.filter(({ recipients }) => recipients.includes(signUp.email)),
    ).toHaveLength(10);
  });

  test('to tagged forms of one address share its limit', async () => {
    await sendConcurrently(10, (index) => requestMail(`mia+${index}@uni.example`));
    expect((await requestMail('mia@uni.example')).body.error.code).toBe('tooManyMails');
  });

  test('requested from many IP addresses stop at twenty-five', async () => {
    const email = generateEmail();
    const responses = await sendConcurrently(26, (index) => requestMail(email, `192.0.2.${index}`));
    expect(countStatuses(responses)).toEqual({ 201: 25, 429: 1 });
  });

  test('can be requested again after the unlock command', async () => {
    const email = generateEmail();
    await sendConcurrently(25, (index) => requestMail(email, `198.51.100.${index}`));
    await runAdmin(server, ['unlock', email]);
    expect((await requestMail(email)).status).toBe(201);
  });

  test('to many addresses stop at the ceiling of their IP address', async () => {
    const responses = await sendConcurrently(IP_CEILING + 1, () => requestMail(generateEmail()));
    expect(countStatuses(responses)).toEqual({ 201: IP_CEILING, 429: 1 });
  });
});
