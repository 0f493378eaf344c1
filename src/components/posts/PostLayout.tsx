import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useShareLink } from '../../hooks/useShareLink';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useRemovePostMutation } from '../../store/api/postsApi';
import { spacing } from '../../styles/scales';
import { UserAvatar } from '../common/UserAvatar';
import { PostFlags } from '../moderation/PostFlags';
import { usePostModerationItems } from '../moderation/usePostModerationItems';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Byline } from './Byline';
import { ContentMenu } from './ContentMenu';
import { buildPostRowStyle } from './postRowStyle';

interface PostLayoutProps {
  post: Post;
  isModerator: boolean;
  status?: ReactNode;
  /** Handles a press anywhere outside the controls in `children`. */
  onPress?: () => void;
  children: ReactNode;
}

/** The frame that a post has both in the feed and on its own screen. */
export function PostLayout({
  post,
  isModerator,
  status,
  onPress,
  children,
}: PostLayoutProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
  const isArchived = useIsArchived(post.forumId);
  const [removePost] = useRemovePostMutation();
  const moderatorItems = usePostModerationItems(post);

  const menu = !post.deleted && (
    <ContentMenu
      contentType="post"
      contentId={post.id}
      authorId={post.author.id}
      isModerator={isModerator}
      isReadOnly={isArchived}
      moderatorItems={moderatorItems}
      onShare={() => shareLink(t('common:links.postTitle'), `posts/${post.id}`)}
      onEdit={() => navigation.navigate('EditPost', { postId: post.id })}
      onDelete={() => removePost(post.id).unwrap()}
    />
  );

  return (
    <View role="article" style={styles.row}>
      {/* A layer behind the content, because a screen reader cannot reach a button in a button. */}
      {onPress && (
        <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.avatar}>
        {post.author.id === null ? <Avatar icon="incognito" /> : <UserAvatar user={post.author} />}
      </View>
      <View style={styles.content}>
        <Byline content={post} status={status} menu={menu} />
        <PostFlags post={post} />
        <View style={styles.blocks}>
          {post.deleted && <Text tone="muted">{t('removed')}</Text>}
          {children}
        </View>
      </View>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  row: buildPostRowStyle(palette),
  avatar: { pointerEvents: 'none' },
  content: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  blocks: { gap: spacing.sm, pointerEvents: 'box-none' },
}));
