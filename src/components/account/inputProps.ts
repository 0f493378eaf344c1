import { MAX_LENGTH } from '@quadside/rules/common/limits';

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  maxCharacters: MAX_LENGTH.userName,
} as const;

export const EMAIL_INPUT_PROPS = {
  // Password managers pair a password with the "username" field, not with an "email" field.
  autoComplete: 'username',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
