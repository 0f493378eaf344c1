import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';

interface InteractionState {
  pressed: boolean;
  /** Reported only in a browser. */
  hovered?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'children' | 'hitSlop' | 'style'> {
  /** Extra touch area on every side, for a control drawn smaller than the 44 minimum. */
  hitSlop?: number;
  /** Ignores presses. Unlike a disabled control, a loading one keeps the focus. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

function ignorePress(): void {}

/** The base of every control: a button by default, with hovered and pressed states. */
export function Touchable({
  role = 'button',
  hitSlop,
  loading,
  disabled,
  onPress,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-busy={loading}
      disabled={disabled && !loading}
      onPress={loading ? ignorePress : onPress}
      hitSlop={hitSlop}
      style={({ pressed, hovered }: InteractionState) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    >
      {/* react-native-web ignores hitSlop. */}
      {Platform.OS === 'web' && hitSlop !== undefined && (
        <View style={[styles.touchArea, { inset: -hitSlop }]} />
      )}
      {children}
    </Pressable>
  );
}

// An inset shadow tints any background without a layout. Android before 10 shows only the opacity.
const buildStyles = defineStyles((palette) => ({
  touchArea: { position: 'absolute' },
  hovered: { boxShadow: `inset 0 0 0 999px ${palette.hovered}` },
  pressed: {
    boxShadow: `inset 0 0 0 999px ${palette.pressed}`,
    opacity: Platform.select({ android: 0.85 }),
  },
}));
