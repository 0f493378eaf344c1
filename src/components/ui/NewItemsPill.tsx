import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { Button, type ButtonAction } from './Button';
import type { GlyphName } from './Icon';

interface NewItemsPillProps extends ButtonAction {
  icon: GlyphName;
  isVisible: boolean;
  /** The list that the pill floats over. */
  children: ReactNode;
}

/** Offers items that arrived while a list was being read, without moving any of its rows. */
export function NewItemsPill({
  isVisible,
  children,
  ...buttonProps
}: NewItemsPillProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.overlay}>
        {isVisible && <Button {...buttonProps} size="small" style={styles.pill} />}
      </View>
      {children}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  container: { flex: 1 },
  overlay: { position: 'absolute', zIndex: 1, alignSelf: 'center' },
  pill: { margin: spacing.sm, boxShadow: palette.shadow },
}));
