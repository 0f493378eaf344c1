import type { Answer } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeCard } from '../assignments/GradeCard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface GradeConflictProps {
  /** The server's copy, which changed after the viewer began to grade. */
  answer: Answer;
  maxScore: number;
  canSave: boolean;
  onDiscard: () => void;
  onSave: () => void;
}

export function GradeConflict({
  answer,
  maxScore,
  canSave,
  onDiscard,
  onSave,
}: GradeConflictProps): ReactElement {
  const { t } = useTranslation('assignments', { keyPrefix: 'grade.conflict' });
  const { gradedBy, student } = answer;
  const message = gradedBy
    ? t('graded', { name: gradedBy.name })
    : t('resubmitted', { name: student.name });

  return (
    <>
      <Banner variant="box" icon="alert-outline" message={message} />
      <GradeCard grade={answer} maxScore={maxScore} />
      <ButtonRow>
        <Button
          size="small"
          variant="outline"
          label={t(gradedBy ? 'keepTheirs' : 'startAgain')}
          onPress={onDiscard}
        />
        <Button size="small" label={t('saveMine')} disabled={!canSave} onPress={onSave} />
      </ButtonRow>
    </>
  );
}
