import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/scales';
import { UserAvatar } from '../common/UserAvatar';
import { PostFlags } from '../moderation/PostFlags';
import { Avatar } from '../ui/Avatar';
import { MenuButton } from '../ui/Menu';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Byline } from './Byline';
import { CONTENT_MENU_TRIGGER } from './contentMenuTrigger';
import { PostMenu } from './PostMenu';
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
  const { t } = useTranslation('posts');
  const styles = useStyles(buildStyles);

  const menu = !post.deleted && (
    <MenuButton
      {...CONTENT_MENU_TRIGGER}
      label={t('post.options')}
      renderMenu={(menuProps) => <PostMenu {...menuProps} post={post} isModerator={isModerator} />}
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
