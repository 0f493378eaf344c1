import { StyleSheet } from 'react-native';

import { usePalette } from '../contexts/AppearanceContext';
import type { Palette } from '../styles/palettes';

type StyleBuilder<Styles> = (palette: Palette) => Styles;

/**
 * Declares a file's styles: `const buildStyles = defineStyles((palette) => ({ ... }))`.
 * The style sheet is built once for each palette and shared by every instance of the component.
 */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: StyleBuilder<Styles & StyleSheet.NamedStyles<Record<string, unknown>>>,
): StyleBuilder<Styles> {
  const cache: Partial<Record<Palette['scheme'], Styles>> = {};
  return (palette) => (cache[palette.scheme] ??= StyleSheet.create(buildStyles(palette)));
}

/** Returns the style sheet of `buildStyles`, a result of `defineStyles`, for the current palette. */
export function useStyles<Styles>(buildStyles: StyleBuilder<Styles>): Styles {
  return buildStyles(usePalette());
}
