import type { Attachment } from '@quadside/rules/files/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { toApiError } from '../services/apiError';
import { requestSignedLink } from '../store/api/attachmentRequests';
import { getErrorText } from '../utils/getErrorText';
import { useAppDispatch } from './useAppStore';
import { useServerUrl } from './useServerUrl';

export interface ActionOutcome {
  message: string;
  tone: 'success' | 'error';
}

interface AttachmentActions {
  openAttachment: () => Promise<void>;
  saveAttachment: () => Promise<void>;
  isSaving: boolean;
}

/** Opens or saves a file through a signed link. Neither action rejects. */
export function useAttachmentActions(
  { id, fileName, mimeType }: Attachment,
  onOutcome: (outcome: ActionOutcome) => void,
): AttachmentActions {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();
  const [isSaving, setIsSaving] = useState(false);
  const textOptions = { ns: 'files', fileName } as const;

  async function loadUrl(variant: 'url' | 'downloadUrl'): Promise<string> {
    const link = await dispatch(requestSignedLink(id));
    return `${serverUrl}${link[variant]}`;
  }

  function reportError(error: unknown, fallbackMessage: string): void {
    const isRequestError = toApiError(error).kind !== 'unexpected';
    onOutcome({
      tone: 'error',
      message: isRequestError ? getErrorText(error, t) : fallbackMessage,
    });
  }

  async function openAttachment(): Promise<void> {
    try {
      await downloads.openUrl(() => loadUrl('url'));
    } catch (error) {
      reportError(error, t('openFailed', textOptions));
    }
  }

  async function saveAttachment(): Promise<void> {
    setIsSaving(true);
    try {
      const url = await loadUrl('downloadUrl');
      const result = await downloads.saveDownload({ url, fileName, mimeType });
      if (result === 'saved') onOutcome({ tone: 'success', message: t('saved', textOptions) });
    } catch (error) {
      reportError(error, t('saveFailed', textOptions));
    } finally {
      setIsSaving(false);
    }
  }

  return { openAttachment, saveAttachment, isSaving };
}
