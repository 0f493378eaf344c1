import type { Invitation } from '@quadside/rules/roster/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '../../store/api/invitationsApi';
import { formatFacts } from '../../utils/formatFacts';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useConfirmation } from '../ui/Confirmation';
import { ListRow } from '../ui/ListRow';

interface InvitationRowProps {
  invitation: Invitation;
}

export function InvitationRow({ invitation }: InvitationRowProps): ReactElement {
  const { t } = useTranslation('roster');
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const [acceptInvitation, { isLoading: isAccepting }] = useAcceptInvitationMutation();
  const [declineInvitation, { isLoading: isDeclining }] = useDeclineInvitationMutation();
  const { forumId, forumName, courseCode, teacherName } = invitation;

  async function joinClass(): Promise<void> {
    const { error } = await acceptInvitation(forumId);
    if (error) showError(error);
    else if (navigation.isFocused()) navigation.navigate('Forum', { forumId });
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.declineTitle'),
      message: t('invitations.declineMessage', { forumName }),
      confirmLabel: t('invitations.decline'),
      destructive: true,
    });
    if (isConfirmed) await declineInvitation(forumId).unwrap().catch(showError);
  }

  return (
    <ListRow
      leading={<Avatar shape="square" icon="email-outline" />}
      title={forumName}
      subtitle={formatFacts(courseCode, teacherName)}
    >
      <ButtonRow>
        <Button
          size="small"
          label={t('invitations.accept')}
          aria-label={t('invitations.acceptLabel', { forumName })}
          loading={isAccepting}
          disabled={isDeclining}
          onPress={joinClass}
        />
        <Button
          size="small"
          variant="outline"
          label={t('invitations.decline')}
          aria-label={t('invitations.declineLabel', { forumName })}
          loading={isDeclining}
          disabled={isAccepting}
          onPress={confirmDecline}
        />
      </ButtonRow>
    </ListRow>
  );
}
