import type { Message } from '@quadside/rules/messages/types';
import { canReport } from '@quadside/rules/safety/permissions';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/scales';
import { IconButton } from '../ui/IconButton';
import { useReportSheet } from './ReportSheetProvider';

/** Null unless the viewer is selecting a message to report. */
export const EndReportSelectionContext = createContext<(() => void) | null>(null);

interface ReportMessageButtonProps {
  message: Message;
  viewerId: string;
}

export function ReportMessageButton({
  message,
  viewerId,
}: ReportMessageButtonProps): ReactElement | null {
  const { t } = useTranslation('safety');
  const openReportSheet = useReportSheet();
  const endSelection = use(EndReportSelectionContext);
  if (!endSelection || message.deleted || !canReport(viewerId, message.senderId)) return null;

  return (
    <IconButton
      icon="flag-outline"
      iconSize={20}
      tone="error"
      label={t('chat.reportMessage', { text: message.text || message.attachments[0]?.fileName })}
      style={styles.button}
      onPress={() => {
        endSelection();
        openReportSheet({ type: 'message', id: message.id });
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the row taller, which would scroll the list.
  button: { marginVertical: -spacing.xs },
});
