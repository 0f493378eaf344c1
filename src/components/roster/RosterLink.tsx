import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

interface RosterLinkProps {
  forumId: string;
}

export function RosterLink({ forumId }: RosterLinkProps): ReactElement {
  const { t } = useTranslation('roster');
  const navigation = useAppNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="clipboard-account-outline"
        label={t('title')}
        description={t('linkDescription')}
        onPress={() => navigation.navigate('Roster', { forumId })}
      />
    </SettingsGroup>
  );
}
