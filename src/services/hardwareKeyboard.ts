import type { TextInput, TextInputKeyPressEvent } from 'react-native';

export interface HardwareKeyboard {
  /** Whether a key press in a multiline field submits its form. */
  isSubmitShortcut(event: TextInputKeyPressEvent): boolean;
  focusWithoutScrolling(input: TextInput | null): void;
}
