import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { UploadState } from '../../hooks/useUploadQueue';
import type { UploadError } from '../../store/api/attachmentRequests';
import { spacing } from '../../styles/scales';
import type { DraftAttachment } from '../../utils/draftAttachments';
import { formatFileSize } from '../../utils/formatFileSize';
import { Button } from '../ui/Button';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { AttachmentPreview } from './AttachmentPreview';
import { getFileIcon } from './getFileIcon';

interface AttachmentEditorRowProps {
  attachment: DraftAttachment;
  /** Null for a file that the server has. */
  uploadState: UploadState | null;
  onRetry?: () => void;
  onOpen?: () => void;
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
  onOpen,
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
      subtitle={hasFailed ? undefined : statusText}
      aria-label={t('open', { fileName })}
      onPress={onOpen}
      actions={
        onRemove && (
          <IconButton
            icon="close"
            iconSize={20}
            tone="muted"
            label={t(state === null || hasFailed ? 'remove' : 'upload.cancel', { fileName })}
            onPress={onRemove}
          />
        )
      }
    >
      {hasFailed && (
        <View style={styles.failure}>
          <Text variant="caption" tone="error" style={styles.failureText}>
            {statusText}
          </Text>
          {canRetryUpload(state.error) && (
            <Button
              variant="outline"
              size="small"
              label={translateCommon('actions.retry')}
              aria-label={t('upload.retry', { fileName })}
              onPress={onRetry}
            />
          )}
        </View>
      )}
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

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  failureText: { flexGrow: 1, flexBasis: '50%' },
});
