import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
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
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
});
