import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../ui/SettingsRow';

interface RosterLinkProps {
  forum: Forum;
}

export function RosterLink({ forum }: RosterLinkProps): ReactElement {
  const { t } = useTranslation('roster');
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="clipboard-account-outline"
      label={t('title')}
      description={forum.archivedAt ? undefined : t('linkDescription')}
      onPress={() => navigation.navigate('Roster', { forumId: forum.id })}
    />
  );
}
