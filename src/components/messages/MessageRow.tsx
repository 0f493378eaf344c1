import { canDeleteMessage } from '@quadside/rules/messages/permissions';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { deleteMessage } from '../../store/messages/messageThunks';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, spacing } from '../../styles/scales';
import { AttachmentList } from '../files/AttachmentList';
import { EndReportSelectionContext, ReportMessageButton } from '../safety/ReportMessageButton';
import { Text } from '../ui/Text';
import type { MessageCaption, StoredMessageItem } from './chatItems';
import { DayHeading } from './DayHeading';
import { MessageLayout } from './MessageLayout';

function Caption({ caption, date }: { caption: MessageCaption; date: string }): ReactElement {
  const { t } = useTranslation('messages');
  const time = useDateFormatters().formatTime(date);
  return (
    <Text variant="small" tone="muted">
      {caption === 'time' ? time : t(`chat.${caption}At`, { time })}
    </Text>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  startsDay,
  caption,
}: StoredMessageItem): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const viewer = useCurrentUser();
  const isSelectingReport = use(EndReportSelectionContext) !== null;
  const { attachments, createdAt } = message;

  const row = (
    <MessageLayout
      text={message.text}
      isOwn={canDeleteMessage(viewer.id, message)}
      files={attachments.length > 0 ? <AttachmentList attachments={attachments} /> : null}
      accessory={
        isSelectingReport && <ReportMessageButton message={message} viewerId={viewer.id} />
      }
      deletionWarning={t('chat.deleteMessage')}
      onDelete={() => dispatch(deleteMessage(message.id)).catch(showError)}
    >
      {message.deleted && (
        <View style={styles.deleted}>
          <Text variant="caption" tone="muted">
            {t('chat.deleted')}
          </Text>
        </View>
      )}
      {caption && <Caption caption={caption} date={createdAt} />}
    </MessageLayout>
  );
  if (!startsDay) return row;
  return (
    <View>
      <DayHeading date={createdAt} />
      {row}
    </View>
  );
});

const buildStyles = defineStyles((palette) => ({
  deleted: {
    ...buildRoundedBorder(palette, radius.lg),
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
