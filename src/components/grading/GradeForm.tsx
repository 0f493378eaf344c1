import type { Answer } from '@quadside/rules/assignments/types';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { hasMarkup } from '@quadside/rules/markup/syntax';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../styles/scales';
import { SCORE_FIELD_PROPS } from '../assignments/scoreFieldProps';
import { FormTextField } from '../common/FormTextField';
import { MarkupPreview } from '../markup/MarkupPreview';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { useSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { GradeConflict } from './GradeConflict';
import { useGradeForm } from './useGradeForm';

// The initial height, kept small so that the answer stays visible. The field grows with its text.
const BAR_FEEDBACK_LINE_COUNT = 2;
const MIN_STATUS_WIDTH = 240;

interface GradeFormProps {
  answer: Answer;
  maxScore: number;
  /** A card among the answer's content, or a bar that stays under it. */
  variant: 'card' | 'bar';
  /** Undefined for the last answer in the list. */
  onNext?: () => void;
}

export function GradeForm({ answer, maxScore, variant, onNext }: GradeFormProps): ReactElement {
  const { t } = useTranslation(['assignments', 'grading']);
  const { formatDayAndTime } = useDateFormatters();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { hardwareKeyboard } = useServices();
  const scoreInput = useRef<TextInput>(null);
  useEffect(() => hardwareKeyboard?.focusAndSelect(scoreInput.current), [hardwareKeyboard]);

  const afterSave = useRef<() => void>(undefined);
  const isMounted = useIsMounted();
  const { form, hasChanges, hasConflict } = useGradeForm(answer, maxScore, () => {
    showSnackbar(t('grade.saved', { name: answer.student.name }));
    // A late response must not move the grader away from an answer that they have opened since.
    if (isMounted()) afterSave.current?.();
  });
  const canSave = !isOffline && !form.isSubmitting;

  function saveGrade(onSaved?: () => void): void {
    afterSave.current = onSaved;
    form.submit();
  }

  function saveAndAdvance(): void {
    if (!canSave || hasConflict) return;
    if (hasChanges) saveGrade(onNext);
    else onNext?.();
  }

  function overwriteGrade(): void {
    form.setValue('baseRevision', answer.revision);
    saveGrade();
  }

  function handleShortcut(event: TextInputKeyPressEvent): void {
    event.preventDefault();
    saveAndAdvance();
  }

  function getStatusText(): string | null {
    const { gradedBy, gradedAt } = answer;
    if (hasChanges) return t('grade.unsaved');
    if (gradedBy && gradedAt !== null) {
      return t('grade.savedBy', { name: gradedBy.name, time: formatDayAndTime(gradedAt) });
    }
    return hardwareKeyboard && onNext ? t('grading:shortcuts') : null;
  }

  const status = getStatusText();
  const isBar = variant === 'bar';
  const hasInlineStatus = isBar && !hasConflict;
  const Container = isBar ? View : Card;

  return (
    <Container style={styles.column}>
      <View style={isBar ? styles.row : styles.column}>
        <View style={isBar && styles.scoreColumn}>
          <FormTextField
            {...SCORE_FIELD_PROPS}
            form={form}
            name="score"
            ref={scoreInput}
            // react-native-web selects in a timeout, which loses a fast typist's first digits.
            selectTextOnFocus={!hardwareKeyboard}
            label={t('grade.score')}
            suffix={t('outOf', { maxScore })}
            // Unlike onSubmitEditing, this keeps the focus for correcting a refused score.
            onKeyPress={(event) => hardwareKeyboard?.isSendShortcut(event) && handleShortcut(event)}
            onSubmitEditing={saveAndAdvance}
          />
        </View>
        <View style={isBar && styles.feedbackColumn}>
          <FormTextField
            form={form}
            name="feedback"
            label={t('grade.feedback')}
            multiline
            minLines={isBar ? BAR_FEEDBACK_LINE_COUNT : undefined}
            maxCharacters={MAX_LENGTH.feedback}
            onKeyPress={(event) =>
              hardwareKeyboard?.isSubmitShortcut(event) && handleShortcut(event)
            }
          />
        </View>
      </View>
      {hasMarkup(form.values.feedback) && <MarkupPreview text={form.values.feedback} />}
      <View style={hasInlineStatus ? styles.actionRow : styles.column}>
        {hasConflict ? (
          <GradeConflict
            answer={answer}
            maxScore={maxScore}
            canSave={canSave}
            onDiscard={form.reset}
            onSave={overwriteGrade}
          />
        ) : (
          <ButtonRow>
            <Button
              size="small"
              variant={onNext ? 'outline' : 'filled'}
              label={t('grade.save')}
              disabled={!canSave}
              onPress={() => saveGrade()}
            />
            {onNext && (
              <Button
                size="small"
                label={t('grade.saveAndNext')}
                disabled={!canSave}
                onPress={saveAndAdvance}
              />
            )}
          </ButtonRow>
        )}
        {status && (
          <Text
            variant="caption"
            tone={hasChanges ? 'warning' : 'muted'}
            style={hasInlineStatus && styles.inlineStatus}
          >
            {status}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  scoreColumn: { maxWidth: '45%' },
  feedbackColumn: { flex: 1 },
  actionRow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  inlineStatus: { flexGrow: 1, flexBasis: MIN_STATUS_WIDTH, minWidth: 0 },
});
