import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BlockedUsersLink } from '../safety/BlockedUsersLink';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { DataExportRow } from './DataExportRow';

export function AccountDetailsSection(): ReactElement {
  const { t } = useTranslation(['accounts', 'privacy']);
  const navigation = useAppNavigation();
  return (
    <SettingsGroup title={t('profile.account')}>
      <SettingsRow
        icon="pencil-outline"
        label={t('profile.editName')}
        onPress={() => navigation.navigate('EditName')}
      />
      <SettingsRow
        icon="lock-outline"
        label={t('changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <BlockedUsersLink />
      <SettingsRow
        icon="shield-lock-outline"
        label={t('privacy:title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DataExportRow />
      <SettingsRow
        icon="account-remove-outline"
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
