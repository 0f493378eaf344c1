import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';
import { Text } from '../ui/Text';
import { AnonymousSwitch } from './AnonymousSwitch';
import { SimilarQuestions } from './SimilarQuestions';

export function QuestionFields({ form, forumId, editedPost }: ComposerFieldsProps): ReactElement {
  const { t } = useTranslation('questions');
  const { anonymous, attachments, body } = form.values;
  return (
    <>
      {!editedPost && (
        <AnonymousSwitch
          forumId={forumId}
          value={anonymous}
          disabled={form.isReadOnly}
          onValueChange={(value) => form.setValue('anonymous', value)}
        />
      )}
      {anonymous && attachments.length > 0 && (
        <Text variant="caption" tone="warning">
          {t('anonymous.files')}
        </Text>
      )}
      {!editedPost && <SimilarQuestions forumId={forumId} typedText={body} />}
    </>
  );
}
