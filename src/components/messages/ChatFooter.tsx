import type { Conversation } from '@quadside/rules/messages/types';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { ChatNotice } from '../safety/ChatNotice';
import { EndReportSelectionContext } from '../safety/ReportMessageButton';
import { UnblockButton } from '../safety/UnblockButton';
import { Button } from '../ui/Button';
import { MessageComposer } from './MessageComposer';

interface ChatFooterProps {
  conversation: Conversation;
}

export function ChatFooter({ conversation }: ChatFooterProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const endReportSelection = use(EndReportSelectionContext);
  const { id, otherMember, isBlocked, canSend } = conversation;
  useHardwareBack(() => endReportSelection?.(), endReportSelection !== null);

  return (
    <>
      {endReportSelection && (
        <ChatNotice message={t('chat.chooseMessage')}>
          <Button
            variant="outline"
            size="small"
            label={t('common:actions.cancel')}
            onPress={endReportSelection}
          />
        </ChatNotice>
      )}
      {isBlocked ? (
        <ChatNotice message={t('blocks.notice', { name: otherMember.name })}>
          <UnblockButton user={otherMember} />
        </ChatNotice>
      ) : (
        <MessageComposer conversationId={id} canSend={canSend} />
      )}
    </>
  );
}
