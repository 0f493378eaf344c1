import { useState } from 'react';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { toApiError } from '../../services/apiError';
import type { LocalFile } from '../../services/localFiles';
import { useSheetPicker } from './useSheetPicker';

interface SheetUpload<FieldName extends string> {
  isLoading: boolean;
  fieldErrors: Partial<Record<FieldName | 'file', string>>;
  /** Resolves to undefined if the user cancelled, or if `fieldErrors.file` explains a failure. */
  pickSheet: () => Promise<LocalFile | undefined>;
  /** Resolves to undefined after it has shown the failure of `request`. */
  trackRequest: <Data>(request: Promise<Data>) => Promise<Data | undefined>;
  clearErrors: () => void;
}

/**
 * The loading and error state of a form that uploads a spreadsheet. `fieldNames` lists the fields
 * whose errors the form displays; any other failure goes to the snackbar.
 */
export function useSheetUpload<FieldName extends string>(
  fieldNames: readonly FieldName[],
): SheetUpload<FieldName> {
  const showError = useErrorSnackbar();
  const openPicker = useSheetPicker();
  const [isLoading, setIsLoading] = useState(false);
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<string, string>>>({});

  async function pickSheet(): Promise<LocalFile | undefined> {
    const { file, errorMessage } = await openPicker();
    setFieldErrors({ file: errorMessage });
    return file;
  }

  async function trackRequest<Data>(request: Promise<Data>): Promise<Data | undefined> {
    setIsLoading(true);
    setFieldErrors({});
    try {
      return await request;
    } catch (caughtError) {
      const error = toApiError(caughtError);
      const fields = (error.kind === 'server' && error.fields) || {};
      if (fieldNames.some((name) => name in fields)) setFieldErrors(fields);
      else showError(error);
      return undefined;
    } finally {
      setIsLoading(false);
    }
  }

  return { isLoading, fieldErrors, pickSheet, trackRequest, clearErrors: () => setFieldErrors({}) };
}
