import type { User } from '@quadside/rules/accounts/types';
import type { FakeServices } from '../../fakes/fakeServices';
import { pressControl, typeText } from './interactions';

export async function submitSignIn({ server }: FakeServices, user: User) {
  server.setResponse('POST /auth/signin', { body: { token: 'next', user } });
  await typeText('Email', user.email);
  await typeText('Password', 'correct horse battery');
  await pressControl('Sign in');
}
