import type { Post } from '@quadside/rules/posts/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { setPostEntry } from '../../store/api/postsApi';
import { radius, spacing } from '../../styles/scales';
import { AttachmentList } from '../files/AttachmentList';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ActionStrip } from './ActionStrip';
import { CollapsibleText } from './CollapsibleText';
import { postKinds } from './postKinds';
import { PostLayout } from './PostLayout';
import { useSharePost } from './useSharePost';

interface FeedRowProps {
  post: Post;
  isModerator: boolean;
}

export const FeedRow = memo(function FeedRow({ post, isModerator }: FeedRowProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sharePost = useSharePost(post.id);
  const { FeedEmbed, StripActions } = postKinds[post.kind] ?? {};

  function openPost(): void {
    // The post screen paints this copy before its own request returns.
    dispatch(setPostEntry(post));
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <PostLayout post={post} isModerator={isModerator} onPress={post.deleted ? undefined : openPost}>
      {post.body !== '' && <CollapsibleText text={post.body} onPress={openPost} />}
      {FeedEmbed && <FeedEmbed post={post} onOpen={openPost} />}
      <AttachmentList attachments={post.attachments} />
      {!post.deleted && (
        <ActionStrip>
          <Touchable
            aria-label={t('comment.count', { count: post.commentCount })}
            hitSlop={spacing.md}
            onPress={openPost}
            style={styles.action}
          >
            <Icon name="comment-outline" size={16} tone="muted" />
            <Text variant="caption" tone="muted">
              {post.commentCount}
            </Text>
          </Touchable>
          {StripActions && <StripActions post={post} />}
          <Touchable
            aria-label={t('common:links.sharePost')}
            hitSlop={spacing.md}
            onPress={sharePost}
            style={[styles.action, styles.shareAction]}
          >
            <Icon name="share-variant-outline" size={16} tone="muted" />
          </Touchable>
        </ActionStrip>
      )}
    </PostLayout>
  );
});

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: spacing.xl,
    borderRadius: radius.sm,
  },
  shareAction: { marginLeft: 'auto', minWidth: spacing.xl, justifyContent: 'flex-end' },
});
