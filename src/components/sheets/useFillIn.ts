import type { ColumnPair, FillInPreview, FillInResult } from '@quadside/rules/sheets/fillIn';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { fillInGradebook, previewFillIn, type FillInUpload } from '../../store/api/fillInRequests';
import { useSheetUpload } from './useSheetUpload';

const FIELD_NAMES = ['file', 'domain', 'pairs'] as const;

export interface FillInSource {
  upload: FillInUpload;
  preview: FillInPreview;
}

export interface FillInState {
  source: FillInSource | null;
  pairs: ColumnPair[];
  result: FillInResult | null;
  isLoading: boolean;
  fieldErrors: Partial<Record<(typeof FIELD_NAMES)[number], string>>;
  pickFile: () => Promise<void>;
  /** Keeps the chosen pairs. */
  loadPreview: (upload: FillInUpload) => Promise<unknown>;
  setPairs: (pairs: ColumnPair[]) => void;
  submitPairs: (upload: FillInUpload) => Promise<void>;
  clearSource: () => void;
  clearResult: () => void;
}

/** The state of filling in one campus gradebook. None of its functions rejects. */
export function useFillIn(forumId: string): FillInState {
  const dispatch = useAppDispatch();
  const { isLoading, fieldErrors, pickSheet, trackRequest, clearErrors } =
    useSheetUpload(FIELD_NAMES);
  const [source, setSource] = useState<FillInSource | null>(null);
  const [pairs, setPairs] = useState<ColumnPair[]>([]);
  const [result, setResult] = useState<FillInResult | null>(null);

  async function loadPreview(upload: FillInUpload): Promise<FillInPreview | undefined> {
    const preview = await trackRequest(dispatch(previewFillIn(forumId, upload)));
    if (preview) setSource({ upload, preview });
    return preview;
  }

  async function pickFile(): Promise<void> {
    const file = await pickSheet();
    const preview = file && (await loadPreview({ file }));
    if (preview) setPairs(preview.suggestedPairs);
  }

  async function submitPairs(upload: FillInUpload): Promise<void> {
    setResult((await trackRequest(dispatch(fillInGradebook(forumId, upload, pairs)))) ?? null);
  }

  function clearSource(): void {
    setSource(null);
    clearErrors();
  }

  return {
    source,
    pairs,
    result,
    isLoading,
    fieldErrors,
    pickFile,
    loadPreview,
    setPairs,
    submitPairs,
    clearSource,
    clearResult: () => setResult(null),
  };
}
