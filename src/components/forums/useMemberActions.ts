import type { UpdateMemberInput } from '@quadside/rules/forums/schemas';
import type { ForumType, Member } from '@quadside/rules/forums/types';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/api/membershipsApi';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';

interface MemberActions {
  isSaving: boolean;
  approveRequest: () => Promise<void>;
  rejectRequest: () => Promise<void>;
  /** Also approves a pending request. */
  appointTeacher: () => Promise<void>;
  keepAsMember: () => Promise<void>;
  revokeTeaching: () => Promise<void>;
  removeFromForum: (forumType: ForumType) => Promise<void>;
}

/** What a moderator can do to `member`. Each action reports its own result. */
export function useMemberActions(member: Member): MemberActions {
  const { t } = useTranslation('forums');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [updateMember, update] = useUpdateMemberMutation();
  const [removeMember, removal] = useRemoveMemberMutation();
  const { forumId, userId, email } = member;
  const { name } = member.user;

  function reportResult(result: Promise<unknown>, successMessage: string): Promise<void> {
    return result.then(() => showSnackbar(successMessage), showError);
  }

  function saveChanges(changes: UpdateMemberInput, successMessage: string): Promise<void> {
    return reportResult(updateMember({ forumId, userId, ...changes }).unwrap(), successMessage);
  }

  async function rejectRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('requests.rejectTitle', { name }),
      message: t('requests.rejectMessage'),
      confirmLabel: t('requests.reject'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = removeMember({ forumId, userId, status: 'pending' }).unwrap();
    await reportResult(result, t('requests.rejected'));
  }

  async function appointTeacher(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.appointTitle', { name }),
      message: t('members.appointMessage', { email }),
      confirmLabel: t('members.appoint'),
    });
    if (!isConfirmed) return;
    await saveChanges({ status: 'active', teaches: true }, t('members.appointed', { name }));
  }

  async function revokeTeaching(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.revokeTitle', { name }),
      message: t('members.revokeMessage'),
      confirmLabel: t('members.removeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges({ teaches: false }, t('members.revoked', { name }));
  }

  async function removeFromForum(forumType: ForumType): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.removeTitle', { name }),
      message: t(`members.removeMessage.${forumType}`),
      confirmLabel: t('members.removeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await reportResult(removeMember({ forumId, userId }).unwrap(), t('members.removed', { name }));
  }

  return {
    isSaving: update.isLoading || removal.isLoading,
    approveRequest: () => saveChanges({ status: 'active' }, t('requests.approved', { name })),
    keepAsMember: () => saveChanges({ teaches: false }, t('newLecturers.kept', { name })),
    rejectRequest,
    appointTeacher,
    revokeTeaching,
    removeFromForum,
  };
}
