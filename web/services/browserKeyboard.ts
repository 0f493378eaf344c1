import type { HardwareKeyboard } from '../../src/services/hardwareKeyboard';

export const browserKeyboard: HardwareKeyboard = {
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
