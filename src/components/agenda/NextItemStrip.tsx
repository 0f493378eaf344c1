import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useServerNow } from '../../hooks/useServerNow';
import { useListAgendaInfiniteQuery } from '../../store/api/agendaApi';
import { flattenPages } from '../../store/api/pagination';
import { sizes, spacing } from '../../styles/scales';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { findNextItem } from './agendaItems';

export function NextItemStrip(): ReactElement | null {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useDateFormatters();
  const { data } = useListAgendaInfiniteQuery(undefined, { refetchOnFocus: true });
  const item = findNextItem(flattenPages(data), useServerNow());
  if (!item) return null;

  const { postId, kind, title, forumName, startsAt } = item;
  return (
    <View style={styles.container}>
      <EmbeddedStrip
        icon="clock-outline"
        title={t('next.title', { title })}
        subtitle={t(`next.${kind}`, { forumName, relativeTime: formatRelativeTime(startsAt) })}
        onPress={() => navigation.navigate('Post', { postId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
