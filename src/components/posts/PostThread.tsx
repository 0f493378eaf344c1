import type { Comment, Post } from '@quadside/rules/posts/types';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ListRenderItem } from 'react-native';
import { MANUAL_CATCH_UP, useCatchUp } from '../../hooks/useCatchUp';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useScrollToItem } from '../../hooks/useScrollToItem';
import { useScrollToLastItem } from '../../hooks/useScrollToLastItem';
import { useListCommentsInfiniteQuery } from '../../store/api/commentsApi';
import { getItemId } from '../../store/api/pagination';
import { sizes } from '../../styles/scales';
import { PagedList } from '../common/PagedList';
import { Banner } from '../ui/Banner';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { CommentRow } from './CommentRow';
import { EditCommentBar } from './EditCommentBar';
import { FullPost } from './FullPost';
import { NewCommentBar } from './NewCommentBar';

interface PostThreadProps {
  post: Post;
  isModerator: boolean;
  /** The comment to scroll to and highlight. */
  targetCommentId?: string;
  onRefresh: () => unknown;
}

/** A post, its comments and the entry bar. */
export function PostThread({
  post,
  isModerator,
  targetCommentId,
  onRefresh,
}: PostThreadProps): ReactElement {
  const { t } = useTranslation(['posts', 'archive', 'moderation']);
  const isArchived = useIsArchived(post.forumId);
  const query = useListCommentsInfiniteQuery(post.id, {
    ...MANUAL_CATCH_UP,
    refetchOnMountOrArgChange: false,
  });
  useCatchUp(() => query.refetch({ refetchCachedPages: true }));
  const [editedComment, setEditedComment] = useState<Comment>();
  const { listProps, scrollToLastItem } = useScrollToLastItem<Comment>();
  const targetScrollProps = useScrollToItem(listProps.ref, query, targetCommentId);

  const renderComment = useCallback<ListRenderItem<Comment>>(
    ({ item }) => (
      <CommentRow
        post={post}
        comment={item}
        isModerator={isModerator}
        isReadOnly={isArchived}
        isTarget={item.id === targetCommentId}
        editedCommentId={editedComment?.id}
        onEdit={post.locked ? undefined : setEditedComment}
      />
    ),
    [editedComment, isArchived, isModerator, post, targetCommentId],
  );

  const fullPost = <FullPost post={post} isModerator={isModerator} />;
  return (
    <>
      {post.deleted ? (
        <ScrollView style={styles.list}>{fullPost}</ScrollView>
      ) : (
        <PagedList
          {...listProps}
          {...targetScrollProps}
          style={styles.list}
          query={query}
          keyExtractor={getItemId}
          renderItem={renderComment}
          onRefresh={onRefresh}
          ListHeaderComponent={fullPost}
          skeleton={<SkeletonRows count={2} />}
          empty={
            <Text tone="muted" style={styles.empty}>
              {t(isArchived || post.locked ? 'archive:noComments' : 'comment.empty')}
            </Text>
          }
        />
      )}
      {post.locked && (
        <Banner tone="accent" icon="lock-outline" message={t('moderation:lockedNotice')} />
      )}
      {editedComment ? (
        <EditCommentBar
          key={editedComment.id}
          comment={editedComment}
          forumId={post.forumId}
          onClose={() => setEditedComment(undefined)}
        />
      ) : (
        <NewCommentBar post={post} onSent={scrollToLastItem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Has no height of its own, so that long content does not shrink the entry bar.
  list: { flex: 1 },
  empty: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
});
