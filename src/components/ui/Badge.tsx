import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius } from '../../styles/scales';
import { fonts, MAX_BAR_FONT_SCALE } from '../../styles/typography';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  /** What screen readers say instead of the bare number, such as "5 unread posts". */
  label?: string;
  size?: 'small' | 'medium';
}

/** A count on an accent pill. Draws nothing for zero. */
export function Badge({ count, label, size = 'medium' }: BadgeProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  if (count <= 0) {
    return null;
  }
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={[styles.badge, styles[size]]}>
      <Text
        variant="small"
        tone="onAccent"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  badge: { borderRadius: radius.pill, backgroundColor: palette.accent },
  small: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1 },
  medium: { minWidth: 22, paddingHorizontal: 7, paddingVertical: 3 },
  count: fonts.bold,
}));
