import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { VisibleColumns } from './useVisibleColumns';

/** Draws nothing when every assignment fits. */
export function ColumnPager({
  columns,
  firstIndex,
  totalCount,
  setFirstIndex,
}: VisibleColumns): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const visibleCount = columns.assignments.length;
  const endIndex = firstIndex + visibleCount;
  if (visibleCount === totalCount) return null;

  return (
    <View style={styles.row}>
      <Text variant="caption" tone="muted" aria-live="polite" style={styles.range}>
        {t('columns.range', {
          count: visibleCount,
          first: firstIndex + 1,
          last: endIndex,
          total: totalCount,
        })}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('columns.previous')}
        disabled={firstIndex === 0}
        onPress={() => setFirstIndex(firstIndex - visibleCount)}
      />
      <IconButton
        icon="chevron-right"
        label={t('columns.next')}
        disabled={endIndex === totalCount}
        onPress={() => setFirstIndex(endIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: sizes.gutter,
    paddingEnd: spacing.xs,
  },
  range: { flex: 1 },
});
