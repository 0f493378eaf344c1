import type {
  ChangePasswordInput,
  DeleteAccountInput,
  ForgotPasswordInput,
  ResetPasswordInput,
  SignInInput,
  SignUpInput,
  UpdateAccountInput,
  VerifyCodeInput,
} from '@quadside/rules/accounts/schemas';
import type { SessionCredentials, User, VerificationTicket } from '@quadside/rules/accounts/types';
import type { DeletionPreview } from '@quadside/rules/forums/types';
import { userUpdated } from '../sessionSlice';
import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './runOnSuccess';

const accountsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<VerificationTicket, SignUpInput>({
      query: (data) => ({ url: '/auth/signup', method: 'POST', data }),
    }),
    confirmSignUp: build.mutation<SessionCredentials, VerifyCodeInput>({
      query: (data) => ({ url: '/auth/verify', method: 'POST', data }),
    }),
    resendCode: build.mutation<unknown, VerificationTicket>({
      query: (data) => ({ url: '/auth/resend', method: 'POST', data }),
    }),
    signIn: build.mutation<SessionCredentials, SignInInput>({
      query: (data) => ({ url: '/auth/signin', method: 'POST', data }),
    }),
    startPasswordReset: build.mutation<VerificationTicket, ForgotPasswordInput>({
      query: (data) => ({ url: '/auth/password/forgot', method: 'POST', data }),
    }),
    resetPassword: build.mutation<SessionCredentials, ResetPasswordInput>({
      query: (data) => ({ url: '/auth/password/reset', method: 'POST', data }),
    }),
    getAccount: build.query<User, void>({
      query: () => ({ url: '/me' }),
      onQueryStarted: dispatchOnSuccess(userUpdated),
    }),
    updateAccount: build.mutation<User, UpdateAccountInput>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      onQueryStarted: dispatchOnSuccess(userUpdated),
    }),
    changePassword: build.mutation<unknown, ChangePasswordInput>({
      query: (data) => ({ url: '/me/password', method: 'PUT', data }),
    }),
    getDeletionPreview: build.query<DeletionPreview, void>({
      query: () => ({ url: '/me/deletion-preview' }),
      // An irreversible decision must not rest on a cached copy.
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation<unknown, DeleteAccountInput>({
      query: (data) => ({ url: '/me', method: 'DELETE', data }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useConfirmSignUpMutation,
  useResendCodeMutation,
  useSignInMutation,
  useStartPasswordResetMutation,
  useResetPasswordMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useChangePasswordMutation,
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
} = accountsApi;
