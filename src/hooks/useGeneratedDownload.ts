import type { DownloadLink } from '@quadside/rules/files/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { useServices } from '../contexts/ServicesContext';
import { sendRequest } from '../store/api/sendRequest';
import { useAppDispatch } from './useAppStore';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useServerUrl } from './useServerUrl';

interface GeneratedDownload {
  /** Saves the download route `path` through `POST {path}/link`. Reports its outcome and never rejects. */
  saveFile: (path: string, body?: object) => Promise<void>;
  isSaving: boolean;
}

export function useGeneratedDownload(): GeneratedDownload {
  const { t } = useTranslation('files');
  const { downloads } = useServices();
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [isSaving, setIsSaving] = useState(false);

  async function saveLink({ url, fileName, mimeType }: DownloadLink): Promise<void> {
    try {
      const result = await downloads.saveDownload({
        url: `${serverUrl}${url}`,
        fileName,
        mimeType,
      });
      if (result === 'saved') showSnackbar(t('saved', { fileName }));
    } catch {
      showSnackbar(t('saveFailed', { fileName }));
    }
  }

  async function saveFile(path: string, body?: object): Promise<void> {
    setIsSaving(true);
    const { data: link, error } = await dispatch(
      sendRequest<DownloadLink>({ url: `${path}/link`, method: 'POST', data: body }),
    );
    if (error) showError(error);
    else await saveLink(link);
    setIsSaving(false);
  }

  return { saveFile, isSaving };
}
