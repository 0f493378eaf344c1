import type { Conversation } from '@quadside/rules/messages/types';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Text } from '../ui/Text';
import { summarizeMessage } from './summarizeMessage';

interface MessageAnnouncerProps {
  conversation: Conversation;
}

/** Has a screen reader read each message that the other member sends while the chat is open. */
export function MessageAnnouncer({
  conversation: { lastMessage, otherMember },
}: MessageAnnouncerProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  const sequence = lastMessage?.sequence ?? 0;
  const [initialSequence] = useState(sequence);
  const isIncoming = lastMessage?.senderId === otherMember.id && !lastMessage.deleted;
  const announcement =
    isIncoming && sequence > initialSequence
      ? t('chat.incomingMessage', {
          name: otherMember.name,
          text: summarizeMessage(lastMessage, t),
        })
      : null;

  // `sequence` is a dependency and the key, so that a repeated text is announced again.
  useEffect(() => {
    if (announcement !== null && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, navigation, sequence]);

  if (Platform.OS !== 'web') return null;
  return (
    <View aria-live="polite" style={styles.visuallyHidden}>
      {announcement !== null && <Text key={sequence}>{announcement}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
