import { expect, test } from 'vitest';
import { hashPassword } from '../../../server/src/services/passwords';
import {
  createIncorrectCode,
  requestPasswordReset,
  requestSignIn,
  takeMail,
} from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createStudent, createUser, generateEmail, TEST_PASSWORD } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const NEW_PASSWORD = 'a brand new password';

const server = await setUpTestServer();
const resetPassword = (input) =>
  server.signedOut.post('/auth/password/reset', { password: NEW_PASSWORD, ...input });

test('a reset replaces the password', async () => {
  const { email } = await createStudent(server);

  await resetPassword(await requestPasswordReset(server, email));

  expect((await requestSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
  expect((await requestSignIn(server, email)).status).toBe(400);
});

test('a reset signs this device in and every other one out', async () => {
  const student = await createStudent(server);

  const { body } = await resetPassword(await requestPasswordReset(server, student.email));

  expect((await createApiClient(server.url, body.token).get('/me')).body).toEqual(student.user);
  expect((await student.get('/me')).status).toBe(401);
});

test('a reset revokes the other codes of the account', async () => {
  const { email } = await createStudent(server);
  const earlierReset = await requestPasswordReset(server, email);

  await resetPassword(await requestPasswordReset(server, email));

  expect((await resetPassword(earlierReset)).body.error.code).toBe('incorrectCode');
});

test('concurrent resets leave one session', async () => {
  const { id, email } = await createStudent(server);
  const resets = [
    await requestPasswordReset(server, email),
    await requestPasswordReset(server, email),
  ];

  const responses = await Promise.all(resets.map(resetPassword));

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.db.models.Session.count({ where: { userId: id } })).toBe(1);
});

test('sign-ins with the old password during a reset leave no session', async () => {
  // Only a hash of the real cost takes long enough to verify for the reset to overlap it.
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const { id, email } = await createUser(server, { passwordHash });
  const reset = await requestPasswordReset(server, email);

  await Promise.all([
    resetPassword(reset),
    ...Array.from({ length: 6 }, () => requestSignIn(server, email)),
  ]);

  expect(await server.db.models.Session.count({ where: { userId: id } })).toBe(1);
});

test('an incorrect code leaves the password and sessions unchanged', async () => {
  const student = await createStudent(server);
  const { ticket, code } = await requestPasswordReset(server, student.email);

  await resetPassword({ ticket, code: createIncorrectCode(code) });

  expect((await requestSignIn(server, student.email)).status).toBe(200);
  expect((await student.get('/me')).status).toBe(200);
});

test('a password that is too short does not consume the code', async () => {
  const reset = await requestPasswordReset(server, (await createStudent(server)).email);

  const { body } = await resetPassword({ ...reset, password: 'short' });

  expect(body.error.fields).toEqual({ password: 'Use at least 8 characters' });
  expect((await resetPassword(reset)).status).toBe(200);
});

test('an unknown address gets the same replies as a registered one', async () => {
  const { status, body } = await server.signedOut.post('/auth/password/forgot', {
    email: generateEmail(),
  });

  expect({ status, body }).toEqual({ status: 201, body: { ticket: expect.any(String) } });
  expect((await resetPassword({ ...body, code: '123456' })).body.error.code).toBe('incorrectCode');
});

test('an unknown address is mailed a notice and no code', async () => {
  const email = generateEmail();

  await server.signedOut.post('/auth/password/forgot', { email });

  expect((await takeMail(server, email)).subject).toBe('No Quadside account uses this address');
});
