import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/scales';
import { PageFooter } from '../ui/PageFooter';
import { Text } from '../ui/Text';

interface ChatNoticeProps {
  message: string;
  /** A button that ends the state which `message` describes. */
  children: ReactNode;
}

export function ChatNotice({ message, children }: ChatNoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <PageFooter style={styles.notice}>
      <Text role="status" tone="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  // A button that is too wide to leave this much wraps under the message.
  message: { flex: 1, minWidth: '65%' },
});
