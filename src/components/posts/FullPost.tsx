import { getPostTitle } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { AttachmentList } from '../files/AttachmentList';
import { RichText } from '../markup/RichText';
import { Text } from '../ui/Text';
import { ActionStrip } from './ActionStrip';
import { postKinds } from './postKinds';
import { PostLayout } from './PostLayout';

interface FullPostProps {
  post: Post;
  isModerator: boolean;
}

/** Everything that the post screen shows above the comments. */
export const FullPost = memo(function FullPost({ post, isModerator }: FullPostProps): ReactElement {
  const { t } = useTranslation('posts');
  const { DetailStatus, DetailSection, StripActions } = postKinds[post.kind] ?? {};
  const title = getPostTitle(post);

  return (
    <>
      <PostLayout
        post={post}
        isModerator={isModerator}
        status={DetailStatus && <DetailStatus post={post} />}
      >
        {title ? (
          <Text selectable role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
        ) : null}
        {post.body !== '' && <RichText selectable text={post.body} />}
        <AttachmentList attachments={post.attachments} />
        {StripActions && !post.deleted && (
          <ActionStrip>
            <StripActions post={post} />
          </ActionStrip>
        )}
      </PostLayout>
      <View style={styles.sections}>
        {DetailSection && <DetailSection post={post} />}
        {!post.deleted && (
          <Text role="heading" aria-level={2} variant="bodyBold">
            {t('comment.heading', { total: post.commentCount })}
          </Text>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  title: { marginBottom: -spacing.xs },
  sections: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
