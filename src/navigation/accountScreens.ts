import { SignInScreen } from '../screens/account/SignInScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

/** The first screen is the one that a signed-out user starts on. */
export const signedOutScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
];

export const accountScreens: ScreenDefinition[] = [];
