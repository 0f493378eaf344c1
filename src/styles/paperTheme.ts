import type { MD3Theme } from 'react-native-paper';
// DefaultTheme is MD3LightTheme, under the name that Paper's Babel plugin can import by itself.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import type { Palette } from './palettes';
import { fonts } from './typography';

/** Sets every Material colour role, so that none of Paper's default colours can appear. */
export function buildPaperTheme(palette: Palette): MD3Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    fonts: configureFonts({ config: { ...fonts.medium, letterSpacing: 0 } }),
    colors: {
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accent,
      onPrimaryContainer: palette.onAccent,
      secondary: palette.accent,
      onSecondary: palette.onAccent,
      secondaryContainer: palette.accentTint,
      onSecondaryContainer: palette.accent,
      tertiary: palette.accent,
      onTertiary: palette.onAccent,
      tertiaryContainer: palette.accentTint,
      onTertiaryContainer: palette.accent,
      error: palette.error,
      onError: palette.onAccent,
      errorContainer: palette.errorTint,
      onErrorContainer: palette.error,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.elevated,
      onSurface: palette.text,
      surfaceVariant: palette.border,
      onSurfaceVariant: palette.textMuted,
      surfaceDisabled: palette.panel,
      onSurfaceDisabled: palette.fieldBorder,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      inversePrimary: palette.page,
      outline: palette.fieldBorder,
      outlineVariant: palette.border,
      shadow: palette.scrim,
      scrim: palette.scrim,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: palette.elevated,
        level2: palette.elevated,
        level3: palette.elevated,
        level4: palette.elevated,
        level5: palette.elevated,
      },
    },
  };
}
