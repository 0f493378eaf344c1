import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { VoteForm } from './VoteForm';

interface SurveyEmbedProps {
  post: Post;
  onOpen: () => void;
}

export function SurveyEmbed({ post, onOpen }: SurveyEmbedProps): ReactElement | null {
  if (!post.survey) return null;
  return (
    <View>
      <Text variant={post.body === '' ? 'body' : 'bodyBold'} onPress={onOpen}>
        {post.survey.question}
      </Text>
      <VoteForm forumId={post.forumId} postId={post.id} survey={post.survey} />
    </View>
  );
}
