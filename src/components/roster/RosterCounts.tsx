import type { RosterSummary } from '@quadside/rules/roster/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { Banner } from '../ui/Banner';
import { FactTile, FactTileRow } from '../ui/FactTile';

interface RosterCountsProps {
  summary: RosterSummary;
}

export function RosterCounts({ summary }: RosterCountsProps): ReactElement {
  const { t, i18n } = useTranslation('roster');
  const { entryCount, joinedCount, invitedCount, queuedCount, dailyMailLimit } = summary;
  return (
    <View style={styles.counts}>
      <FactTileRow>
        <FactTile label={t('summary.listed')} value={entryCount.toLocaleString(i18n.language)} />
        <FactTile label={t('summary.joined')} value={joinedCount.toLocaleString(i18n.language)} />
        <FactTile label={t('summary.invited')} value={invitedCount.toLocaleString(i18n.language)} />
      </FactTileRow>
      {queuedCount > 0 && (
        <Banner
          variant="box"
          tone="accent"
          icon="email-fast-outline"
          message={t('summary.queued', { count: queuedCount, dailyMailLimit })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
});
