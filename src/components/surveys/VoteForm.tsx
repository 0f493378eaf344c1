import type { Survey } from '@quadside/rules/surveys/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useCastVoteMutation } from '../../store/api/surveysApi';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useSnackbar } from '../ui/Snackbar';
import { applyVote } from './applyVote';
import { OptionRow } from './OptionRow';
import { SurveyFooter } from './SurveyFooter';

interface VoteFormProps {
  forumId: string;
  postId: string;
  survey: Survey;
}

/** A single choice is sent at once. A multiple choice is collected, then sent with a button. */
export function VoteForm({ forumId, postId, survey: savedSurvey }: VoteFormProps): ReactElement {
  const { t } = useTranslation(['surveys', 'common', 'errors']);
  const showSnackbar = useSnackbar();
  const isArchived = useIsArchived(forumId);
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const [castVote] = useCastVoteMutation();
  const {
    value: survey,
    isPending,
    submitInput: submitVote,
  } = useOptimisticUpdate({
    savedValue: savedSurvey,
    applyInput: applyVote,
    sendInput: (optionIds) => castVote({ postId, optionIds }),
    onSaved: discardDraft,
  });
  const { options, multiple, closed } = survey;
  const hasVoted = savedSurvey.myOptionIds.length > 0;
  const acceptsDraft = multiple && !closed && !isArchived;
  const hasDraft = acceptsDraft && draftIds !== null;
  // An edit of the survey may have replaced the options that the draft refers to.
  const checkedIds = hasDraft
    ? options.map(({ id }) => id).filter((id) => draftIds.includes(id))
    : survey.myOptionIds;

  function discardDraft(): void {
    setDraftIds(null);
  }

  function toggleOption(optionId: string): void {
    if (isPending) return;
    const otherIds = checkedIds.filter((id) => id !== optionId);
    setDraftIds(checkedIds.includes(optionId) ? otherIds : [...otherIds, optionId]);
  }

  function chooseOption(optionId: string): void {
    if (closed) showSnackbar(t('errors:surveyClosed'));
    else if (isArchived) showSnackbar(t('errors:classArchived'));
    else if (multiple) toggleOption(optionId);
    else if (!checkedIds.includes(optionId)) void submitVote([optionId]);
  }

  return (
    <View style={styles.form}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={survey.question}>
        {options.map((option) => (
          <OptionRow
            key={option.id}
            option={option}
            role={multiple ? 'checkbox' : 'radio'}
            checked={checkedIds.includes(option.id)}
            onPress={() => chooseOption(option.id)}
          />
        ))}
      </View>
      {acceptsDraft && (hasDraft || !hasVoted) && (
        <ButtonRow>
          {hasVoted && (
            <Button
              size="small"
              variant="outline"
              label={t('common:actions.cancel')}
              disabled={isPending}
              onPress={discardDraft}
            />
          )}
          <Button
            size="small"
            label={t(hasVoted ? 'changeVote' : 'vote')}
            loading={isPending}
            disabled={checkedIds.length === 0}
            onPress={() => submitVote(checkedIds)}
          />
        </ButtonRow>
      )}
      <SurveyFooter postId={postId} survey={survey} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
});
