import { canArchiveClass } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StatusBlock } from '../ui/StatusBlock';
import { useSetArchived } from './useSetArchived';

interface ArchivedClassSettingsProps {
  forum: Forum;
}

/** Replaces the Settings tab, since no setting of an archived class can change. */
export function ArchivedClassSettings({ forum }: ArchivedClassSettingsProps): ReactElement {
  const { t } = useTranslation('archive');
  const setArchived = useSetArchived(forum.id);
  const canRestore = canArchiveClass(forum.membership);

  return (
    <ScrollView>
      <StatusBlock
        status="empty"
        icon="archive-outline"
        title={t('settingsTitle')}
        message={t(canRestore ? 'settingsMessage' : 'teacherRequired')}
        action={canRestore ? { label: t('restore'), onPress: () => setArchived(false) } : undefined}
      />
    </ScrollView>
  );
}
