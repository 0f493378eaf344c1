import type { Comment, Post } from '@quadside/rules/posts/types';
import {
  canAcceptReply,
  canEndorseReply,
  canMarkContent,
} from '@quadside/rules/questions/permissions';
import type { Reply } from '@quadside/rules/questions/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCachedForum } from '../../hooks/useCachedForum';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMarkReplyMutation } from '../../store/api/questionsApi';
import { spacing } from '../../styles/scales';
import { ActionStrip } from '../posts/ActionStrip';
import { StatusPill } from '../ui/StatusPill';
import { MarkButton } from './MarkButton';

interface ReplyFooterProps {
  post: Post;
  comment: Comment;
  reply: Reply;
}

export function ReplyFooter({ post, comment, reply }: ReplyFooterProps): ReactElement {
  const { t } = useTranslation('questions');
  const viewer = useCurrentUser();
  const forum = useCachedForum(post.forumId);
  const [markReply] = useMarkReplyMutation();
  const isWritable = !forum?.archivedAt;

  return (
    <View style={styles.footer}>
      {(reply.endorsed || reply.accepted) && (
        <View style={styles.approvals}>
          {reply.endorsed && <StatusPill label={t('endorsed')} tone="success" />}
          {reply.accepted && <StatusPill label={t('accepted')} tone="success" />}
        </View>
      )}
      <ActionStrip>
        <MarkButton
          label={t('helpful')}
          icon="thumb-up-outline"
          markedIcon="thumb-up"
          isMarked={reply.isHelpful}
          count={reply.helpfulCount}
          isReadOnly={!isWritable || !canMarkContent(viewer.id, comment.author.id)}
          onChange={(marked) => markReply({ comment, mark: 'helpful', marked })}
        />
        {isWritable && forum && canEndorseReply(forum.membership) && (
          <MarkButton
            label={t('endorse')}
            icon="check-decagram-outline"
            markedIcon="check-decagram"
            isMarked={reply.endorsed}
            onChange={(marked) => markReply({ comment, mark: 'endorsed', marked })}
          />
        )}
        {isWritable && canAcceptReply(viewer.id, post.author.id) && (
          <MarkButton
            label={t('accept')}
            icon="check-circle-outline"
            markedIcon="check-circle"
            isMarked={reply.accepted}
            onChange={(marked) => markReply({ comment, mark: 'accepted', marked })}
          />
        )}
      </ActionStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: spacing.xs },
  approvals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
