import type { ColumnPair, FillInPreview, FillInResult } from '@quadside/rules/sheets/fillIn';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSheetPicker } from '../../hooks/useSheetPicker';
import { toApiError } from '../../services/apiError';
import { fillInGradebook, previewFillIn, type FillInUpload } from '../../store/api/fillInRequests';

export interface FillInSource {
  upload: FillInUpload;
  preview: FillInPreview;
}

export interface FillInState {
  source: FillInSource | null;
  pairs: ColumnPair[];
  result: FillInResult | null;
  isLoading: boolean;
  fieldErrors: Partial<Record<'file' | 'domain' | 'pairs', string>>;
  pickFile: () => Promise<void>;
  reloadPreview: (upload: FillInUpload) => Promise<void>;
  setPairs: (pairs: ColumnPair[]) => void;
  submitPairs: (upload: FillInUpload) => Promise<void>;
  clearSource: () => void;
  clearResult: () => void;
}

/** The state of filling in one campus gradebook. None of its functions rejects. */
export function useFillIn(forumId: string): FillInState {
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const pickSheet = useSheetPicker();
  const [source, setSource] = useState<FillInSource | null>(null);
  const [pairs, setPairs] = useState<ColumnPair[]>([]);
  const [result, setResult] = useState<FillInResult | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [fieldErrors, setFieldErrors] = useState<FillInState['fieldErrors']>({});

  async function trackRequest<Data>(
    request: Promise<Data>,
    onSuccess: (data: Data) => void,
  ): Promise<void> {
    setIsLoading(true);
    setFieldErrors({});
    await request.then(onSuccess, (caughtError: unknown) => {
      const error = toApiError(caughtError);
      const { file, domain, pairs: pairsError } = (error.kind === 'server' && error.fields) || {};
      if (file ?? domain ?? pairsError) setFieldErrors({ file, domain, pairs: pairsError });
      else showError(error);
    });
    setIsLoading(false);
  }

  async function pickFile(): Promise<void> {
    const { file, errorMessage } = await pickSheet();
    setFieldErrors({ file: errorMessage });
    if (!file) return;
    await trackRequest(dispatch(previewFillIn(forumId, { file })), (preview) => {
      setSource({ upload: { file }, preview });
      setPairs(preview.suggestedPairs);
    });
  }

  return {
    source,
    pairs,
    result,
    isLoading,
    fieldErrors,
    pickFile,
    reloadPreview: (upload) =>
      trackRequest(dispatch(previewFillIn(forumId, upload)), (preview) =>
        setSource({ upload, preview }),
      ),
    setPairs,
    submitPairs: (upload) =>
      trackRequest(dispatch(fillInGradebook(forumId, upload, pairs)), setResult),
    clearSource() {
      setSource(null);
      setFieldErrors({});
    },
    clearResult: () => setResult(null),
  };
}
