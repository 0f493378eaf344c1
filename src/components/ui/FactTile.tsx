import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, spacing } from '../../styles/scales';
import { Text } from './Text';

// Three tiles fit a window of 320 at the default text size.
const MIN_TILE_WIDTH = 80;

interface FactTileProps {
  label: string;
  /** A string, or nested text such as links. */
  value: ReactNode;
}

export function FactTile({ label, value }: FactTileProps): ReactElement {
  const styles = useStyles(buildStyles);
  const fontScale = useFontScale();
  return (
    <View
      accessible={typeof value === 'string'}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="bodyBold">{value}</Text>
    </View>
  );
}

interface FactTileRowProps {
  children: ReactNode;
}

/** Lays out fact tiles side by side, at equal widths, and wraps them when the text is large. */
export function FactTileRow({ children }: FactTileRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  return <View style={styles.row}>{children}</View>;
}

const buildStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    ...buildRoundedBorder(palette, radius.md),
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: palette.panel,
  },
}));
