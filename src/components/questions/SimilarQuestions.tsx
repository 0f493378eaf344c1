import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useListSimilarQuestionsQuery } from '../../store/api/questionsApi';
import { spacing } from '../../styles/scales';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { Text } from '../ui/Text';

const MIN_QUERY_LENGTH = 4;

interface SimilarQuestionsProps {
  forumId: string;
  typedText: string;
}

/** Only a hint, so it shows nothing while it loads or after a failure. */
export function SimilarQuestions({
  forumId,
  typedText,
}: SimilarQuestionsProps): ReactElement | null {
  const { t } = useTranslation('questions');
  const navigation = useAppNavigation();
  const text = useDebouncedText(Array.from(typedText).slice(0, MAX_LENGTH.similarQuery).join(''));
  const skip = text.length < MIN_QUERY_LENGTH;
  const { data } = useListSimilarQuestionsQuery({ forumId, text }, { skip });
  if (skip || !data?.items.length) return null;

  return (
    <View aria-live="polite" style={styles.list}>
      <Text role="heading" aria-level={2} variant="label">
        {t('similar.title')}
      </Text>
      {data.items.map(({ id, preview, isAnswered, commentCount }) => (
        <EmbeddedStrip
          key={id}
          icon={isAnswered ? 'check-circle-outline' : 'help-circle-outline'}
          title={preview}
          subtitle={t(isAnswered ? 'similar.answered' : 'similar.unanswered', {
            count: commentCount,
          })}
          onPress={() => navigation.navigate('Post', { postId: id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
