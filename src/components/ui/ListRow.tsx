import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { isTextLarge, scaleLineCount } from '../../styles/typography';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  titleLineCount?: number;
  /** Stays visible beside a truncated title. */
  titleSuffix?: string;
  /** Follows the title, such as a status pill. */
  titleAccessory?: ReactNode;
  /** A string, or text with nested `Text` elements. */
  subtitle?: ReactNode;
  /** Usually an avatar. */
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as a badge. Never a control. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, such as a menu. */
  actions?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  selected?: boolean;
  /** Content or controls under the row, aligned with its text. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleLineCount = 2,
  titleSuffix,
  titleAccessory,
  subtitle,
  leading,
  trailing,
  actions,
  onPress,
  'aria-label': label,
  selected,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  const fontScale = useFontScale();
  const isStacked = isTextLarge(fontScale);
  const titleText = (
    <Text
      variant="bodyBold"
      numberOfLines={scaleLineCount(titleLineCount, fontScale)}
      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <View style={[styles.container, selected && styles.selected]}>
      {selected && <View style={styles.selectionBar} />}
      <View style={[styles.row, isStacked && styles.wrappingRow]}>
        <PressableArea
          onPress={onPress}
          label={label}
          current={selected}
          style={[
            styles.row,
            styles.main,
            Boolean(actions) && styles.mainBeforeActions,
            isStacked && styles.wideMain,
          ]}
        >
          {leading}
          <View style={styles.texts}>
            <View style={[styles.row, styles.titleLine]}>
              {titleSuffix ? (
                <View style={[styles.row, styles.suffixedTitle]}>
                  {titleText}
                  <Text variant="bodyBold">{titleSuffix}</Text>
                </View>
              ) : (
                titleText
              )}
              {titleAccessory}
            </View>
            {subtitle ? (
              <Text variant="caption" tone="muted" numberOfLines={scaleLineCount(2, fontScale)}>
                {subtitle}
              </Text>
            ) : null}
            {trailing && isStacked ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
          </View>
          {trailing && !isStacked ? <View style={styles.trailing}>{trailing}</View> : null}
        </PressableArea>
        {actions ? <View style={[styles.row, styles.actions]}>{actions}</View> : null}
      </View>
      {children ? (
        <View style={[styles.below, Boolean(leading) && styles.indented]}>{children}</View>
      ) : null}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  container: buildBottomBorder(palette),
  selected: { backgroundColor: palette.panel },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: palette.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    gap: sizes.avatarGap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  // An icon button still fits beside the text, while a text button wraps under it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideMain: { minWidth: '75%' },
  mainBeforeActions: { paddingRight: spacing.sm },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexWrap: 'wrap', columnGap: 6 },
  title: { flexShrink: 1 },
  suffixedTitle: { flexShrink: 1, alignItems: 'flex-end', gap: spacing.xs },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start' },
  actions: { gap: spacing.xs, paddingVertical: spacing.sm, paddingRight: spacing.md },
  below: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  indented: { marginLeft: sizes.avatar + sizes.avatarGap },
}));
