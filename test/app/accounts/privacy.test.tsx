import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

function findPolicyText() {
  return screen.findByText(/Your password is stored only as a hash/);
}

test('the privacy policy opens before sign-in', async () => {
  await renderApp();

  await pressControl('Privacy');

  expect(await findPolicyText()).toBeOnTheScreen();
});

test('the privacy policy opens from Profile', async () => {
  await renderApp({ user: STUDENT, path: 'profile' });

  await pressControl('Privacy');

  expect(await findPolicyText()).toBeOnTheScreen();
});

test('a link to the privacy policy needs no account', async () => {
  await renderApp({ path: 'privacy' });

  expect(await findPolicyText()).toBeOnTheScreen();
});
