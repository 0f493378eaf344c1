import {
  isFullAnswer,
  type Assignment,
  type VisibleAnswer,
} from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGetAnswerQuery } from '../../store/api/answersApi';
import { sizes, spacing } from '../../styles/scales';
import { QueryContent } from '../common/QueryContent';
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
  const query = useGetAnswerQuery(answerId);
  const { canGrade, canManageDeadlines } = useDeskPermissions(postId);

  function renderAnswer(answer: VisibleAnswer): ReactElement {
    if (!isFullAnswer(answer)) return <AnswerContent answer={answer} />;
    return (
      <>
        <AnswerContent answer={answer} />
        {isGrader && <AttachmentPreviews attachments={answer.attachments} />}
        {canGrade ? (
          <GradeForm answer={answer} maxScore={maxScore} onNext={onNext} />
        ) : (
          <GradeCard grade={answer} maxScore={maxScore} />
        )}
        {isGrader && <GradeHistory answer={answer} maxScore={maxScore} />}
        <EarlierVersions answer={answer} maxScore={maxScore} />
        {canManageDeadlines && <GiveMoreTimeButton postId={postId} studentId={answer.student.id} />}
      </>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryContent query={query}>{renderAnswer}</QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: sizes.gutter },
});
