import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';

interface ActionStripProps {
  children: ReactNode;
}

/** The row of small controls under a post or a reply. */
export function ActionStrip({ children }: ActionStripProps): ReactElement {
  return <View style={styles.strip}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
    pointerEvents: 'box-none',
  },
});
