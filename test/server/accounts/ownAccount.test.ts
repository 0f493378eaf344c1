import { expect, test } from 'vitest';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('reading the account requires a token', async () => {
  expect((await server.signedOut.get('/me')).status).toBe(401);
});

test.each([
  ['  Jun \n Lindqvist-Berg ', 'Jun Lindqvist-Berg'],
  ['$1 $$ Jun', '$1 $$ Jun'],
  ['林 純', '林 純'],
])('the name %j is saved as %j', async (name, expectedName) => {
  const student = await createStudent(server);

  const { body } = await student.patch('/me', { name });

  expect(body).toEqual({ ...student.user, name: expectedName });
  expect((await student.get('/me')).body).toEqual(body);
});

test('an empty name is refused', async () => {
  const student = await createStudent(server);

  expect(await student.patch('/me', { name: ' ' })).toMatchObject({
    status: 400,
    body: { error: { fields: { name: 'This is required' } } },
  });
});

test('the role and address cannot be edited', async () => {
  const student = await createStudent(server);

  await student.patch('/me', { role: 'lecturer', email: 'other@uni.example' });

  expect((await student.get('/me')).body).toEqual(student.user);
});
