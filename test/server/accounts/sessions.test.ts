import { DAY_MS } from '@quadside/rules/common/durations';
import { expect, test } from 'vitest';
import { requestSignIn, requestSignUp } from '../../support/accounts';
import { createApiClient, requireSuccess } from '../../support/apiClient';
import { createStudent, createUser, generateEmail } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function registerWithPassword(password) {
  const signUp = await requestSignUp(server, { password });
  await requireSuccess(server.signedOut.post('/auth/verify', signUp));
  return signUp.email;
}

test('a wrong password is an error of the password field', async () => {
  const { email } = await createStudent(server);

  expect(await requestSignIn(server, email, 'wrong')).toMatchObject({
    status: 400,
    body: { error: { fields: { password: 'That email and password don’t match' } } },
  });
});

test('an unknown address gets the reply of a wrong password', async () => {
  const { email } = await createStudent(server);
  const { status, body } = await requestSignIn(server, email, 'wrong password');

  expect(await requestSignIn(server, generateEmail())).toMatchObject({ status, body });
});

test('an account whose deletion was requested cannot sign in', async () => {
  const { email } = await createUser(server, { deletionRequestedAt: new Date() });

  expect((await requestSignIn(server, email)).body.error.code).toBe('incorrectCredentials');
});

test('spaces around a password are part of it', async () => {
  const email = await registerWithPassword(' open sesame ');

  expect((await requestSignIn(server, email, ' open sesame ')).status).toBe(200);
  expect((await requestSignIn(server, email, 'open sesame')).status).toBe(400);
});

test('composed and decomposed accents are the same password', async () => {
  const email = await registerWithPassword('crème brûlée'.normalize('NFC'));

  expect((await requestSignIn(server, email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
});

test('signing out revokes only that token', async () => {
  const phone = await createStudent(server);
  const laptop = createApiClient(server.url, (await requestSignIn(server, phone.email)).body.token);

  await requireSuccess(phone.post('/auth/signout'));

  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('a token is stored only as a hash', async () => {
  const { id, token } = await createStudent(server);

  const rows = await server.selectRows('SELECT * FROM sessions WHERE user_id = $1', [id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a token expires after 60 days unused', async () => {
  const student = await createStudent(server);

  server.clock.advanceBy(60 * DAY_MS);

  expect((await student.get('/me')).status).toBe(401);
});

test('using a token extends it', async () => {
  const student = await createStudent(server);
  server.clock.advanceBy(59 * DAY_MS);
  await student.get('/me');

  server.clock.advanceBy(59 * DAY_MS);

  expect((await student.get('/me')).status).toBe(200);
});

test('the sweep deletes expired sessions only', async () => {
  const absentStudent = await createStudent(server);
  server.clock.advanceBy(60 * DAY_MS);
  const activeStudent = await createStudent(server);

  await server.runJob('deleteExpiredSessions');

  const where = { userId: [absentStudent.id, activeStudent.id] };
  expect(await server.db.models.Session.findAll({ where, raw: true })).toMatchObject([
    { userId: activeStudent.id },
  ]);
});
