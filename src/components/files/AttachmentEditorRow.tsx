import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { UploadState } from '../../hooks/useUploadQueue';
import type { UploadError } from '../../store/api/attachmentRequests';
import type { DraftAttachment } from '../../utils/draftAttachments';
import { formatFileSize } from '../../utils/formatFileSize';
import { Button } from '../ui/Button';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { AttachmentPreview } from './AttachmentPreview';
import { getFileIcon } from './getFileIcon';

interface AttachmentEditorRowProps {
  attachment: DraftAttachment;
  /** Null for a file that the server has. */
  uploadState: UploadState | null;
  onRetry: () => void;
  onRemove?: () => void;
}

function canRetryUpload(error: UploadError): boolean {
  if (error.kind !== 'server') return error.kind !== 'unreadable';
  return error.code !== 'fileTooLarge' && error.code !== 'fileIsExecutable';
}

export function AttachmentEditorRow({
  attachment,
  uploadState: state,
  onRetry,
  onRemove,
}: AttachmentEditorRowProps): ReactElement {
  const { t } = useTranslation('files');
  const { t: translateCommon } = useTranslation();
  const { fileName, sizeBytes } = attachment.file;
  const hasFailed = state?.status === 'failed';

  function getStatusText(): string {
    const size = formatFileSize(sizeBytes, translateCommon);
    if (state === null) return size;
    if (state.status === 'waiting') return t('upload.waiting');
    if (state.status === 'uploading') {
      return t('upload.progress', { percent: Math.round(state.progress * 100), size });
    }
    if (state.error.kind === 'server') return state.error.message;
    return t(state.error.kind === 'unreadable' ? 'upload.unreadable' : 'upload.failed');
  }

  const statusText = getStatusText();
  useAnnouncement(hasFailed ? statusText : undefined);

  return (
    <EmbeddedStrip
      icon={getFileIcon(attachment.file)}
      leading={<AttachmentPreview attachment={attachment} />}
      title={fileName}
      subtitle={statusText}
      subtitleTone={hasFailed ? 'error' : 'muted'}
      actions={
        <>
          {hasFailed && canRetryUpload(state.error) && (
            <Button
              variant="text"
              label={translateCommon('actions.retry')}
              aria-label={t('upload.retry', { fileName })}
              onPress={onRetry}
            />
          )}
          {onRemove && (
            <IconButton
              icon="close"
              iconSize={20}
              tone="muted"
              label={t(state === null || hasFailed ? 'remove' : 'upload.cancel', { fileName })}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      {state?.status === 'uploading' && (
        <ProgressBar
          size="small"
          progress={state.progress}
          label={t('upload.progressLabel', { fileName })}
        />
      )}
    </EmbeddedStrip>
  );
}
