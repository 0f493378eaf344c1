import type { HardwareKeyboard } from '../../src/services/hardwareKeyboard';

// Safari ends a composition before the keydown that confirms it, which keeps this keyCode.
const COMPOSITION_KEY_CODE = 229;

export const browserKeyboard: HardwareKeyboard = {
  isSendShortcut({ nativeEvent }) {
    if (!(nativeEvent instanceof KeyboardEvent)) return false;
    const { key, shiftKey, isComposing, keyCode } = nativeEvent;
    return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSITION_KEY_CODE;
  },
  isSubmitShortcut({ nativeEvent }) {
    if (!(nativeEvent instanceof KeyboardEvent)) return false;
    return nativeEvent.key === 'Enter' && (nativeEvent.ctrlKey || nativeEvent.metaKey);
  },
  focusAndSelect(input) {
    if (!(input instanceof HTMLInputElement)) return;
    const element: HTMLInputElement = input;
    element.focus({ preventScroll: true });
    element.setSelectionRange(0, element.value.length);
  },
};
