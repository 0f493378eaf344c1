import type { UserSummary } from '@quadside/rules/accounts/types';
import type { Forum, LeavePreview } from '@quadside/rules/forums/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useEndOwnMembershipMutation } from '../../store/api/membershipsApi';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { LeaveConsequences } from './LeaveConsequences';
import { SuccessorField } from './SuccessorField';

interface LeaveForumFormProps {
  forum: Forum;
  preview: LeavePreview;
  /** The preview may be out of date when leaving fails. */
  onFailure: () => unknown;
}

export function LeaveForumForm({ forum, preview, onFailure }: LeaveForumFormProps): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [endOwnMembership, { isLoading }] = useEndOwnMembershipMutation();
  const [chosenSuccessor, setChosenSuccessor] = useState<UserSummary | null>(null);
  const successor = preview.successor && (chosenSuccessor ?? preview.successor);
  const { id: forumId, name: forumName } = forum;
  const { isLastMember } = preview;

  async function leaveForum(): Promise<void> {
    try {
      await endOwnMembership({
        forumId,
        userId: user.id,
        successorId: successor?.id,
        keepForum: isLastMember ? undefined : 'true',
      }).unwrap();
      showSnackbar(t(isLastMember ? 'leave.deleted' : 'leave.left', { forumName }));
      // After a deep link the forum is the stack's root, so popping would leave it behind Home.
      if (navigation.isFocused()) navigation.reset({ routes: [{ name: 'Tabs' }] });
    } catch (error) {
      showError(error);
      onFailure();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('leave.deleteTitle', { forumName }),
      message: t('leave.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await leaveForum();
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t('leave.heading', { forumName })}
      </Text>
      <LeaveConsequences forum={forum} preview={preview} />
      {successor && (
        <SuccessorField
          forum={forum}
          value={successor}
          disabled={isLoading}
          onChange={setChosenSuccessor}
        />
      )}
      <Button
        size="large"
        variant="danger"
        label={t(isLastMember ? 'leave.leaveAndDelete' : `leave.title.${forum.type}`)}
        loading={isLoading}
        disabled={isOffline}
        onPress={isLastMember ? confirmDeletion : leaveForum}
      />
    </>
  );
}
