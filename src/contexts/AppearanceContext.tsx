import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Appearance, Platform, StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from '../styles/palettes';
import { buildPaperTheme } from '../styles/paperTheme';

export type AppearanceMode = 'light' | 'dark' | 'system';

const PaletteContext = createContext(lightPalette);

interface AppearanceProviderProps {
  mode: AppearanceMode;
  onSchemeChange?: (scheme: Palette['scheme']) => void;
  children: ReactNode;
}

export function AppearanceProvider({
  mode,
  onSchemeChange,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const palette = isDark ? darkPalette : lightPalette;
  const paperTheme = useMemo(() => buildPaperTheme(palette), [palette]);

  // The keyboard and the system's pickers follow the mode.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
    }
  }, [mode]);

  useLayoutEffect(() => onSchemeChange?.(palette.scheme), [onSchemeChange, palette.scheme]);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: palette.page }]}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
