import type { Survey } from '@quadside/rules/surveys/types';
import { useRef, useState } from 'react';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useCastVoteMutation } from '../../store/api/surveysApi';
import { applyVote } from './applyVote';

interface VoteState {
  /** Includes the pending vote, if there is one. */
  survey: Survey;
  isPending: boolean;
  /** A failure is reported and rolled back. */
  submitVote: (optionIds: string[]) => Promise<void>;
}

export function useVote(postId: string, savedSurvey: Survey, onSaved: () => void): VoteState {
  const [castVote] = useCastVoteMutation();
  const showError = useErrorSnackbar();
  // Kept out of the cache, so that neither storage nor a live tally mixes with an unsaved vote.
  const [optimisticSurvey, setOptimisticSurvey] = useState<Survey | null>(null);
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());
  const survey = optimisticSurvey ?? savedSurvey;

  async function submitVote(optionIds: string[]): Promise<void> {
    setOptimisticSurvey(applyVote(survey, optionIds));
    // Requests run in sequence, so that the server ends with the last choice.
    const request = lastRequest.current.then(() => castVote({ postId, optionIds }));
    lastRequest.current = request;
    const { error } = await request;
    if (lastRequest.current !== request) return;

    setOptimisticSurvey(null);
    if (error) showError(error, () => retryVote(request, optionIds));
    else onSaved();
  }

  /** The snackbar can outlast a later vote, which its retry must not replace. */
  function retryVote(failedRequest: Promise<unknown>, optionIds: string[]): void {
    if (lastRequest.current === failedRequest) void submitVote(optionIds);
  }

  return { survey, isPending: optimisticSurvey !== null, submitVote };
}
