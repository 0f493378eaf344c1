import { DAY_MS, MINUTE_MS } from '@quadside/rules/common/durations';
import { expect, test } from 'vitest';
import {
  createIncorrectCode,
  requestPasswordReset,
  requestSignUp,
  takeCode,
} from '../../support/accounts';
import { requireSuccess } from '../../support/apiClient';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** Returns the error code, or "verified". */
async function submitCode({ ticket }, code) {
  const { body } = await server.signedOut.post('/auth/verify', { ticket, code });
  return body.token ? 'verified' : body.error.code;
}

function submitIncorrectCodes(signUp, count) {
  const code = createIncorrectCode(signUp.code);
  return Promise.all(Array.from({ length: count }, () => submitCode(signUp, code)));
}

async function resendCode({ ticket, email }) {
  await requireSuccess(server.signedOut.post('/auth/resend', { ticket }));
  return takeCode(server, email);
}

test('a code with spaces in and around it is accepted', async () => {
  const signUp = await requestSignUp(server);

  expect(await submitCode(signUp, ` ${signUp.code.slice(0, 3)} ${signUp.code.slice(3)}\n`)).toBe(
    'verified',
  );
});

test('a code works once, even when it is submitted twice together', async () => {
  const signUp = await requestSignUp(server);

  const results = await Promise.all([
    submitCode(signUp, signUp.code),
    submitCode(signUp, signUp.code),
  ]);

  expect(results.sort()).toEqual(['unknownTicket', 'verified']);
});

test.each([
  [15 * MINUTE_MS - 1, 'verified'],
  [15 * MINUTE_MS, 'expiredCode'],
])('a code that is %i ms old gives "%s"', async (ageMs, expectedResult) => {
  server.clock.freezeAt(new Date());
  const signUp = await requestSignUp(server);

  server.clock.advanceBy(ageMs);

  expect(await submitCode(signUp, signUp.code)).toBe(expectedResult);
});

test.each([
  [4, 'verified'],
  [5, 'tooManyCodeAttempts'],
])('the correct code after %i incorrect ones gives "%s"', async (count, expectedResult) => {
  const signUp = await requestSignUp(server);

  await submitIncorrectCodes(signUp, count);

  expect(await submitCode(signUp, signUp.code)).toBe(expectedResult);
});

test('only five of many concurrent attempts are compared', async () => {
  const results = await submitIncorrectCodes(await requestSignUp(server), 12);

  expect(results.filter((result) => result === 'incorrectCode')).toHaveLength(5);
});

test('a code does not confirm another sign-up for the same address', async () => {
  const first = await requestSignUp(server);
  const second = await requestSignUp(server, { email: first.email });

  expect(await submitCode(first, second.code)).toBe('incorrectCode');
});

test('a password reset code does not confirm a sign-up', async () => {
  const reset = await requestPasswordReset(server, (await createStudent(server)).email);

  expect(await submitCode(reset, reset.code)).toBe('unknownTicket');
});

test('resending revokes the previous code', async () => {
  const signUp = await requestSignUp(server);

  await resendCode(signUp);

  expect(await submitCode(signUp, signUp.code)).toBe('incorrectCode');
});

test('resending recovers from expiry and from too many attempts', async () => {
  const signUp = await requestSignUp(server);
  await submitIncorrectCodes(signUp, 5);
  server.clock.advanceBy(30 * MINUTE_MS);

  expect(await submitCode(signUp, await resendCode(signUp))).toBe('verified');
});

test.each([
  [DAY_MS, 'expiredCode'],
  [DAY_MS + 15 * MINUTE_MS, 'unknownTicket'],
])('after the sweep, a sign-up that is %i ms old gives "%s"', async (ageMs, expectedResult) => {
  const signUp = await requestSignUp(server);

  server.clock.advanceBy(ageMs);
  await server.runJob('deleteExpiredVerifications');

  expect(await submitCode(signUp, signUp.code)).toBe(expectedResult);
});
