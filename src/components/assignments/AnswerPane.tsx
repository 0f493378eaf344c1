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
import { AnswerContent } from './AnswerContent';
import { EarlierVersions } from './EarlierVersions';
import { GradeCard } from './GradeCard';
import { GradeForm } from './GradeForm';

interface AnswerPaneProps {
  answerId: string;
  assignment: Assignment;
  onNext: (() => void) | undefined;
}

/** One answer with its grade. Mount a new pane for each answer. */
export function AnswerPane({
  answerId,
  assignment: { maxScore, isGrader },
  onNext,
}: AnswerPaneProps): ReactElement {
  const query = useGetAnswerQuery(answerId);

  function renderAnswer(answer: VisibleAnswer): ReactElement {
    if (!isFullAnswer(answer)) return <AnswerContent answer={answer} />;
    return (
      <>
        <AnswerContent answer={answer} />
        {isGrader ? (
          <GradeForm answer={answer} maxScore={maxScore} onNext={onNext} />
        ) : (
          <GradeCard grade={answer} maxScore={maxScore} />
        )}
        <EarlierVersions answer={answer} maxScore={maxScore} />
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
