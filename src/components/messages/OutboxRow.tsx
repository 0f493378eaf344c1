import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { selectIsSocketConnected } from '../../store/connectionSlice';
import { discardOutboxEntry } from '../../store/messages/outboxEntries';
import type { OutboxEntry } from '../../store/messages/outboxSlice';
import { retryOutboxEntry } from '../../store/messages/outboxThunks';
import { radius, spacing } from '../../styles/scales';
import { formatFileSize } from '../../utils/formatFileSize';
import { AttachmentPreview } from '../files/AttachmentPreview';
import { getFileIcon } from '../files/getFileIcon';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MessageLayout } from './MessageLayout';

interface OutboxRowProps {
  entry: OutboxEntry;
}

function WaitingStatus(): ReactElement {
  const { t } = useTranslation('messages');
  const isOffline = useIsOffline();
  const isSending = useAppSelector(selectIsSocketConnected) && !isOffline;
  return (
    <Text variant="small" tone="muted">
      {t(isSending ? 'outbox.sending' : 'outbox.waiting')}
    </Text>
  );
}

function FailureStatus({ entry }: OutboxRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const dispatch = useAppDispatch();
  useAnnouncement(t('outbox.notSent'));
  return (
    <>
      <Touchable
        hitSlop={spacing.md}
        onPress={() => dispatch(retryOutboxEntry(entry))}
        style={styles.retry}
      >
        <Icon name="alert-circle-outline" size={16} tone="error" />
        <Text variant="caption" tone="error" style={styles.retryLabel}>
          {t('outbox.tapToRetry')}
        </Text>
      </Touchable>
      <Text role="alert" variant="small" tone="muted" align="right" style={styles.reason}>
        {entry.failureReason}
      </Text>
    </>
  );
}

export const OutboxRow = memo(function OutboxRow({ entry }: OutboxRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const { t: translateCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const files = entry.attachments.map((attachment) => (
    <EmbeddedStrip
      key={attachment.clientId}
      icon={getFileIcon(attachment.file)}
      leading={<AttachmentPreview attachment={attachment} />}
      title={attachment.file.fileName}
      subtitle={formatFileSize(attachment.file.sizeBytes, translateCommon)}
    />
  ));

  return (
    <MessageLayout
      isOwn
      text={entry.text}
      files={files.length > 0 ? files : null}
      deletionWarning={t('outbox.deleteMessage')}
      onDelete={() => dispatch(discardOutboxEntry(entry))}
    >
      {entry.failureReason === null ? <WaitingStatus /> : <FailureStatus entry={entry} />}
    </MessageLayout>
  );
});

const styles = StyleSheet.create({
  retry: {
    maxWidth: '100%',
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.sm,
  },
  retryLabel: { flexShrink: 1 },
  // The text overlaps the retry control's extra touch area.
  reason: { pointerEvents: 'none' },
});
