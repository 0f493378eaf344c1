import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../styles/scales';
import { Button, type ButtonAction } from './Button';
import type { GlyphName } from './Icon';

interface NewItemsPillProps extends ButtonAction {
  icon: GlyphName;
  isVisible: boolean;
  edge?: 'top' | 'bottom';
  /** `off` where the items themselves are announced. */
  'aria-live'?: 'polite' | 'off';
  /** The list that the pill floats over. */
  children: ReactNode;
}

/** Offers items that arrived while a list was being read, without moving any of its rows. */
export function NewItemsPill({
  isVisible,
  edge = 'top',
  'aria-live': liveMode = 'polite',
  children,
  ...buttonProps
}: NewItemsPillProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View aria-live={liveMode} style={[styles.overlay, styles[edge]]}>
        {isVisible && (
          <View style={styles.pill}>
            <Button {...buttonProps} size="small" />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  container: { flex: 1 },
  overlay: { position: 'absolute', zIndex: 1, alignSelf: 'center' },
  top: { top: 0 },
  bottom: { bottom: spacing.sm },
  pill: {
    margin: spacing.sm,
    // Separates the button from content of the same colour.
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: radius.pill,
    boxShadow: palette.shadow,
  },
}));
