import { DEFAULT_PAGE_SIZE } from '@quadside/rules/common/pagination';
import { canAppointTeachers } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListMembersInfiniteQuery } from '../../store/api/membershipsApi';
import { flattenPages } from '../../store/api/pagination';
import { sizes, spacing } from '../../styles/scales';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ApproveAllButton } from './ApproveAllButton';
import { ForumSettingRows } from './ForumSettingRows';
import { JoinCodeCard } from './JoinCodeCard';
import { getMemberId } from './MemberRow';
import { NewLecturers } from './NewLecturers';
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

  const settingRows = <ForumSettingRows forum={forum} />;

  return (
    <PagedList
      query={query}
      keyExtractor={getMemberId}
      renderItem={({ item }) => (
        <RequestRow member={item} canAppoint={canAppointTeachers(membership)} />
      )}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <View style={styles.joinCode}>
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
        <Text tone="muted" style={styles.noRequests}>
          {t('requests.empty')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  joinCode: { paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
  noRequests: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
