import { DEFAULT_PAGE_SIZE } from '@quadside/rules/common/pagination';
import {
  canAppointTeachers,
  canArchiveClass,
  canEditForum,
} from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { canSetAnonymity } from '@quadside/rules/questions/permissions';
import { canManageRoster } from '@quadside/rules/roster/permissions';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListMembersInfiniteQuery } from '../../store/api/membershipsApi';
import { flattenPages } from '../../store/api/pagination';
import { sizes, spacing } from '../../styles/scales';
import { ArchiveClassSection } from '../archive/ArchiveClassSection';
import { PagedList } from '../common/PagedList';
import { AnonymitySetting } from '../questions/AnonymitySetting';
import { RosterLink } from '../roster/RosterLink';
import { ReportsLink } from '../safety/ReportsLink';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusBlock } from '../ui/StatusBlock';
import { ApproveAllButton } from './ApproveAllButton';
import { JoinCodeCard } from './JoinCodeCard';
import { getMemberId } from './MemberRow';
import { NewLecturers } from './NewLecturers';
import { OwnerSettings } from './OwnerSettings';
import { RequestRow } from './RequestRow';

interface ForumSettingsProps {
  forum: Forum;
  onRefresh: () => unknown;
}

/** The tab for owners and teachers: the join code, the settings and the people to review. */
export function ForumSettings({ forum, onRefresh }: ForumSettingsProps): ReactElement {
  const { t } = useTranslation('forums');
  const { id: forumId, membership, requestCount, newLecturerCount } = forum;
  const query = useListMembersInfiniteQuery({ forumId, status: 'pending' });
  // People who are waiting come before the settings, unless they fill more than a page. The order
  // is fixed at mount, so that a decision or a new request does not move the controls.
  const [areRequestsFirst] = useState(
    requestCount + newLecturerCount > 0 && requestCount <= DEFAULT_PAGE_SIZE,
  );

  // Requests that arrive while this tab is open show up in the forum's count first.
  const loadMissingRequests = useEffectEvent(() => {
    const isListComplete = query.isSuccess && !query.hasNextPage;
    if (isListComplete && flattenPages(query.data).length !== requestCount) void query.refetch();
  });
  useEffect(() => loadMissingRequests(), [forum]);

  const settingRows = (
    <View style={[styles.settings, areRequestsFirst ? styles.afterRequests : styles.afterJoinCode]}>
      <ReportsLink forum={forum} />
      {canManageRoster(membership) && <RosterLink forumId={forumId} />}
      {canEditForum(membership) && <OwnerSettings forum={forum} />}
      {canSetAnonymity(membership) && <AnonymitySetting forum={forum} />}
      {canArchiveClass(membership) && <ArchiveClassSection forum={forum} />}
    </View>
  );

  return (
    <PagedList
      query={query}
      keyExtractor={getMemberId}
      renderItem={({ item }) => (
        <RequestRow member={item} canAppoint={canAppointTeachers(membership)} />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          <View style={styles.settings}>
            <JoinCodeCard forum={forum} />
          </View>
          {!areRequestsFirst && settingRows}
          {newLecturerCount > 0 && <NewLecturers forumId={forumId} />}
          <SectionHeader
            title={
              requestCount > 0
                ? t('requests.titleWithCount', { requestCount })
                : t('requests.title')
            }
          />
          {requestCount > 1 && <ApproveAllButton forumId={forumId} />}
        </>
      }
      footer={areRequestsFirst ? settingRows : null}
      empty={
        <StatusBlock
          status="empty"
          icon="account-check-outline"
          title={t('requests.emptyTitle')}
          message={t('requests.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, padding: sizes.gutter, paddingBottom: spacing.xs },
  afterJoinCode: { paddingTop: spacing.sm },
  afterRequests: { paddingBottom: sizes.gutter },
});
