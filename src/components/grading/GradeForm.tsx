import type { Answer } from '@quadside/rules/assignments/types';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { hasMarkup } from '@quadside/rules/markup/syntax';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useDateFormatters } from '../../hooks/useDateFormatters';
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

interface GradeFormProps {
  answer: Answer;
  maxScore: number;
  /** Undefined for the last answer in the list. */
  onNext?: () => void;
}

export function GradeForm({ answer, maxScore, onNext }: GradeFormProps): ReactElement {
  const { t } = useTranslation(['assignments', 'grading']);
  const { formatDayAndTime } = useDateFormatters();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { hardwareKeyboard } = useServices();
  const scoreInput = useRef<TextInput>(null);
  useEffect(() => hardwareKeyboard?.focusAndSelect(scoreInput.current), [hardwareKeyboard]);

  const afterSave = useRef<() => void>(undefined);
  const { form, hasChanges, hasConflict } = useGradeForm(answer, maxScore, () => {
    showSnackbar(t('grade.saved', { name: answer.student.name }));
    afterSave.current?.();
  });
  const canSave = !isOffline && !form.isSubmitting;
  const { gradedBy, gradedAt } = answer;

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

  return (
    <Card style={styles.card}>
      <FormTextField
        {...SCORE_FIELD_PROPS}
        form={form}
        name="score"
        ref={scoreInput}
        // react-native-web selects in a timeout, so a fast typist would overwrite their first digits.
        selectTextOnFocus={!hardwareKeyboard}
        label={t('grade.score')}
        suffix={t('outOf', { maxScore })}
        readOnly={form.isSubmitting}
        // Unlike onSubmitEditing, this keeps the focus for correcting a refused score.
        onKeyPress={(event) => hardwareKeyboard?.isSendShortcut(event) && handleShortcut(event)}
        onSubmitEditing={saveAndAdvance}
      />
      <FormTextField
        form={form}
        name="feedback"
        label={t('grade.feedback')}
        multiline
        readOnly={form.isSubmitting}
        maxCharacters={MAX_LENGTH.feedback}
        onKeyPress={(event) => hardwareKeyboard?.isSubmitShortcut(event) && handleShortcut(event)}
      />
      {hasMarkup(form.values.feedback) && <MarkupPreview text={form.values.feedback} />}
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
      {hasChanges && (
        <Text variant="caption" tone="warning">
          {t('grade.unsaved')}
        </Text>
      )}
      {!hasChanges && gradedBy && gradedAt !== null && (
        <Text variant="caption" tone="muted">
          {t('grade.savedBy', { name: gradedBy.name, time: formatDayAndTime(gradedAt) })}
        </Text>
      )}
      {hardwareKeyboard && onNext && !hasConflict && (
        <Text variant="small" tone="muted">
          {t('grading:shortcuts')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
