import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface PressableAreaProps {
  onPress?: () => void;
  /** Replaces the content as the accessible name of the button. */
  label?: string;
  /** Marks the item that is open beside a list. */
  current?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button when it has `onPress`, and otherwise a plain view with the same layout. */
export function PressableArea({
  onPress,
  label,
  current,
  style,
  children,
}: PressableAreaProps): ReactElement {
  if (!onPress) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable aria-label={label} aria-current={current} onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}
