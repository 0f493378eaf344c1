import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { usePalette } from '../../contexts/AppearanceContext';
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
  const palette = usePalette();
  // In a browser, Paper's bar fills the height of its parent and does not report its value.
  return (
    <View style={styles[size]}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={tone === 'accent' ? palette.accent : palette.fieldBorder}
        style={[styles[size], styles.rounded]}
        fillStyle={styles.rounded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  small: { height: 4 },
  medium: { height: 8 },
  rounded: { borderRadius: radius.pill },
});
