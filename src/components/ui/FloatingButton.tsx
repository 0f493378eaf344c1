import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { sizes } from '../../styles/scales';
import { Icon, type GlyphName } from './Icon';

/** The bottom padding that keeps the last row of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * sizes.gutter;

interface FloatingButtonProps {
  label: string;
  icon?: GlyphName;
  onPress: () => void;
}

export function FloatingButton({
  label,
  icon = 'plus',
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <FAB
      accessibilityLabel={label}
      animated={false}
      customSize={sizes.floatingButton}
      icon={({ size }) => <Icon name={icon} size={size} tone="onAccent" />}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.gutter,
    borderRadius: sizes.floatingButton / 2,
  },
});
