import type { ForumSummary } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getVisibleData,
  QueryContent,
  selectQueryContent,
} from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ForumMenu } from '../../components/forums/ForumMenu';
import { ForumTabs } from '../../components/forums/ForumTabs';
import { JoinPrompt } from '../../components/forums/JoinPrompt';
import { SearchButton } from '../../components/search/SearchButton';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoHome } from '../../hooks/useGoHome';
import type { ScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/apiError';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { formatFacts } from '../../utils/formatFacts';

export function ForumScreen({ navigation, route }: ScreenProps<'Forum'>): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const goHome = useGoHome();
  const { forumId, tab: requestedTab } = route.params;
  const query = useGetForumQuery(forumId, {
    refetchOnFocus: true,
    selectFromResult: selectQueryContent,
  });
  const forum = getVisibleData(query);
  const error = toApiError(query.error);
  const refusal = error.kind === 'server' ? error : undefined;
  const joinableForum =
    refusal?.code === 'membershipRequired' ? (refusal.details as ForumSummary) : undefined;
  const summary = forum ?? joinableForum;

  function renderContent(): ReactElement {
    if (joinableForum) return <JoinPrompt forum={joinableForum} onJoined={query.refetch} />;
    if (refusal?.code === 'requestPending') {
      return (
        <StatusBlock
          status="empty"
          icon="clock-outline"
          title={t('requestPending')}
          message={t('join.notApprovedMessage')}
          action={{ label: t('common:actions.goHome'), onPress: goHome }}
        />
      );
    }
    return (
      <QueryContent query={query} skeleton={<SkeletonRows variant="feed" />}>
        {(loadedForum) => (
          <ForumTabs
            forum={loadedForum}
            requestedTab={requestedTab}
            onChangeTab={(tab) => navigation.setParams({ tab })}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    );
  }

  return (
    <Screen
      title={summary?.name ?? t('type.discussion')}
      subtitle={
        summary && formatFacts(summary.courseCode, t('memberCount', { count: summary.memberCount }))
      }
      actions={
        forum && (
          <>
            <SearchButton forumId={forum.id} />
            <ForumMenu forum={forum} />
          </>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
