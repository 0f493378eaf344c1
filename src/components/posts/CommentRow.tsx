import type { Comment, Post } from '@quadside/rules/posts/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useDeleteCommentMutation } from '../../store/api/commentsApi';
import { radius, sizes, spacing } from '../../styles/scales';
import { RichText } from '../markup/RichText';
import { ReplyFooter } from '../questions/ReplyFooter';
import { Menu } from '../ui/Menu';
import { Byline } from './Byline';
import { CONTENT_MENU_TRIGGER } from './contentMenuTrigger';
import { useContentMenuItems } from './useContentMenuItems';

interface CommentRowProps {
  post: Post;
  comment: Comment;
  isModerator: boolean;
  isReadOnly: boolean;
  /** Whether the screen was opened at this comment. */
  isTarget?: boolean;
  /** While any comment is being edited there is no menu, so no second edit can replace that one. */
  editedCommentId: string | undefined;
  /** Undefined while the comments are locked. */
  onEdit?: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({
  post,
  comment,
  isModerator,
  isReadOnly,
  isTarget = false,
  editedCommentId,
  onEdit,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation('posts');
  const styles = useStyles(buildStyles);
  const [deleteComment] = useDeleteCommentMutation();
  const isHighlighted = isTarget || comment.id === editedCommentId;

  const menuItems = useContentMenuItems({
    contentType: 'comment',
    contentId: comment.id,
    authorId: comment.author.id,
    isModerator,
    isReadOnly,
    onEdit: onEdit && ((): void => onEdit(comment)),
    onDelete: () => deleteComment(comment).unwrap(),
  });
  const menu = <Menu {...CONTENT_MENU_TRIGGER} label={t('comment.options')} items={menuItems} />;

  return (
    <View role="article" style={[styles.box, isHighlighted && styles.highlightedBox]}>
      <Byline content={comment} isCompact menu={!editedCommentId && menu} />
      <RichText selectable text={comment.body} />
      {comment.reply && <ReplyFooter post={post} comment={comment} reply={comment.reply} />}
    </View>
  );
});

const buildStyles = defineStyles((palette) => ({
  box: {
    gap: 2,
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.panel,
  },
  highlightedBox: {
    backgroundColor: palette.accentTint,
    outlineWidth: sizes.border,
    outlineStyle: 'solid',
    outlineColor: palette.accent,
  },
}));
