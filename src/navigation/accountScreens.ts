import { CodeScreen } from '../screens/account/CodeScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { ServerAddressScreen } from '../screens/account/ServerAddressScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    ForgotPassword: undefined;
    Code: undefined;
    ServerAddress: undefined;
    EditName: undefined;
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

export const accountScreens: ScreenDefinition[] = [
  { name: 'EditName', component: EditNameScreen, path: 'profile/name' },
];
