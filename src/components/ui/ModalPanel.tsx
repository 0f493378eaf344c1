import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, sizes } from '../../styles/scales';
import { Modal, type ModalVisibilityProps } from './Modal';

interface ModalPanelProps extends ModalVisibilityProps {
  label: string;
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** The raised panel of a dialog or a sheet, kept within the safe area. */
export function ModalPanel({ position, children, ...modalProps }: ModalPanelProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isBottom = position === 'bottom';
  const positionStyle = isBottom
    ? [
        styles.bottomPanel,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]
    : [styles.centerPanel, { marginBottom: insets.bottom + sizes.gutter }];

  return (
    <Modal {...modalProps} animation={isBottom ? 'slide' : 'fade'} style={styles[position]}>
      <View style={[styles.panel, positionStyle, { marginTop: insets.top + sizes.gutter }]}>
        {children}
      </View>
    </Modal>
  );
}

const buildStyles = defineStyles((palette) => ({
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: sizes.gutter },
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: palette.elevated, boxShadow: palette.shadow },
  centerPanel: { ...buildRoundedBorder(palette, radius.xl), width: '100%', maxWidth: 420 },
  bottomPanel: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
}));
