import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle, type ViewStyle } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useWindowSize } from '../../hooks/useWindowSize';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, sizes, spacing } from '../../styles/scales';
import { Modal, type ModalVisibilityProps } from './Modal';

const WIDTH = 260;

interface PopoverProps extends ModalVisibilityProps {
  label: string;
  /** The window coordinates of the control that opened the popover. */
  anchor: LayoutRectangle;
  children: ReactNode;
}

/** Aligns with the right edge of `anchor`, above or below it, whichever has more space. */
function getPosition(
  anchor: LayoutRectangle,
  windowWidth: number,
  windowHeight: number,
): ViewStyle {
  // A rotation or a resize can leave `anchor` outside the window.
  const anchorRight = Math.min(anchor.x + anchor.width, windowWidth);
  const anchorTop = Math.min(anchor.y, windowHeight - anchor.height);
  const anchorBottom = anchorTop + anchor.height;
  const left = Math.max(spacing.sm, anchorRight - WIDTH);
  const spaceBelow = windowHeight - anchorBottom;
  return spaceBelow >= anchorTop
    ? { left, top: anchorBottom, maxHeight: spaceBelow - spacing.xxxl }
    : { left, bottom: windowHeight - anchorTop, maxHeight: anchorTop - spacing.xxxl };
}

export function Popover({ anchor, children, ...modalProps }: PopoverProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { width, height } = useWindowSize();
  return (
    <Modal {...modalProps} dimmed={false}>
      <View style={[styles.panel, getPosition(anchor, width, height)]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const buildStyles = defineStyles((palette) => ({
  panel: {
    ...buildRoundedBorder(palette, radius.lg),
    position: 'absolute',
    width: WIDTH,
    backgroundColor: palette.elevated,
    boxShadow: palette.shadow,
  },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
}));
