import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { STUDENT } from '../support/users';

export const CREDENTIALS_RESPONSE = { body: { token: 'new-token', user: STUDENT } };

export function createFieldErrorResponse(field: string, message: string) {
  return createErrorResponse(400, 'invalidValue', message, { fields: { [field]: message } });
}

export function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}
