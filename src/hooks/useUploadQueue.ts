import { useEffect, useEffectEvent, useState } from 'react';
import { isResumable } from '../services/apiError';
import { joinUpload, type UploadError } from '../store/api/attachmentRequests';
import type { LocalAttachment } from '../utils/draftAttachments';
import { useAppDispatch } from './useAppStore';
import { useCatchUp } from './useCatchUp';
import { useIsOffline } from './useIsOffline';

// Platforms queue requests beyond a few per host, and a queued upload would time out as idle.
const MAX_CONCURRENT_UPLOADS = 2;

// A proxy that cuts off a large file looks like a lost connection, and would do so forever.
const MAX_AUTOMATIC_RETRIES = 5;

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: UploadError };

export interface UploadQueue {
  getUploadState: (clientId: string) => UploadState;
  retryUpload: (clientId: string) => void;
}

export function isInterrupted(state: UploadState): boolean {
  return state.status === 'failed' && state.error.kind !== 'unreadable' && isResumable(state.error);
}

export function isRefused(state: UploadState | null): boolean {
  return state?.status === 'failed' && !isInterrupted(state);
}

/**
 * Uploads `pendingAttachments` in order. Removing one from the list cancels its upload. An
 * interrupted upload starts again when the server is reachable.
 */
export function useUploadQueue(
  pendingAttachments: LocalAttachment[],
  onUploaded: (attachment: LocalAttachment) => void,
): UploadQueue {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [states, setStates] = useState<Record<string, UploadState>>({});
  const [controllers] = useState(() => new Map<string, AbortController>());
  const [automaticRetryCounts] = useState(() => new Map<string, number>());

  function getUploadState(clientId: string): UploadState {
    return states[clientId] ?? { status: 'waiting' };
  }

  function setUploadState(clientId: string, state: UploadState): void {
    setStates((current) => ({ ...current, [clientId]: state }));
  }

  function retryUpload(clientId: string): void {
    setUploadState(clientId, { status: 'waiting' });
  }

  useCatchUp(() => {
    for (const { clientId } of pendingAttachments) {
      const retryCount = automaticRetryCounts.get(clientId) ?? 0;
      if (!isInterrupted(getUploadState(clientId)) || retryCount >= MAX_AUTOMATIC_RETRIES) continue;
      automaticRetryCounts.set(clientId, retryCount + 1);
      retryUpload(clientId);
    }
  });

  const reportUploaded = useEffectEvent(onUploaded);

  const startUpload = useEffectEvent(async (attachment: LocalAttachment) => {
    const { clientId, file } = attachment;
    const startedAtMs = Date.now();
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => {
      if (!signal.aborted) setUploadState(clientId, { status: 'uploading', progress });
    };
    controllers.set(clientId, controller);
    onProgress(0);

    const result = await dispatch(joinUpload(file, { clientId, signal, onProgress }));
    if (signal.aborted) return;
    // axios throttles progress events, so one can still arrive after the result.
    controller.abort();
    if (result.error) setUploadState(clientId, { status: 'failed', error: result.error });
    else reportUploaded({ ...attachment, upload: { attachmentId: result.data.id, startedAtMs } });
  });

  useEffect(() => {
    const activeAttachments = pendingAttachments
      .filter(({ clientId }) => getUploadState(clientId).status !== 'failed')
      // A file that is attached while offline waits for the connection. A retry starts at once.
      .filter(({ clientId }) => !isOffline || clientId in states)
      // A retried upload must not displace one that is under way.
      .sort((a, b) => Number(controllers.has(b.clientId)) - Number(controllers.has(a.clientId)))
      .slice(0, MAX_CONCURRENT_UPLOADS);
    for (const [clientId, controller] of controllers) {
      if (activeAttachments.some((attachment) => attachment.clientId === clientId)) continue;
      controller.abort();
      controllers.delete(clientId);
    }
    for (const attachment of activeAttachments) {
      if (!controllers.has(attachment.clientId)) void startUpload(attachment);
    }
  });

  useEffect(() => {
    return () => {
      controllers.forEach((controller) => controller.abort());
      controllers.clear();
    };
  }, [controllers]);

  return { getUploadState, retryUpload };
}
