import {
  isFullAnswer,
  type Assignment,
  type VisibleAnswer,
} from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useGetAnswerQuery } from '../../store/api/answersApi';
import { sizes, spacing } from '../../styles/scales';
import { getVisibleData, QueryContent } from '../common/QueryContent';
import { GiveMoreTimeButton } from '../extensions/GiveMoreTimeButton';
import { AttachmentPreviews } from '../grading/AttachmentPreviews';
import { GradeForm } from '../grading/GradeForm';
import { GradeHistory } from '../grading/GradeHistory';
import { useDeskPermissions } from '../grading/useDeskPermissions';
import { AnswerContent } from './AnswerContent';
import { EarlierVersions } from './EarlierVersions';
import { GradeCard } from './GradeCard';

interface AnswerPaneProps {
  postId: string;
  answerId: string;
  assignment: Assignment;
  onNext: (() => void) | undefined;
}

/** One answer with its grade. Mount a new pane for each answer. */
export function AnswerPane({
  postId,
  answerId,
  assignment: { maxScore, isGrader },
  onNext,
}: AnswerPaneProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isWide = useBreakpoint() === 'wide';
  const query = useGetAnswerQuery(answerId);
  const loadedAnswer = getVisibleData(query);
  const { canGrade, canManageDeadlines } = useDeskPermissions(postId);

  function renderAnswer(answer: VisibleAnswer): ReactElement {
    if (!isFullAnswer(answer)) return <AnswerContent answer={answer} />;
    return (
      <>
        <AnswerContent answer={answer} />
        {isGrader && <AttachmentPreviews attachments={answer.attachments} />}
        {canGrade && !isWide && (
          <GradeForm variant="card" answer={answer} maxScore={maxScore} onNext={onNext} />
        )}
        {!canGrade && <GradeCard grade={answer} maxScore={maxScore} />}
        {isGrader && <GradeHistory answer={answer} maxScore={maxScore} />}
        <EarlierVersions answer={answer} maxScore={maxScore} />
        {canManageDeadlines && <GiveMoreTimeButton postId={postId} studentId={answer.student.id} />}
      </>
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <QueryContent query={query}>{renderAnswer}</QueryContent>
      </ScrollView>
      {canGrade && isWide && loadedAnswer && isFullAnswer(loadedAnswer) && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.gradeBar}
          contentContainerStyle={styles.gradeBarContent}
        >
          <GradeForm variant="bar" answer={loadedAnswer} maxScore={maxScore} onNext={onNext} />
        </ScrollView>
      )}
    </>
  );
}

const buildStyles = defineStyles((palette) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: sizes.gutter },
  gradeBar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
  gradeBarContent: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
}));
