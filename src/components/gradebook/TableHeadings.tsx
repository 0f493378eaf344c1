import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useStyles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { buildTableStyles } from './tableStyles';
import type { TableColumns } from './useVisibleColumns';

interface TableHeadingsProps extends TableColumns {
  maxTotalScore: number;
}

export function TableHeadings({
  assignments,
  width,
  isStacked,
  maxTotalScore,
}: TableHeadingsProps): ReactElement {
  const { t } = useTranslation(['gradebook', 'assignments']);
  const styles = useStyles(buildTableStyles);
  const navigation = useAppNavigation();

  return (
    <View style={[styles.row, styles.headings]}>
      {!isStacked && (
        <View style={[styles.nameCell, styles.nameColumn]}>
          <Text variant="small">{t('student')}</Text>
        </View>
      )}
      {assignments.map(({ postId, title, maxScore, holdScores }) => (
        <Touchable
          key={postId}
          aria-label={t('columns.open', { title })}
          style={[styles.cell, { width }]}
          onPress={() => navigation.navigate('Answers', { postId })}
        >
          <Text variant="small" tone="accent" align="center" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {t('assignments:outOf', { maxScore })}
          </Text>
          {holdScores && (
            <Text variant="small" tone="warning" align="center">
              {t('held')}
            </Text>
          )}
        </Touchable>
      ))}
      <View style={[styles.cell, { width }]}>
        <Text variant="small" align="center">
          {t('total')}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {t('assignments:outOf', { maxScore: maxTotalScore })}
        </Text>
      </View>
    </View>
  );
}
