import { canArchiveClass, canEditForum } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { canSetAnonymity } from '@quadside/rules/questions/permissions';
import { canManageRoster } from '@quadside/rules/roster/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sizes, spacing } from '../../styles/scales';
import { ArchiveClassRow } from '../archive/ArchiveClassRow';
import { AnonymitySetting } from '../questions/AnonymitySetting';
import { RosterLink } from '../roster/RosterLink';
import { ReportsLink } from '../safety/ReportsLink';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { RenewCodeRow } from './RenewCodeRow';

interface ForumSettingRowsProps {
  forum: Forum;
}

/** The settings and tools that the viewer's membership allows. */
export function ForumSettingRows({ forum }: ForumSettingRowsProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const { id: forumId, membership } = forum;

  return (
    <View style={styles.groups}>
      <SettingsGroup>
        {canManageRoster(membership) && <RosterLink forum={forum} />}
        <ReportsLink forum={forum} />
      </SettingsGroup>
      <SettingsGroup>
        {canEditForum(membership) && (
          <SettingsRow
            icon="pencil-outline"
            label={t(`edit.title.${forum.type}`)}
            onPress={() => navigation.navigate('EditForum', { forumId })}
          />
        )}
        {canEditForum(membership) && <RenewCodeRow forum={forum} />}
        {canSetAnonymity(membership) && <AnonymitySetting forum={forum} />}
        {canArchiveClass(membership) && <ArchiveClassRow forum={forum} />}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
});
