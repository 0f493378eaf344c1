import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { fonts, MAX_BAR_FONT_SCALE } from '../../styles/typography';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  options: readonly { value: Value; label: string; badgeCount?: number; badgeLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  // Tabs are of equal width, and wrap to another line when large text does not fit.
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="tablist" style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { minWidth }]}
          >
            <Text
              variant="bodyBold"
              tone={isSelected ? 'default' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[styles.label, !isSelected && styles.idleLabel]}
            >
              {option.label}
            </Text>
            <Badge size="small" count={option.badgeCount ?? 0} label={option.badgeLabel} />
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  list: { ...buildBottomBorder(palette), flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
  },
  label: { flexShrink: 1 },
  idleLabel: fonts.semiBold,
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: palette.accent,
  },
}));
