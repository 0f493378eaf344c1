import type { TextInputKeyPressEvent } from 'react-native';

// Safari ends a composition before the keydown that confirms it, which keeps this keyCode.
const COMPOSITION_KEY_CODE = 229;

export function isSendShortcut({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (!(nativeEvent instanceof KeyboardEvent)) return false;
  const { key, shiftKey, isComposing, keyCode } = nativeEvent;
  if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return false;
  // An on-screen keyboard has no Shift+Enter, so its Enter stays a line break.
  return !window.matchMedia('(pointer: coarse)').matches;
}
