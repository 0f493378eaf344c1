import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGetUnseenActivityQuery } from '../../store/api/activityApi';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';

export function ActivityBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const { data } = useGetUnseenActivityQuery(undefined, { refetchOnMountOrArgChange: false });
  const count = data?.items.length ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        tone="accent"
        label={count > 0 ? t('activity.bell', { count }) : t('activity.title')}
        onPress={() => navigation.navigate('Activity')}
      />
      <View aria-hidden style={styles.badge}>
        <Badge count={count} size="small" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
