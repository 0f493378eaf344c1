import { SECOND_MS } from '@quadside/rules/common/durations';
import { isSealActive } from '@quadside/rules/seals/permissions';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useServerNow } from '../../hooks/useServerNow';
import { isInterrupted, isRefused, type UploadQueue } from '../../hooks/useUploadQueue';
import { isResumable, toApiError } from '../../services/apiError';
import {
  completeHandIn,
  restoreAnswerDraft,
  sealHandIn,
  UnreadableFileError,
} from '../../store/handIns/handInThunks';
import type { PendingHandIn } from '../../store/handIns/pendingHandIns';
import { needsUpload } from '../../utils/draftAttachments';
import { getErrorText } from '../../utils/getErrorText';
import { useSnackbar } from '../ui/Snackbar';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

type HandInStep = 'seal' | 'upload' | 'complete';

interface HandInSenderProps {
  handIn: PendingHandIn;
  uploadQueue: UploadQueue;
}

function getNextStep({ seal, attachments }: PendingHandIn): HandInStep {
  if (seal === null) return 'seal';
  return attachments.some(needsUpload) ? 'upload' : 'complete';
}

/** Sends the requests of one pending hand-in, and repeats each until the server responds. */
export function HandInSender({ handIn, uploadQueue }: HandInSenderProps): null {
  const { t } = useTranslation(['handIns', 'assignments']);
  const { t: translateCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const now = useServerNow();
  const [runningSteps] = useState(() => new Set<HandInStep>());
  const step = getNextStep(handIn);

  /** Returns null if a retry can succeed. */
  function getRefusalText(error: unknown): string | null {
    if (error instanceof UnreadableFileError) return t('unreadable', { fileName: error.fileName });
    const apiError = toApiError(error);
    return isResumable(apiError) ? null : getErrorText(apiError, translateCommon);
  }

  async function runStep(): Promise<void> {
    if (step === 'upload' || runningSteps.has(step)) return;
    runningSteps.add(step);
    try {
      await dispatch(step === 'seal' ? sealHandIn(handIn) : completeHandIn(handIn));
      if (step === 'complete') showSnackbar(t('assignments:editor.submitted'));
    } catch (error) {
      const reason = getRefusalText(error);
      if (reason !== null) {
        showSnackbar(t('refused', { reason }));
        dispatch(restoreAnswerDraft(handIn)).catch(showError);
      }
    }
    runningSteps.delete(step);
  }

  function retryInterruptedUploads(): void {
    for (const { clientId } of handIn.attachments) {
      if (isInterrupted(uploadQueue.getUploadState(clientId))) uploadQueue.retryUpload(clientId);
    }
  }

  const resumeHandIn = useEffectEvent(() => {
    void runStep();
    // Once the seal has expired, only the queue's own limited retries remain.
    if (handIn.seal && isSealActive(handIn.seal.expiresAt, now)) retryInterruptedUploads();
  });
  useEffect(() => {
    resumeHandIn();
    const timer = setInterval(() => resumeHandIn(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [step]);
  useCatchUp(runStep);

  const refusedFileName = handIn.attachments
    .filter(needsUpload)
    .find(({ clientId }) => isRefused(uploadQueue.getUploadState(clientId)))?.file.fileName;
  useEffect(() => {
    if (refusedFileName) showSnackbar(t('fileRefused', { fileName: refusedFileName }));
  }, [refusedFileName, showSnackbar, t]);

  return null;
}
