import { SECOND_MS } from '@quadside/rules/common/durations';
import type { ApiError } from '../../services/apiError';
import {
  createLocalAttachment,
  getAttachmentIds,
  needsUpload,
  type LocalAttachment,
} from '../../utils/draftAttachments';
import { getErrorText } from '../../utils/getErrorText';
import { uploadAttachment, type UploadError } from '../api/attachmentRequests';
import { patchConversation } from '../api/conversationsApi';
import { selectIsSocketConnected } from '../connectionSlice';
import { selectToken } from '../sessionSlice';
import type { StoreThunk } from '../storeThunk';
import { receiveMessage } from './messageThunks';
import { discardOutboxEntry, saveOutboxEntry, updateOutboxEntry } from './outboxEntries';
import {
  flushEnded,
  flushStarted,
  selectConversationOutbox,
  selectIsFlushing,
  selectOutbox,
  selectOutboxEntry,
  type MessageContent,
  type OutboxEntry,
} from './outboxSlice';

const MAX_TIMEOUT_COUNT = 3;
const RETRY_DELAY_MS = 5_000;
const QUEUED_STATE = { timeoutCount: 0, hasRestartedUploads: false, failureReason: null };

/** Resolves to the error of the step, if it failed. */
type DeliveryStep = StoreThunk<Promise<UploadError | undefined>>;

function uploadFile(entry: OutboxEntry, attachment: LocalAttachment): DeliveryStep {
  return async (dispatch, getState) => {
    const startedAtMs = Date.now();
    const controller = new AbortController();
    const result = await dispatch(
      uploadAttachment(attachment.file, {
        clientId: attachment.clientId,
        signal: controller.signal,
        // The upload of a deleted entry would delay the messages after it.
        onProgress() {
          if (!selectOutboxEntry(getState(), entry.clientId)) controller.abort();
        },
      }),
    );
    if (result.error) return result.error;
    const uploaded = { ...attachment, upload: { attachmentId: result.data.id, startedAtMs } };
    const attachments = entry.attachments.map((item) => (item === attachment ? uploaded : item));
    dispatch(updateOutboxEntry(entry.clientId, { attachments }));
    return undefined;
  };
}

function sendEntry(entry: OutboxEntry): DeliveryStep {
  const { conversationId, clientId, text, attachments } = entry;
  return async (dispatch, getState, { services }): Promise<ApiError | undefined> => {
    const token = selectToken(getState());
    const input = { conversationId, clientId, text, attachmentIds: getAttachmentIds(attachments) };
    const { data, error } = await services.socketClient.send('message:send', input);
    if (selectToken(getState()) !== token) return { kind: 'cancelled' };
    if (error) return error;
    dispatch(receiveMessage(data.message));
    dispatch(discardOutboxEntry(entry));
    return undefined;
  };
}

/** True if the connection or session ended or the server is busy, which leaves the entry waiting. */
function isInterruption(error: UploadError): boolean {
  if (error.kind === 'server') return [401, 429, 503].includes(error.status);
  return error.kind === 'offline' || error.kind === 'cancelled';
}

function getRetryDelayMs(error: UploadError): number {
  const retryAfterSeconds = error.kind === 'server' ? error.retryAfterSeconds : undefined;
  return retryAfterSeconds === undefined ? RETRY_DELAY_MS : retryAfterSeconds * SECOND_MS;
}

/** The server deletes unclaimed uploads, so an entry that waited long uploads its files again. */
function restartUploads(entry: OutboxEntry): StoreThunk<void> {
  return (dispatch, _getState, { services }) => {
    const attachments = entry.attachments.map(({ file }) =>
      createLocalAttachment(file, services.createUuid()),
    );
    dispatch(updateOutboxEntry(entry.clientId, { attachments, hasRestartedUploads: true }));
  };
}

function recordFailure(entry: OutboxEntry, error: UploadError): StoreThunk<void> {
  return (dispatch, _getState, { i18n }) => {
    const errorCode = error.kind === 'server' ? error.code : undefined;
    const timeoutCount = entry.timeoutCount + 1;
    if (error.kind === 'timeout' && timeoutCount < MAX_TIMEOUT_COUNT) {
      return dispatch(updateOutboxEntry(entry.clientId, { timeoutCount }));
    }
    if (errorCode === 'attachmentUnavailable' && !entry.hasRestartedUploads) {
      return dispatch(restartUploads(entry));
    }
    if (errorCode === 'noLongerShareForum') {
      dispatch(
        patchConversation(entry.conversationId, (conversation) => {
          conversation.canSend = false;
          conversation.sharedForumNames = [];
        }),
      );
    }
    const failureReason =
      error.kind === 'unreadable'
        ? i18n.t('files:upload.unreadable')
        : getErrorText(error, i18n.getFixedT(null, 'common'));
    dispatch(updateOutboxEntry(entry.clientId, { failureReason }));
  };
}

function sendQueuedEntries(conversationId: string): StoreThunk {
  return async (dispatch, getState) => {
    while (selectIsSocketConnected(getState())) {
      const entries = selectConversationOutbox(getState(), conversationId);
      const entry = entries.find(({ failureReason }) => failureReason === null);
      if (entry === undefined) break;

      const attachment = entry.attachments.find(needsUpload);
      const error = await dispatch(attachment ? uploadFile(entry, attachment) : sendEntry(entry));
      if (!error || !selectOutboxEntry(getState(), entry.clientId)) continue;
      if (isInterruption(error)) {
        // A step can fail while the socket stays open, and then no reconnection follows.
        setTimeout(() => dispatch(flushConversation(conversationId)), getRetryDelayMs(error));
        break;
      }
      dispatch(recordFailure(entry, error));
    }
    dispatch(flushEnded(conversationId));
  };
}

function flushConversation(conversationId: string): StoreThunk<void> {
  return (dispatch, getState) => {
    if (selectIsFlushing(getState(), conversationId)) return;
    dispatch(flushStarted(conversationId));
    void dispatch(sendQueuedEntries(conversationId));
  };
}

/** Conversations are flushed in parallel, so that a slow upload delays only its own. */
export function flushOutbox(): StoreThunk<void> {
  return (dispatch, getState) => {
    for (const entry of selectOutbox(getState())) dispatch(flushConversation(entry.conversationId));
  };
}

/** Rejects if the message could not be stored. It is sent regardless while the app stays open. */
export function enqueueMessage(conversationId: string, content: MessageContent): StoreThunk {
  return async (dispatch, getState, { services }) => {
    const lastQueuedAtMs = selectOutbox(getState()).at(-1)?.queuedAtMs ?? 0;
    const pendingWrite = dispatch(
      saveOutboxEntry({
        ...QUEUED_STATE,
        clientId: services.createUuid(),
        conversationId,
        text: content.text.trim(),
        attachments: content.attachments,
        queuedAtMs: Math.max(Date.now(), lastQueuedAtMs + 1),
      }),
    );
    dispatch(flushConversation(conversationId));
    await pendingWrite;
  };
}

export function retryOutboxEntry({ clientId, conversationId }: OutboxEntry): StoreThunk<void> {
  return (dispatch) => {
    dispatch(updateOutboxEntry(clientId, QUEUED_STATE));
    dispatch(flushConversation(conversationId));
  };
}
