import { CodeScreen } from '../screens/account/CodeScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ServerAddressScreen } from '../screens/account/ServerAddressScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { UnknownLinkScreen } from '../screens/links/UnknownLinkScreen';
import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    ForgotPassword: undefined;
    Code: undefined;
    ServerAddress: undefined;
    Privacy: undefined;
    UnknownLink: undefined;
    EditName: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
  }
}

/** The first screen is the one that a signed-out user starts on. */
export const signedOutScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, path: 'forgot-password' },
  { name: 'Code', component: CodeScreen, path: 'code' },
  { name: 'ServerAddress', component: ServerAddressScreen, path: 'server' },
];

/** These open with or without a session. */
export const publicScreens: ScreenDefinition[] = [
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  { name: 'UnknownLink', component: UnknownLinkScreen, path: 'not-found' },
];

export const accountScreens: ScreenDefinition[] = [
  { name: 'EditName', component: EditNameScreen, path: 'profile/name', tabName: 'Account' },
  {
    name: 'ChangePassword',
    component: createLazyScreen(
      async () => (await import('../screens/account/ChangePasswordScreen')).ChangePasswordScreen,
    ),
    path: 'profile/password',
    tabName: 'Account',
  },
  {
    name: 'DeleteAccount',
    component: createLazyScreen(
      async () => (await import('../screens/account/DeleteAccountScreen')).DeleteAccountScreen,
    ),
    path: 'profile/delete',
    tabName: 'Account',
  },
];
