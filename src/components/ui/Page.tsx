import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { sizes, spacing } from '../../styles/scales';
import { FormScrollView } from './FormScrollView';

interface PageProps {
  header?: ReactNode;
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Makes the body a scrolling form, with the gutter around it and a gap between its children. */
  scrollable?: boolean;
  /** Fills a wide window instead of the centred column. */
  fullWidth?: boolean;
  /** The tab bar below this page already clears the home indicator. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a screen. Keyboard avoidance requires that it starts at the top of the window. */
export function Page({
  header,
  banner,
  footer,
  scrollable = false,
  fullWidth = false,
  hasTabBar = false,
  contentStyle,
  children,
}: PageProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const breakpoint = useBreakpoint();
  const isColumn = breakpoint !== 'compact' && !fullWidth;
  const bottomInset = hasTabBar && breakpoint !== 'wide' ? 0 : insets.bottom;

  // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding as iOS
  // does. The keyboard covers the bottom inset, which the negative offset takes back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: bottomInset },
          isColumn && styles.column,
          isColumn && Boolean(header) && styles.columnBorders,
        ]}
      >
        {header}
        {banner}
        {scrollable ? (
          <FormScrollView contentContainerStyle={[styles.form, contentStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const buildStyles = defineStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  columnBorders: {
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: palette.border,
  },
  form: { flexGrow: 1, gap: spacing.lg, padding: sizes.gutter, paddingBottom: spacing.xxl },
}));
