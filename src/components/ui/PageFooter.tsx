import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { sizes, spacing } from '../../styles/scales';

interface PageFooterProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded bar with a rule above it, for the `footer` of a page. */
export function PageFooter({ style, children }: PageFooterProps): ReactElement {
  const styles = useStyles(buildStyles);
  return <View style={[styles.footer, style]}>{children}</View>;
}

const buildStyles = defineStyles((palette) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
}));
