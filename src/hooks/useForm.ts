import { validateInput, type InputSchema } from '@quadside/rules/common/validation';
import type { FieldErrors } from '@quadside/rules/errors/types';
import { getIn, useFormik, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { useServices } from '../contexts/ServicesContext';
import { toApiError, type ApiError } from '../services/apiError';
import type { Draft } from '../store/draftsSlice';
import { useDraft } from './useDraft';
import { useErrorSnackbar } from './useErrorSnackbar';
import { useInvalidFieldFocus, type FieldStateProps } from './useInvalidFieldFocus';
import { useIsMounted } from './useIsMounted';

/** Pairs of a form field's name and its translated error message. */
type FieldMessages = [fieldName: string, message: string][];

export interface Submission<Values = unknown> {
  values: Values;
  /** An idempotency key that stays the same until a submission succeeds. */
  clientId: string;
  /** Replaces a `clientId` that the server holds for other content. A retry uses the new one. */
  renewClientId: () => string;
}

interface FormOptions<Values, Request> {
  /** No value may be undefined: use '' or null for an empty field. */
  initialValues: Values;
  /** The schema that the server validates the request with. */
  schema: InputSchema<Request>;
  /** Builds the request from the form's values. By default the values are the request. */
  toRequest?: (values: Values) => unknown;
  /** Form field names by request path, where they differ: `{ 'assignment.title': 'title' }`. */
  fieldNames?: Record<string, string>;
  /** Persists the values under this key as they change, until they are submitted or reset. */
  draftKey?: string;
  /** Returns a message to show instead of submitting. Unlike a disabled button, it stops a retry. */
  getBlockingMessage?: () => string | null;
  onSubmit: (request: Request, submission: Submission<Values>) => Promise<unknown>;
  /** Returns true if it handled the rejection of `onSubmit`, which is then not shown. */
  onError?: (error: ApiError) => boolean;
}

export interface Form<Values> {
  values: Values;
  /** True if the values differ from `initialValues`, as those of a restored draft do. */
  isDirty: boolean;
  isSubmitting: boolean;
  /** True during the request. Controls refuse edits, unless the form keeps them for its next send. */
  isReadOnly: boolean;
  /** `fieldName` may be a path, such as `options[2]`. */
  setValue: (fieldName: string, value: unknown) => void;
  /** Errors appear after the first submission, and then follow the edits. */
  getError: (fieldName: string) => string | undefined;
  /** Adds `readOnly` to the error, and a ref with which a failed submission focuses the field. */
  getFieldProps: (fieldName: string) => FieldStateProps;
  submit: () => void;
  /** Restores `initialValues` and deletes the draft. */
  reset: () => void;
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function useForm<Values extends FormikValues, Request>(
  options: FormOptions<Values, Request>,
): Form<Values> {
  const { initialValues, schema, toRequest = (values) => values, fieldNames = {} } = options;
  const { t } = useTranslation(['errors', 'common']);
  const { createUuid } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isMounted = useIsMounted();
  const { restoredDraft, readDraft, storeDraft } = useDraft<Values>(
    options.draftKey,
    showReloadedDraft,
  );
  // Storing another tab's values again would overwrite what has been typed there since.
  const [reloadedValues] = useState(() => new WeakSet<Values>());
  const [clientId, setClientId] = useState(() => restoredDraft?.clientId ?? createUuid());
  const [refusal, setRefusal] = useState<{ values: Values; messages: FieldMessages } | null>(null);
  // Formik's isSubmitting is state, so two presses before a render would both pass it.
  const isRequestPending = useRef(false);
  // True from a request until its success, or until a reset, which replaces `clientId`.
  const isRetryable = useRef(false);

  const formik = useFormik<Values>({
    initialValues: { ...initialValues, ...restoredDraft?.values },
    validateOnChange: false,
    onSubmit: submitValues,
  });
  const { values } = formik;
  const focusRef = useInvalidFieldFocus(formik.submitCount, formik.isSubmitting);
  const isDirty = !isSameJson(values, initialValues);

  const syncDraft = useEffectEvent(() => {
    if (!reloadedValues.has(values)) storeDraft(isDirty ? { values, clientId } : null);
  });
  useEffect(() => syncDraft(), [values]);

  function showReloadedDraft(draft: Draft<Values> | null): void {
    const nextValues = { ...initialValues, ...draft?.values };
    reloadedValues.add(nextValues);
    formik.resetForm({ values: nextValues });
    setClientId(draft?.clientId ?? createUuid());
    if (!draft) isRetryable.current = false;
  }

  function getFieldName(requestPath: string): string {
    return fieldNames[requestPath] ?? requestPath;
  }

  function translateFieldErrors(fieldErrors: FieldErrors): FieldMessages {
    return Object.entries(fieldErrors).map(([path, detail]) => [
      getFieldName(path),
      t(detail.code, { replace: detail.values }),
    ]);
  }

  /** Shows a message that has no field to appear under. */
  function reportUnmatchedMessage(messages: FieldMessages): void {
    const unmatched = messages.find(([fieldName]) => getIn(values, fieldName) === undefined);
    if (unmatched) showSnackbar(unmatched[1]);
  }

  function reportFailure(error: ApiError): void {
    if (options.onError?.(error)) return;
    if (error.kind !== 'server' || !error.fields) {
      return showError(error, isMounted() && isRetryable.current ? retrySubmission : undefined);
    }
    const messages: FieldMessages = Object.entries(error.fields).map(([path, message]) => [
      getFieldName(path),
      message,
    ]);
    setRefusal({ values, messages });
    reportUnmatchedMessage(messages);
  }

  function renewClientId(): string {
    const newClientId = createUuid();
    setClientId(newClientId);
    const draft = readDraft();
    if (draft?.clientId === clientId) storeDraft({ ...draft, clientId: newClientId });
    return newClientId;
  }

  async function submitValues(): Promise<void> {
    const blockingMessage = options.getBlockingMessage?.();
    if (blockingMessage) return showSnackbar(blockingMessage);
    setRefusal(null);
    const validation = validateInput(schema, toRequest(values));
    if (!validation.isValid) {
      return reportUnmatchedMessage(translateFieldErrors(validation.fieldErrors));
    }
    isRetryable.current = true;
    try {
      await options.onSubmit(validation.value, { values, clientId, renewClientId });
    } catch (error) {
      return reportFailure(toApiError(error));
    }
    isRetryable.current = false;
    // Edits made during the request were not sent, so their draft stays.
    if (isSameJson(readDraft()?.values, values)) storeDraft(null);
    setClientId(createUuid());
  }

  function submit(): void {
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    void formik.submitForm().finally(() => {
      isRequestPending.current = false;
    });
  }

  /** The snackbar can outlast a later success, or the form itself, whose values are then outdated. */
  function retrySubmission(): void {
    if (!isRetryable.current) return;
    if (isMounted()) submit();
    else showSnackbar(t('common:formClosed'));
  }

  function reset(): void {
    setRefusal(null);
    isRetryable.current = false;
    formik.resetForm({ values: initialValues });
    storeDraft(null);
    setClientId(createUuid());
  }

  function collectVisibleErrors(): Map<string, string> {
    if (formik.submitCount === 0) return new Map();
    const validation = validateInput(schema, toRequest(values));
    // The server's message about a field holds until that field is edited.
    const serverMessages = refusal?.messages.filter(
      ([fieldName]) => getIn(values, fieldName) === getIn(refusal.values, fieldName),
    );
    const schemaMessages = validation.isValid ? [] : translateFieldErrors(validation.fieldErrors);
    return new Map([...(serverMessages ?? []), ...schemaMessages]);
  }

  const visibleErrors = collectVisibleErrors();
  // An invalid form sends nothing.
  const isReadOnly = formik.isSubmitting && visibleErrors.size === 0;
  return {
    values,
    isDirty,
    isSubmitting: formik.isSubmitting,
    isReadOnly,
    setValue: (fieldName, value) => void formik.setFieldValue(fieldName, value),
    getError: (fieldName) => visibleErrors.get(fieldName),
    getFieldProps: (fieldName) => ({
      readOnly: isReadOnly,
      ...(visibleErrors.has(fieldName) && { error: visibleErrors.get(fieldName), focusRef }),
    }),
    submit,
    reset,
  };
}
