import type { RosterPreview } from '@quadside/rules/sheets/types';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { previewRoster, type RosterUpload } from '../../store/api/rosterApi';
import { useSheetUpload } from '../sheets/useSheetUpload';

const FIELD_NAMES = ['file', 'text', 'domain', 'columns'] as const;

/** A preview with the upload that produced it, so that an import sends exactly what was shown. */
export interface PreviewedUpload {
  upload: RosterUpload;
  preview: RosterPreview;
}

export interface RosterPreviewState {
  previewedUpload: PreviewedUpload | null;
  /** The upload whose preview is loading. */
  pendingUpload: RosterUpload | null;
  fieldErrors: Partial<Record<(typeof FIELD_NAMES)[number], string>>;
  /** Never rejects. A failure keeps the previous preview. */
  loadPreview: (upload: RosterUpload) => Promise<void>;
  pickFile: () => Promise<void>;
  clearPreview: () => void;
}

export function useRosterPreview(forumId: string): RosterPreviewState {
  const dispatch = useAppDispatch();
  const { fieldErrors, pickSheet, trackRequest, clearErrors } = useSheetUpload(FIELD_NAMES);
  const [previewedUpload, setPreviewedUpload] = useState<PreviewedUpload | null>(null);
  const [pendingUpload, setPendingUpload] = useState<RosterUpload | null>(null);

  async function loadPreview(upload: RosterUpload): Promise<void> {
    setPendingUpload(upload);
    const preview = await trackRequest(dispatch(previewRoster(forumId, upload)));
    if (preview) setPreviewedUpload({ upload, preview });
    setPendingUpload(null);
  }

  async function pickFile(): Promise<void> {
    const file = await pickSheet();
    if (file) await loadPreview({ source: { file } });
  }

  function clearPreview(): void {
    setPreviewedUpload(null);
    clearErrors();
  }

  return { previewedUpload, pendingUpload, fieldErrors, loadPreview, pickFile, clearPreview };
}
