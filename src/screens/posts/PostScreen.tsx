import { canModerate } from '@quadside/rules/forums/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveBanner } from '../../components/archive/ArchiveBanner';
import {
  getVisibleData,
  QueryContent,
  selectQueryContent,
} from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ForumLoadFailure } from '../../components/forums/ForumLoadFailure';
import { PostThread } from '../../components/posts/PostThread';
import { useCachedForum } from '../../hooks/useCachedForum';
import { MANUAL_CATCH_UP } from '../../hooks/useCatchUp';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { ScreenProps } from '../../navigation/types';
import { useCommentsSubscription } from '../../store/api/commentsApi';
import { useGetPostQuery } from '../../store/api/postsApi';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation('posts');
  // Precedes the post's query, which then shares this request.
  useCommentsSubscription(route.params.postId, MANUAL_CATCH_UP);
  const query = useGetPostQuery(route.params.postId, {
    refetchOnFocus: true,
    selectFromResult: selectQueryContent,
  });
  useRefetchOnReturn(query.refetch);
  const { forumId, kind = 'info' } = getVisibleData(query) ?? {};
  const forum = useCachedForum(forumId);

  return (
    <Screen
      title={t(`kinds.${kind}.screenTitle`)}
      subtitle={forum?.name}
      parent={forumId ? { name: 'Forum', params: { forumId } } : undefined}
    >
      {forum?.archivedAt && <ArchiveBanner />}
      {forumId && !forum && <ForumLoadFailure forumId={forumId} />}
      <QueryContent query={query}>
        {(post) => (
          <PostThread
            post={post}
            isModerator={forum !== undefined && canModerate(forum.membership)}
            targetCommentId={route.params.commentId}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
