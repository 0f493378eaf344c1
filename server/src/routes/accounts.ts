import {
  changePasswordSchema,
  deleteAccountSchema,
  forgotPasswordSchema,
  resendCodeSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  updateAccountSchema,
  verifyCodeSchema,
} from '@quadside/rules/accounts/schemas';
import { loadOwnUser } from '../access/accounts';
import { deleteAccount } from '../actions/accounts/deleteAccount';
import { changePassword, resetPassword, startPasswordReset } from '../actions/accounts/passwords';
import { signIn, signOut } from '../actions/accounts/sessions';
import { confirmSignUp, startSignUp } from '../actions/accounts/signUp';
import { updateAccount } from '../actions/accounts/updateAccount';
import { resendCode } from '../actions/accounts/verifications';
import { definePublicRoute, defineRoute, type Route } from '../http/defineRoute';
import {
  limitMail,
  limitSignedOutGuess,
  limitViewerGuess,
  resetPasswordGuesses,
} from '../limits/attempts';
import { presentOwnUser } from '../presenters/users';
import { getDeletionPreview } from '../queries/forums/leavePreview';

export const accountRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Start a sign-up and mail its code',
    body: signUpSchema,
    status: 201,
    handle: (context, input) => limitMail(context, input, () => startSignUp(context, input.body)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Confirm a sign-up with its code, and sign in',
    body: verifyCodeSchema,
    handle: (context, input) =>
      limitSignedOutGuess(context, 'code', input, () => confirmSignUp(context, input.body)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/resend',
    summary: 'Replace the code of a sign-up or password reset',
    body: resendCodeSchema,
    handle: (context, input) =>
      limitMail(context, input, () => resendCode(context, input.body.ticket)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/signin',
    summary: 'Sign in with a password',
    body: signInSchema,
    handle: (context, input) =>
      limitSignedOutGuess(context, 'password', input, () => signIn(context, input.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke the bearer token',
    handle: signOut,
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password/forgot',
    summary: 'Start a password reset and mail its code',
    body: forgotPasswordSchema,
    status: 201,
    handle: (context, input) =>
      limitMail(context, input, () => startPasswordReset(context, input.body.email)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Set a new password with a mailed code, and sign out every other device',
    body: resetPasswordSchema,
    async handle(context, input) {
      const credentials = await limitSignedOutGuess(context, 'code', input, () =>
        resetPassword(context, input.body),
      );
      await resetPasswordGuesses(context, input.request, credentials.user.email);
      return credentials;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    handle: async (context) => presentOwnUser(await loadOwnUser(context)),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Edit the signed-in account',
    body: updateAccountSchema,
    handle: async (context, { body }) => presentOwnUser(await updateAccount(context, body)),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    summary: 'Change the password, and sign out every other device',
    body: changePasswordSchema,
    handle: (context, { body }) =>
      limitViewerGuess(context, 'password', () => changePassword(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'Get what deleting the account would do to its forums',
    handle: (context) => getDeletionPreview(context, context.viewer.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the signed-in account, hand over its forums and queue its erasure',
    body: deleteAccountSchema,
    handle: (context, { body }) => deleteAccount(context, body),
  }),
];
