import type { Assignment, VisibleAnswer } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import type { DeskFilter } from '../grading/deskFilters';
import { InnerHeader } from '../ui/InnerHeader';
import { AnswerPane } from './AnswerPane';
import { StepButton } from './StepButton';
import { useAnswerStepper } from './useAnswerStepper';

interface AnswerSidePaneProps {
  postId: string;
  answerId: string;
  assignment: Assignment;
  filter: DeskFilter;
  searchText: string;
  onSelect: (answer: VisibleAnswer) => void;
}

/** The selected answer, beside the list on a wide window. */
export function AnswerSidePane({
  postId,
  answerId,
  assignment,
  filter,
  searchText,
  onSelect,
}: AnswerSidePaneProps): ReactElement {
  const { title, subtitle, onPrevious, onNext } = useAnswerStepper({
    postId,
    answerId,
    isGrader: assignment.isGrader,
    filter,
    searchText,
    onSelect,
  });
  return (
    <>
      <InnerHeader
        title={title}
        subtitle={subtitle}
        leading={<StepButton direction="previous" onPress={onPrevious} />}
        actions={<StepButton direction="next" onPress={onNext} />}
      />
      <AnswerPane
        key={answerId}
        postId={postId}
        answerId={answerId}
        assignment={assignment}
        onNext={onNext}
      />
    </>
  );
}
