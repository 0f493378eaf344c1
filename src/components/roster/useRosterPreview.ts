import type { RosterPreview } from '@quadside/rules/sheets/types';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSheetPicker } from '../../hooks/useSheetPicker';
import { toApiError } from '../../services/apiError';
import { previewRoster, type RosterUpload } from '../../store/api/rosterApi';

/** A preview with the upload that produced it, so that an import sends exactly what was shown. */
export interface PreviewedUpload {
  upload: RosterUpload;
  preview: RosterPreview;
}

export interface RosterPreviewState {
  previewedUpload: PreviewedUpload | null;
  /** The upload whose preview is loading. */
  pendingUpload: RosterUpload | null;
  fieldErrors: Partial<Record<'file' | 'text' | 'domain' | 'columns', string>>;
  /** Never rejects. A failure keeps the previous preview. */
  loadPreview: (upload: RosterUpload) => Promise<void>;
  pickFile: () => Promise<void>;
  clearPreview: () => void;
}

export function useRosterPreview(forumId: string): RosterPreviewState {
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const pickSheet = useSheetPicker();
  const [previewedUpload, setPreviewedUpload] = useState<PreviewedUpload | null>(null);
  const [pendingUpload, setPendingUpload] = useState<RosterUpload | null>(null);
  const [fieldErrors, setFieldErrors] = useState<RosterPreviewState['fieldErrors']>({});

  async function loadPreview(upload: RosterUpload): Promise<void> {
    setPendingUpload(upload);
    setFieldErrors({});
    try {
      setPreviewedUpload({ upload, preview: await dispatch(previewRoster(forumId, upload)) });
    } catch (caughtError) {
      const error = toApiError(caughtError);
      if (error.kind === 'server' && error.fields) setFieldErrors(error.fields);
      else showError(error);
    } finally {
      setPendingUpload(null);
    }
  }

  async function pickFile(): Promise<void> {
    const { file, errorMessage } = await pickSheet();
    setFieldErrors({ file: errorMessage });
    if (file) await loadPreview({ source: { file } });
  }

  function clearPreview(): void {
    setPreviewedUpload(null);
    setFieldErrors({});
  }

  return { previewedUpload, pendingUpload, fieldErrors, loadPreview, pickFile, clearPreview };
}
