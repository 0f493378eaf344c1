import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ReactNativeModal } from 'react-native-modal';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useWindowSize } from '../../hooks/useWindowSize';
import { IsGroupedContext } from './SettingsGroup';

const ENTER_DURATION_MS = 160;
const EXIT_DURATION_MS = 100;

const ANIMATIONS = {
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  slide: { animationIn: 'fadeInUp', animationOut: 'fadeOutDown' },
} as const;

/**
 * The base class subscribes to BackHandler on mount, which logs an error in a browser. Android
 * does not need the subscription: an open modal receives the back button as `onRequestClose`.
 */
class AnimatedModal extends ReactNativeModal {
  override componentDidMount(): void {
    this.open();
  }
}

export interface ModalVisibilityProps {
  visible: boolean;
  /** Called for the backdrop, Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the exit animation. iOS cannot present another modal or a picker before it. */
  onHidden?: () => void;
}

interface ModalProps extends ModalVisibilityProps {
  label: string;
  animation?: keyof typeof ANIMATIONS;
  /** Whether the backdrop darkens the page. */
  dimmed?: boolean;
  /** Positions the children within the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Covers the window, holds the focus while open and returns it on closing. A child must not use
 * `autoFocus`, which takes the focus before the opener is recorded.
 */
export function Modal({
  visible,
  onClose,
  onHidden,
  label,
  animation = 'fade',
  dimmed = true,
  style,
  children,
}: ModalProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  const frame = useWindowSize();
  // True until the end of the exit animation.
  const [isPresented, setIsPresented] = useState(visible);
  if (visible && !isPresented) setIsPresented(true);
  const isNative = Platform.OS !== 'web';

  function handleWillShow(): void {
    // An open keyboard would cover the modal. A browser must keep its focus to return to.
    if (isNative) {
      Keyboard.dismiss();
    }
  }

  function handleHidden(): void {
    setIsPresented(false);
    onHidden?.();
  }

  if (!isPresented) {
    return null;
  }
  return (
    <AnimatedModal
      {...ANIMATIONS[animation]}
      // The label also reaches the library's content view, where ARIA requires a role with it.
      role="group"
      aria-label={label}
      isVisible={visible}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={1}
      // The default backdrop is focusable and has no accessible name.
      customBackdrop={
        <View
          style={[styles.backdrop, dimmed && styles.dimmed]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
      }
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      onBackButtonPress={() => onClose()}
      onModalWillShow={handleWillShow}
      onModalHide={handleHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.layer, !visible && styles.closing, style]}
        >
          <IsGroupedContext value={false}>{children}</IsGroupedContext>
        </View>
      </KeyboardAvoidingView>
    </AnimatedModal>
  );
}

const buildStyles = defineStyles((palette) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  dimmed: { backgroundColor: palette.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  // A second tap during the exit animation must not repeat an action.
  closing: { pointerEvents: 'none' },
}));
