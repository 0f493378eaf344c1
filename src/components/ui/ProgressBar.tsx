import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius } from '../../styles/scales';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: 'small' | 'medium';
  tone?: 'accent' | 'muted';
}

export function ProgressBar({
  progress,
  label,
  size = 'medium',
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, styles[size]]}
    >
      <View style={[styles.fill, styles[tone], { width: `${percentage}%` }]} />
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.border },
  small: { height: 4 },
  medium: { height: 8 },
  fill: { flex: 1, borderRadius: radius.pill },
  accent: { backgroundColor: palette.accent },
  muted: { backgroundColor: palette.fieldBorder },
}));
