import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { LeaveForumForm } from '../../components/forums/LeaveForumForm';
import type { ScreenProps } from '../../navigation/types';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { useGetLeavePreviewQuery } from '../../store/api/membershipsApi';

export function LeaveForumScreen({ route }: ScreenProps<'LeaveForum'>): ReactElement {
  const { t } = useTranslation('forums');
  const { forumId } = route.params;
  const forumQuery = useGetForumQuery(forumId);
  const previewQuery = useGetLeavePreviewQuery(forumId, { refetchOnFocus: true });

  return (
    <Screen
      scrollable
      title={t(`leave.title.${forumQuery.data?.type ?? 'unknown'}`)}
      parent={{ name: 'Forum', params: { forumId } }}
    >
      <QueryContent query={forumQuery}>
        {(forum) => (
          <QueryContent query={previewQuery}>
            {(preview) => (
              <LeaveForumForm forum={forum} preview={preview} onFailure={previewQuery.refetch} />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
