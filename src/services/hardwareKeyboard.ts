import type { TextInput, TextInputKeyPressEvent } from 'react-native';

export interface HardwareKeyboard {
  /** Whether a key press sends a chat message or a score. */
  isSendShortcut(event: TextInputKeyPressEvent): boolean;
  /** Whether a key press in a multiline field submits its form. */
  isSubmitShortcut(event: TextInputKeyPressEvent): boolean;
  /** Focuses `input` and selects its text, without scrolling to it. */
  focusAndSelect(input: TextInput | null): void;
}
