import type { Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { Text } from '../ui/Text';
import { getLockReason } from './getLockReason';

interface ClassmateAnswersLinkProps {
  postId: string;
  assignment: Assignment;
}

export function ClassmateAnswersLink({
  postId,
  assignment,
}: ClassmateAnswersLinkProps): ReactElement {
  const { t } = useTranslation(['assignments', 'errors']);
  const navigation = useAppNavigation();
  const { answersRefusal, state } = assignment;
  return (
    <EmbeddedStrip
      icon={answersRefusal ? 'lock-outline' : 'account-multiple-outline'}
      title={t('classmates.title')}
      subtitle={t(answersRefusal ? `errors:${answersRefusal}` : 'classmates.available')}
      onPress={() => navigation.navigate('Answers', { postId })}
    >
      {answersRefusal && state === 'ended' && (
        <Text variant="caption" tone="muted">
          {t(`classmates.lockReasons.${getLockReason(assignment)}`)}
        </Text>
      )}
    </EmbeddedStrip>
  );
}
