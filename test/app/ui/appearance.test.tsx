import { act, renderHook } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';

import { AppearanceProvider, usePalette } from '../../../src/contexts/AppearanceContext';
import { useBreakpoint } from '../../../src/hooks/useBreakpoint';
import { defineStyles } from '../../../src/hooks/useStyles';
import { darkPalette, lightPalette } from '../../../src/styles/palettes';

test.each([
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
] as const)('the %s mode on a %s device gives the %s palette', (mode, systemScheme, expected) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  const { result } = renderHook(usePalette, {
    wrapper: ({ children }) => <AppearanceProvider mode={mode}>{children}</AppearanceProvider>,
  });
  expect(result.current.scheme).toBe(expected);
});

test('styles are cached separately for each palette', () => {
  const buildStyles = defineStyles((palette) => ({ label: { color: palette.text } }));
  expect(buildStyles(lightPalette)).toBe(buildStyles(lightPalette));
  expect(buildStyles(darkPalette).label.color).toBe(darkPalette.text);
});

test.each([
  [767, 'compact'],
  [768, 'medium'],
  [1099, 'medium'],
  [1100, 'wide'],
])('a window resized to %i is %s', (width, expected) => {
  const { result } = renderHook(useBreakpoint);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
  expect(result.current).toBe(expected);
});
