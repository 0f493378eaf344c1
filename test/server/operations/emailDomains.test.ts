import { expect, test } from 'vitest';
import { buildSignUp } from '../../support/accounts';
import { createClass } from '../../support/forums';
import { buildSheetForm } from '../../support/sheets';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({
  environment: {
    SIGN_UP_EMAIL_DOMAINS: '@Uni.example, *.uni.example',
    LECTURER_EMAIL_DOMAINS: 'uni.example',
  },
});

function signUp(email: string, role: string) {
  return server.signedOut.post('/auth/signup', buildSignUp({ email, role }));
}

test.each([
  ['Mia@UNI.example ', 'student'],
  ['mia@students.uni.example', 'student'],
  ['mara@uni.example', 'lecturer'],
])('%s can sign up as a %s', async (email, role) => {
  expect((await signUp(email, role)).status).toBe(201);
});

test.each(['mia@other.example', 'mia@notuni.example', 'mia@uni.example.other.example'])(
  '%s is told which domains can sign up',
  async (email) => {
    const { status, body } = await signUp(email, 'student');
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({
      email: 'Use your campus email address (@uni.example, @*.uni.example)',
    });
  },
);

test('a subdomain of the lecturers’ domain does not grant the lecturer role', async () => {
  expect(await signUp('mia@students.uni.example', 'lecturer')).toMatchObject({
    status: 400,
    body: { error: { code: 'lecturerDomainNotAllowed' } },
  });
});

async function sendMixedRoster(subpath: string) {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const form = buildSheetForm('Email\njun@students.uni.example\njun@other.example');
  return (await lecturer.post(`/forums/${forum.id}/${subpath}`, form)).body;
}

test('a roster preview names an address that cannot sign up', async () => {
  expect((await sendMixedRoster('roster/preview')).problems).toEqual([
    {
      rowNumber: 3,
      value: 'jun@other.example',
      code: 'rosterDomainNotAllowed',
      message: 'Only campus addresses can sign up (@uni.example, @*.uni.example)',
    },
  ]);
});

test('a roster import does not invite an address that cannot sign up', async () => {
  expect(await sendMixedRoster('roster')).toMatchObject({ addedCount: 1, invitedCount: 1 });
});
