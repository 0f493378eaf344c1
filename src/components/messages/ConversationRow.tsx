import type { Conversation } from '@quadside/rules/messages/types';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useFontScale } from '../../hooks/useFontScale';
import { cacheConversation } from '../../store/api/conversationsApi';
import { selectHasDraft } from '../../store/draftsSlice';
import { spacing } from '../../styles/scales';
import { isTextLarge } from '../../styles/typography';
import { UserAvatar } from '../common/UserAvatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { summarizeMessage } from './summarizeMessage';
import { getMessageDraftKey } from './useMessageDraft';
import { useOutboxEntries } from './useOutboxEntries';

interface ConversationRowProps {
  conversation: Conversation;
  isSelected: boolean;
}

function getPreview({ lastMessage, otherMember }: Conversation, t: TFunction<'messages'>): string {
  if (lastMessage === null) return t('list.emptyTitle');
  const preview = summarizeMessage(lastMessage, t);
  return lastMessage.senderId === otherMember.id ? preview : t('list.ownPreview', { preview });
}

function UnsentPill({ conversation, isSelected }: ConversationRowProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const entries = useOutboxEntries(conversation.id);
  const draftKey = getMessageDraftKey(conversation.id);
  const hasDraft = useAppSelector((state) => selectHasDraft(state, draftKey));
  if (isSelected) return null;
  if (entries.some(({ failureReason }) => failureReason !== null)) {
    return <StatusPill tone="error" label={t('outbox.notSent')} />;
  }
  if (entries.length > 0) return <StatusPill tone="warning" label={t('outbox.waiting')} />;
  return hasDraft ? <StatusPill tone="muted" label={t('list.draft')} /> : null;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  isSelected,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const isStacked = isTextLarge(useFontScale());
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { formatAge } = useDateFormatters();
  const { otherMember, unreadCount } = conversation;

  function openChat(): void {
    dispatch(cacheConversation(conversation));
    navigation.navigate('Chat', { conversationId: conversation.id });
  }

  return (
    <ListRow
      leading={<UserAvatar user={otherMember} />}
      title={otherMember.name}
      titleAccessory={<UnsentPill conversation={conversation} isSelected={isSelected} />}
      subtitle={getPreview(conversation, t)}
      trailing={
        <View style={isStacked ? styles.trailingLine : styles.trailing}>
          <Text variant="small" tone={unreadCount > 0 ? 'accent' : 'muted'}>
            {formatAge(conversation.lastMessageAt)}
          </Text>
          <Badge count={unreadCount} label={t('list.unreadCount', { count: unreadCount })} />
        </View>
      }
      selected={isSelected}
      onPress={openChat}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  trailingLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
