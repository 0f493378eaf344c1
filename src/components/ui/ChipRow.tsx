import { useRef, useState, type ReactElement } from 'react';
import { Dimensions, ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder, buildRoundedBorder } from '../../styles/borders';
import { DISABLED_OPACITY, radius, sizes, spacing } from '../../styles/scales';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;
const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2 + sizes.border;

interface ChipRowProps<Value> {
  /** The accessible name of the group, such as "Filter posts". */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

/** A full-width row of pills, of which one is chosen. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  // A mouse cannot drag the row, so the pills wrap in a wider window.
  const isScrollable = useBreakpoint() === 'compact';
  const scrollRef = useRef<ScrollView>(null);
  // A chip that the user chooses later is already visible.
  const [initialValue] = useState(value);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x + layout.width + sizes.gutter - Dimensions.get('window').width;
    if (x > 0) scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, !isScrollable && styles.wrappedChips]}
      >
        {options.map((option, index) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              disabled={disabled}
              hitSlop={CHIP_HIT_SLOP}
              onLayout={option.value === initialValue && index > 0 ? revealChip : undefined}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                !isScrollable && styles.narrowChip,
                isChecked && styles.checkedChip,
                disabled && styles.disabledChip,
              ]}
            >
              <Text variant="captionBold" tone={isChecked ? 'accent' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  group: buildBottomBorder(palette),
  chips: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
  wrappedChips: { width: '100%', flexWrap: 'wrap', rowGap: spacing.md, columnGap: 6 },
  chip: {
    ...buildRoundedBorder(palette, radius.pill),
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  // Fits the eight English filters of a class on one line of the column.
  narrowChip: { paddingHorizontal: 9 },
  checkedChip: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  disabledChip: { opacity: DISABLED_OPACITY },
}));
