import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/scales';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Omits the padding, inside a parent that already has the gutter. */
  flush?: boolean;
}

export function SectionHeader({ title, flush = false }: SectionHeaderProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      style={!flush && styles.padded}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
