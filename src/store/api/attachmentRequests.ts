import { MINUTE_MS } from '@quadside/rules/common/durations';
import { TRANSFER_IDLE_TIMEOUT_MS } from '@quadside/rules/files/timeouts';
import type { Attachment, SignedLink } from '@quadside/rules/files/types';
import type { ApiError } from '../../services/apiError';
import type { LocalFile } from '../../services/localFiles';
import type { AppThunk } from '../appThunk';
import { sendRequest } from './sendRequest';

// Progress counts bytes handed to the operating system. Its buffers drain, and the server stores
// the file, with no further progress event.
const RESPONSE_TIMEOUT_MS = MINUTE_MS;

/** `unreadable` means that the app's copy of the file no longer exists. */
export type UploadError = ApiError | { kind: 'unreadable' };

type UploadResult = { data: Attachment; error?: undefined } | { error: UploadError };

interface UploadOptions {
  clientId: string;
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

function sendFormData(
  formData: FormData,
  { signal, onProgress }: UploadOptions,
): AppThunk<Promise<UploadResult>> {
  return async (dispatch) => {
    if (signal?.aborted) return { error: { kind: 'cancelled' } };
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    let idleTimer = setTimeout(abortRequest, TRANSFER_IDLE_TIMEOUT_MS);

    const result = await dispatch(
      sendRequest<Attachment>({
        url: '/attachments',
        method: 'POST',
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress({ progress = 0 }) {
          const timeoutMs = progress < 1 ? TRANSFER_IDLE_TIMEOUT_MS : RESPONSE_TIMEOUT_MS;
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, timeoutMs);
          onProgress?.(progress);
        },
      }),
    );
    clearTimeout(idleTimer);
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    return hasTimedOut ? { error: { kind: 'timeout' } } : result;
  };
}

/** Never rejects. The upload has no time limit for as long as it makes progress. */
export function uploadAttachment(
  file: LocalFile,
  options: UploadOptions,
): AppThunk<Promise<UploadResult>> {
  return async (dispatch, _getState, { services }) => {
    const formData = new FormData();
    formData.append('clientId', options.clientId);
    formData.append('fileName', file.fileName);
    formData.append('sizeBytes', String(file.sizeBytes));
    try {
      await services.localFiles.appendToFormData(formData, 'file', file);
    } catch {
      return { error: { kind: 'unreadable' } };
    }
    return dispatch(sendFormData(formData, options));
  };
}

/** Like uploadAttachment, but joins an upload with the same `clientId` that is under way. */
export function joinUpload(
  file: LocalFile,
  { clientId, ...subscriber }: Required<UploadOptions>,
): AppThunk<Promise<UploadResult>> {
  return (dispatch, _getState, { sharedTransfers }) =>
    sharedTransfers.joinTransfer(clientId, subscriber, (options) =>
      dispatch(uploadAttachment(file, { clientId, ...options })),
    );
}

/** Rejects with an ApiError. Bypasses the query cache, because a link expires. */
export function requestSignedLink(attachmentId: string): AppThunk<Promise<SignedLink>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      sendRequest<SignedLink>({ url: `/attachments/${attachmentId}/link`, method: 'POST' }),
    );
    if (error) throw error;
    return data;
  };
}
