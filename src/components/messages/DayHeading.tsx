import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useServerNow } from '../../hooks/useServerNow';
import { spacing } from '../../styles/scales';
import { Text } from '../ui/Text';

export function DayHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDay } = useDateFormatters();
  const daysAgo = differenceInCalendarDays(useServerNow(), date);

  function getLabel(): string {
    if (daysAgo === 0) return t('chat.today');
    return daysAgo === 1 ? t('chat.yesterday') : formatDay(date);
  }

  return (
    <Text variant="small" tone="muted" align="center" style={styles.heading}>
      {getLabel()}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
