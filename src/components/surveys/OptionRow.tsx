import type { SurveyOption } from '@quadside/rules/surveys/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../styles/scales';
import { ChoiceIndicator } from '../ui/ChoiceRow';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionRowProps {
  option: SurveyOption;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

/** One control with or without its result, so that it keeps the focus when the result arrives. */
export function OptionRow({ option, role, checked, onPress }: OptionRowProps): ReactElement {
  const { t } = useTranslation('surveys');
  const { label, votes, percent } = option;
  const hasResult = votes !== undefined && percent !== undefined;
  const hasIndicator = !hasResult || role === 'checkbox';
  const resultTone = checked ? 'accent' : 'muted';

  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={hasResult ? t('resultLabel', { label, count: votes, percent }) : label}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        {hasIndicator && <ChoiceIndicator role={role} checked={checked} />}
        <Text variant="label" tone={checked ? 'accent' : 'default'} style={styles.label}>
          {label}
        </Text>
        {!hasIndicator && checked && <Icon name="check-circle" size={16} tone="accent" />}
        {hasResult && (
          <Text variant="caption" tone={resultTone} style={styles.result}>
            {t('result', { votes, percent })}
          </Text>
        )}
      </View>
      {hasResult && (
        <View aria-hidden>
          <ProgressBar progress={percent / 100} label={label} tone={resultTone} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1, minWidth: 0 },
  result: { marginLeft: 'auto', flexShrink: 0, fontVariant: ['tabular-nums'] },
});
