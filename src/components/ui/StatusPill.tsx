import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext';
import { getTintColor, type StatusTone } from '../../styles/palettes';
import { radius, spacing } from '../../styles/scales';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: StatusTone;
}

export function StatusPill({ label, tone = 'accent' }: StatusPillProps): ReactElement {
  const backgroundColor = getTintColor(usePalette(), tone);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="overline" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
  label: { fontSize: 11, letterSpacing: 0 },
});
