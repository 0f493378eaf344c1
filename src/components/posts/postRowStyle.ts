import type { ViewStyle } from 'react-native';
import { buildBottomBorder } from '../../styles/borders';
import type { Palette } from '../../styles/palettes';
import { sizes, spacing } from '../../styles/scales';

/** A ruled row with an avatar beside its content. */
export function buildPostRowStyle(palette: Palette): ViewStyle {
  return {
    ...buildBottomBorder(palette),
    flexDirection: 'row',
    gap: sizes.avatarGap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  };
}
