import { getPostTitle } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { formatFacts } from '../../utils/formatFacts';
import { RichText } from '../markup/RichText';
import { Text } from '../ui/Text';

interface ReportedPostContentProps {
  post: Post;
}

/** Names the attachments without showing them, because a reported picture may be explicit. */
export function ReportedPostContent({ post }: ReportedPostContentProps): ReactElement {
  const title = getPostTitle(post);
  const optionLabels = post.survey?.options.map(({ label }) => label) ?? [];
  const details = formatFacts(post.event?.location ?? null, ...optionLabels);
  const fileNames = post.attachments.map(({ fileName }) => fileName);

  return (
    <>
      {title !== undefined && <Text variant="bodyBold">{title}</Text>}
      {post.body !== '' && <RichText text={post.body} />}
      {details !== '' && <Text>{details}</Text>}
      {fileNames.length > 0 && (
        <Text variant="caption" tone="muted">
          {formatFacts(...fileNames)}
        </Text>
      )}
    </>
  );
}
