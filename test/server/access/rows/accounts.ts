import { buildSignUp } from '../../../support/accounts';
import { TEST_PASSWORD } from '../../../support/users';
import type { AccessRow } from '../requests';
import { EVERYONE, refuseEveryone, refuseSignedIn, SIGNED_IN } from '../roles';

const password = 'a different passphrase';

export const accountRows: AccessRow[] = [
  ['POST /auth/signup', EVERYONE, () => ({ body: buildSignUp() })],
  ['POST /auth/verify', EVERYONE, ({ signUp: { ticket, code } }) => ({ body: { ticket, code } })],
  [
    'POST /auth/verify with a reset code',
    refuseEveryone(400),
    ({ passwordReset }) => ({ body: passwordReset }),
  ],
  ['POST /auth/resend', EVERYONE, ({ signUp }) => ({ body: { ticket: signUp.ticket } })],
  [
    'POST /auth/signin',
    { ...SIGNED_IN, signedOut: 400, deleted: 400 },
    (_scene, { email }) => ({ body: { email, password: TEST_PASSWORD } }),
  ],
  ['POST /auth/signout', SIGNED_IN, () => ({})],
  ['POST /auth/password/forgot', EVERYONE, (_scene, { email }) => ({ body: { email } })],
  [
    'POST /auth/password/reset',
    EVERYONE,
    ({ passwordReset }) => ({ body: { ...passwordReset, password } }),
  ],
  ['GET /me', SIGNED_IN, () => ({})],
  ['PATCH /me', SIGNED_IN, () => ({ body: { name: 'Mia Roth' } })],
  [
    'PATCH /me with the student’s upload',
    refuseSignedIn(400, 'student'),
    ({ claimableUpload }) => ({ body: { avatarId: claimableUpload.id } }),
  ],
  ['PUT /me/password', SIGNED_IN, () => ({ body: { currentPassword: TEST_PASSWORD, password } })],
  ['GET /me/deletion-preview', SIGNED_IN, () => ({})],
  [
    'DELETE /me',
    SIGNED_IN,
    ({ forum, classmate }) => ({
      body: { successors: [{ forumId: forum.id, userId: classmate.id }] },
    }),
  ],
  ['GET /me/notification-toggles', SIGNED_IN, () => ({})],
  ['PATCH /me/notification-toggles', SIGNED_IN, () => ({ body: { posts: false } })],
];
