import { expect, test } from 'vitest';
import { requestPasswordReset, requestSignIn } from '../../support/accounts';
import { createApiClient, requireSuccess } from '../../support/apiClient';
import { connectSocket } from '../../support/sockets';
import { createStudent, TEST_PASSWORD, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const NEW_PASSWORD = 'a new long password';

const server = await setUpTestServer();

function changePassword(user: TestUser, fields = {}) {
  return user.put('/me/password', {
    currentPassword: TEST_PASSWORD,
    password: NEW_PASSWORD,
    ...fields,
  });
}

test('only the new password signs in', async () => {
  const student = await createStudent(server);

  await changePassword(student);

  expect((await requestSignIn(server, student.email)).status).toBe(400);
  expect((await requestSignIn(server, student.email, NEW_PASSWORD)).status).toBe(200);
});

test('other devices lose their tokens and sockets', async () => {
  const student = await createStudent(server);
  const otherSession = await requireSuccess(requestSignIn(server, student.email));
  const otherSocket = await connectSocket(server, otherSession);

  await changePassword(student);

  await otherSocket.waitForDisconnect();
  expect((await createApiClient(server.url, otherSession.token).get('/me')).status).toBe(401);
});

test('the device that made the change stays signed in', async () => {
  const student = await createStudent(server);

  await requireSuccess(changePassword(student));

  expect((await student.get('/me')).status).toBe(200);
});

test('a reset code mailed before the change is revoked', async () => {
  const student = await createStudent(server);
  const reset = await requestPasswordReset(server, student.email);

  await changePassword(student);

  const input = { ...reset, password: 'a third long password' };
  expect((await server.signedOut.post('/auth/password/reset', input)).body.error.code).toBe(
    'incorrectCode',
  );
});

test.each([
  ['currentPassword', 'not my password', 'That isn’t your current password'],
  ['password', 'short', expect.stringContaining('8')],
])('an invalid %s is a field error that changes nothing', async (field, value, expectedMessage) => {
  const student = await createStudent(server);

  expect(await changePassword(student, { [field]: value })).toMatchObject({
    status: 400,
    body: { error: { fields: { [field]: expectedMessage } } },
  });
  expect((await requestSignIn(server, student.email)).status).toBe(200);
});

test('of two concurrent changes, exactly one succeeds', async () => {
  const student = await createStudent(server);

  const responses = await Promise.all([
    changePassword(student),
    changePassword(student, { password: 'a third long password' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
});
