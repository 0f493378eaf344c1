import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../ui/SettingsRow';

export function BlockedUsersLink(): ReactElement {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="cancel"
      label={t('blocks.title')}
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
