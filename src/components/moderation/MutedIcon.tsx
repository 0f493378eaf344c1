import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export function MutedIcon(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <View role="img" aria-label={t('muted')}>
      <Icon name="bell-off-outline" size={20} tone="muted" />
    </View>
  );
}
