import { countCharacters } from '@quadside/rules/common/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/scales';
import { FieldError } from './FieldError';
import { Text } from './Text';

// The counter appears for the last fifth of a limit, and for at most its last 200 characters.
const COUNTER_THRESHOLD_RATIO = 0.2;
const MAX_COUNTER_THRESHOLD = 200;

interface FieldMessagesProps {
  id: string;
  value: string;
  hint?: string;
  error?: string;
  maxCharacters?: number;
}

/** The line under an input: its error or else its hint, and the character counter. */
export function FieldMessages({
  id,
  value,
  hint,
  error,
  maxCharacters = Infinity,
}: FieldMessagesProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const remainingCount = maxCharacters - countCharacters(value);
  const isOverLimit = remainingCount < 0;
  const hasCounter =
    remainingCount <= Math.min(maxCharacters * COUNTER_THRESHOLD_RATIO, MAX_COUNTER_THRESHOLD);

  if (!error && !hint && !hasCounter) {
    return null;
  }
  return (
    <View id={id} style={styles.row}>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      {hasCounter && (
        <Text variant="caption" tone={isOverLimit ? 'error' : 'muted'} style={styles.counter}>
          {t(isOverLimit ? 'charactersOver' : 'charactersLeft', {
            count: Math.abs(remainingCount),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  counter: { marginLeft: 'auto' },
});
