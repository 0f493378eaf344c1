import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder, buildRoundedBorder } from '../../styles/borders';
import { radius, sizes, spacing } from '../../styles/scales';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;
const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2 + sizes.border;

interface ChipRowProps<Value> {
  /** The accessible name of the group, such as "Filter posts". */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A full-width row of pills, of which one is chosen. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  // A mouse cannot drag the row, so the pills wrap in a wider window.
  const isScrollable = useBreakpoint() === 'compact';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, !isScrollable && styles.wrappedChips]}
      >
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              hitSlop={CHIP_HIT_SLOP}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isChecked && styles.checkedChip]}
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
  wrappedChips: { width: '100%', flexWrap: 'wrap', rowGap: spacing.md },
  chip: {
    ...buildRoundedBorder(palette, radius.pill),
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  checkedChip: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
