import type { ReactElement } from 'react';
import { IconButton } from 'react-native-paper';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { sizes } from '../../styles/scales';
import { Icon } from './Icon';

/** The bottom padding that keeps the last row of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * sizes.gutter;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <IconButton
      accessibilityLabel={label}
      icon={() => <Icon name="plus" size={sizes.floatingButton / 2} tone="onAccent" />}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const buildStyles = defineStyles((palette) => ({
  button: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    margin: sizes.gutter,
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: palette.accent,
    boxShadow: palette.shadow,
  },
}));
