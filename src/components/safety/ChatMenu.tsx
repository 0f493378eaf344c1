import type { Conversation } from '@quadside/rules/messages/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../ui/ActionMenu';
import { Menu } from '../ui/Menu';
import { useBlockActions } from './useBlockActions';

interface ChatMenuProps {
  conversation: Conversation;
  onReport: () => void;
}

export function ChatMenu({ conversation, onReport }: ChatMenuProps): ReactElement | null {
  const { t } = useTranslation('safety');
  const { otherMember, isOtherMemberDeleted, isBlocked, lastMessage } = conversation;
  const { isSaving, confirmBlock, unblockUser } = useBlockActions(otherMember);
  if (isOtherMemberDeleted) return null;

  const items: MenuItem[] = [];
  if (lastMessage) items.push({ icon: 'flag-outline', label: t('chat.report'), onPress: onReport });
  items.push({
    icon: 'cancel',
    label: t(isBlocked ? 'blocks.unblock' : 'blocks.blockMessages'),
    destructive: !isBlocked,
    onPress: isBlocked ? unblockUser : confirmBlock,
  });

  return (
    <Menu title={otherMember.name} label={t('chat.options')} loading={isSaving} items={items} />
  );
}
