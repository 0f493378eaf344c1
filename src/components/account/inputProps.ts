import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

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

/** Makes the return key move to `nextInputRef` with the keyboard still open. */
export function createNextInputProps(
  nextInputRef: RefObject<TextInput | null>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInputRef.current?.focus(),
  };
}
