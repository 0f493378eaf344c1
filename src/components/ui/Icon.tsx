import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';

import { usePalette } from '../../contexts/AppearanceContext';
import { getToneColor, type Tone } from '../../styles/palettes';

/** Write a name as one whole string literal: the browser build keeps only the glyphs it finds. */
export type GlyphName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the text or the control around an icon carries its meaning. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'default',
}: GlyphProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  // A phone draws no glyph until it has loaded the font, which must not shift the layout.
  const box = { minWidth: size, minHeight: size };
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={box} />;
});
