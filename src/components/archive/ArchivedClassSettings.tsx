import { canArchiveClass } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { canManageRoster } from '@quadside/rules/roster/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { RosterLink } from '../roster/RosterLink';
import { ReportsLink } from '../safety/ReportsLink';
import { SettingsGroup } from '../ui/SettingsGroup';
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
    <ScrollView contentContainerStyle={styles.content}>
      <StatusBlock
        status="empty"
        icon="archive-outline"
        title={t('settingsTitle')}
        message={t(canRestore ? 'settingsMessage' : 'teacherRequired')}
        action={canRestore ? { label: t('restore'), onPress: () => setArchived(false) } : undefined}
      />
      <SettingsGroup>
        {canManageRoster(forum.membership) && <RosterLink forum={forum} />}
        <ReportsLink forum={forum} />
      </SettingsGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xxl },
});
