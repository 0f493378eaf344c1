import type { HistogramBin } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 44;
const EMPTY_BAR_HEIGHT = 1;
const MIN_BAR_HEIGHT = 3;

interface ScoreHistogramProps {
  bins: HistogramBin[];
  maxScore: number;
}

export function ScoreHistogram({ bins, maxScore }: ScoreHistogramProps): ReactElement {
  const { t } = useTranslation('grading');
  const styles = useStyles(buildStyles);
  const formatNumber = useNumberFormatter();
  const highestCount = Math.max(...bins.map(({ count }) => count));

  function getBarHeight(count: number): number {
    return Math.max(MIN_BAR_HEIGHT, (count / highestCount) * CHART_HEIGHT);
  }

  return (
    <View role="group" aria-label={t('histogram.label')}>
      <View style={styles.bars}>
        {highestCount === 0 && (
          <Text
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            style={styles.emptyNote}
          >
            {t('histogram.empty')}
          </Text>
        )}
        {bins.map(({ from, to, count }) => (
          <View
            key={from}
            accessible
            role="img"
            aria-label={t(from === to ? 'histogram.single' : 'histogram.range', {
              from,
              to,
              count,
            })}
            style={count === 0 ? styles.emptyBar : [styles.bar, { height: getBarHeight(count) }]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {[0, maxScore].map((value) => (
          <Text key={value} variant="small" tone="muted">
            {formatNumber(value)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: {
    flex: 1,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: palette.accent,
  },
  emptyBar: { flex: 1, height: EMPTY_BAR_HEIGHT, backgroundColor: palette.fieldBorder },
  emptyNote: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
