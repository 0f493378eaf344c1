import type { HardwareKeyboard } from '../../src/services/hardwareKeyboard';

export const browserKeyboard: HardwareKeyboard = {
  isSubmitShortcut({ nativeEvent }) {
    if (!(nativeEvent instanceof KeyboardEvent)) return false;
    return nativeEvent.key === 'Enter' && (nativeEvent.ctrlKey || nativeEvent.metaKey);
  },
  focusWithoutScrolling(input) {
    if (input instanceof HTMLElement) (input as HTMLElement).focus({ preventScroll: true });
  },
};
