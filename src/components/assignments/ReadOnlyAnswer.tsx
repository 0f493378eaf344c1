import type { Answer, Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { AnswerContent } from './AnswerContent';
import { EarlierVersions } from './EarlierVersions';
import { GradeCard } from './GradeCard';
import { UnsentDraftCard } from './UnsentDraftCard';

interface ReadOnlyAnswerProps {
  postId: string;
  /** Undefined if the post was removed before the student answered. */
  assignment: Assignment | undefined;
  answer: Answer | null;
}

export function ReadOnlyAnswer({ postId, assignment, answer }: ReadOnlyAnswerProps): ReactElement {
  const { t } = useTranslation('assignments');
  const refusal = assignment?.handInRefusal ?? 'assignmentRemoved';

  return (
    <>
      <Banner
        variant="box"
        tone="muted"
        icon="lock-outline"
        message={t(`editor.readOnly.${refusal}`)}
      />
      {assignment && answer && (
        <>
          <GradeCard grade={answer} maxScore={assignment.maxScore} />
          <AnswerContent answer={answer} />
          <EarlierVersions answer={answer} maxScore={assignment.maxScore} />
        </>
      )}
      <UnsentDraftCard postId={postId} answer={answer} />
    </>
  );
}
