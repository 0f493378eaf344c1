import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../ui/SettingsRow';

interface ReportsLinkProps {
  forum: Forum;
}

export function ReportsLink({ forum: { id, reportCount } }: ReportsLinkProps): ReactElement {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="flag-outline"
      label={t('reports.title')}
      value={reportCount > 0 ? t('reports.openCount', { reportCount }) : undefined}
      onPress={() => navigation.navigate('Reports', { forumId: id })}
    />
  );
}
