import type { ViewStyle } from 'react-native';

import type { Palette } from './palettes';
import { sizes } from './scales';

/** The thin rule under a header or a list row. */
export function buildBottomBorder(palette: Palette): ViewStyle {
  return { borderBottomWidth: sizes.border, borderBottomColor: palette.border };
}

/** The thin outline of a card, a tile or a strip. */
export function buildRoundedBorder(palette: Palette, borderRadius: number): ViewStyle {
  return { borderWidth: sizes.border, borderColor: palette.border, borderRadius };
}
