import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { advanceTime } from '../support/renderApp';
import { STUDENT } from '../support/users';

export const CREDENTIALS_RESPONSE = { body: { token: 'new-token', user: STUDENT } };

export function createFieldErrorResponse(field: string, message: string) {
  return createErrorResponse(400, 'invalidValue', message, { fields: { [field]: message } });
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}
