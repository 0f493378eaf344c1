import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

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
