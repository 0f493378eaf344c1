import { expect, test } from 'vitest';
import {
  buildSignUp,
  requestSignIn,
  requestSignUp,
  takeMail,
  createIncorrectCode,
} from '../../support/accounts';
import { createApiClient } from '../../support/apiClient';
import { createStudent, TEST_PASSWORD } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const verifyCode = (input) => server.signedOut.post('/auth/verify', input);

test.each(['student', 'lecturer'])('a confirmed sign-up signs a %s in', async (role) => {
  const signUp = await requestSignUp(server, { role });
  const { body } = await verifyCode(signUp);

  expect(body.user).toEqual({
    id: expect.any(String),
    name: 'Mia Roth',
    email: signUp.email,
    role,
    avatarUrl: null,
    createdAt: expect.any(String),
  });
  expect((await createApiClient(server.url, body.token).get('/me')).body).toEqual(body.user);
});

test('capitals and a trailing space in the address lead to one account', async () => {
  const { body } = await verifyCode(
    await requestSignUp(server, { email: 'Mia.Roth@Uni.example ' }),
  );

  const response = await requestSignIn(server, 'mia.roth@uni.example');

  expect(response.body.user).toMatchObject({ id: body.user.id, email: 'mia.roth@uni.example' });
});

test('SQL parameter markers and quotes in a name and address are stored as typed', async () => {
  const attributes = { name: "A$AP O'Neil $1", email: "o'neil+$1@uni.example" };
  await verifyCode(await requestSignUp(server, attributes));

  expect((await requestSignIn(server, attributes.email)).body.user).toMatchObject(attributes);
});

test.each([
  ['name', ' '],
  ['name', '😀'.repeat(81)],
  ['email', 'mia@uni'],
  ['email', 'mia@uni.example, eve@uni.example'],
  ['email', 'mia@uni.example\r\nBcc: eve@uni.example'],
  ['email', null],
  ['password', 'x'.repeat(7)],
  ['password', 'x'.repeat(129)],
  ['password', 12345678],
  ['role', 'admin'],
  ['role', undefined],
])('an invalid %s is refused with its field name (%#)', async (field, value) => {
  const response = await server.signedOut.post('/auth/signup', buildSignUp({ [field]: value }));

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});

test('an unconfirmed sign-up cannot sign in', async () => {
  const { email } = await requestSignUp(server);

  expect((await requestSignIn(server, email)).status).toBe(400);
});

test('an unconfirmed sign-up does not reserve the address', async () => {
  const { email } = await requestSignUp(server, { name: 'First Requester' });

  const { body } = await verifyCode(await requestSignUp(server, { email, name: 'Mia Roth' }));

  expect(body.user.name).toBe('Mia Roth');
});

test('a later sign-up for the address does not change what an earlier code confirms', async () => {
  const signUp = await requestSignUp(server);
  await requestSignUp(server, { email: signUp.email, password: 'another password' });

  await verifyCode(signUp);

  expect((await requestSignIn(server, signUp.email)).status).toBe(200);
  expect((await requestSignIn(server, signUp.email, 'another password')).status).toBe(400);
});

test('two sign-ups for one address that are confirmed together create one account', async () => {
  const first = await requestSignUp(server);
  const second = await requestSignUp(server, { email: first.email });

  const responses = await Promise.all([verifyCode(first), verifyCode(second)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a registered address gets the same replies as a new one', async () => {
  const { email } = await createStudent(server);
  const newSignUp = await requestSignUp(server);
  const code = createIncorrectCode(newSignUp.code);

  const { status, body } = await server.signedOut.post('/auth/signup', buildSignUp({ email }));

  expect({ status, body }).toEqual({ status: 201, body: { ticket: expect.any(String) } });
  expect((await verifyCode({ ...body, code })).body).toEqual(
    (await verifyCode({ ...newSignUp, code })).body,
  );
});

test('a registered address is mailed a notice and no code', async () => {
  const { email } = await createStudent(server);

  await server.signedOut.post('/auth/signup', buildSignUp({ email }));

  const mail = await takeMail(server, email);
  expect(mail.subject).toBe('You already have a Quadside account');
});

test('a registered address runs as many lookups and inserts as a new one', async () => {
  const { email } = await createStudent(server);
  async function countStatements(input) {
    await server.waitForJobs();
    const statements = await server.recordStatements(async () => {
      await server.signedOut.post('/auth/signup', input);
      await server.waitForJobs();
    });
    // A scheduled sweep may run at any time, so its statements are left out.
    return statements.filter((sql) => /INSERT|"users"/.test(sql)).length;
  }

  expect(await countStatements(buildSignUp({ email }))).toBe(6);
  expect(await countStatements(buildSignUp())).toBe(6);
});

test('the ticket, code and password are stored only as hashes', async () => {
  const { email, ticket, code } = await requestSignUp(server);

  const [row] = await server.selectRows(
    'SELECT ticket_hash, code_hash, pending_account FROM verifications WHERE email = $1',
    [email],
  );

  for (const secret of [ticket, code, TEST_PASSWORD]) {
    expect(JSON.stringify(row)).not.toContain(secret);
  }
  expect(row.pending_account.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
