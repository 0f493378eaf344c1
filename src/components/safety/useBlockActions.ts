import type { UserSummary } from '@quadside/rules/accounts/types';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSetBlockedMutation } from '../../store/api/safetyApi';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';

interface BlockActions {
  isSaving: boolean;
  confirmBlock: () => Promise<void>;
  unblockUser: () => void;
}

export function useBlockActions({ id: userId, name }: UserSummary): BlockActions {
  const { t } = useTranslation('safety');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [setBlocked, { isLoading }] = useSetBlockedMutation();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      destructive: true,
    });
    if (isConfirmed) await setBlocked({ userId, isBlocked: true }).unwrap().catch(showError);
  }

  function unblockUser(): void {
    setBlocked({ userId, isBlocked: false })
      .unwrap()
      .then(() => showSnackbar(t('blocks.unblocked', { name })), showError);
  }

  return { isSaving: isLoading, confirmBlock, unblockUser };
}
