import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useRenewJoinCodeMutation } from '../../store/api/forumsApi';
import { useConfirmation } from '../ui/Confirmation';
import { SettingsRow } from '../ui/SettingsRow';
import { useSnackbar } from '../ui/Snackbar';

interface RenewCodeRowProps {
  forum: Forum;
}

export function RenewCodeRow({ forum }: RenewCodeRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [renewJoinCode, { isLoading }] = useRenewJoinCodeMutation();

  async function confirmRenewal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('joinCode.renewTitle'),
      message: t('joinCode.renewMessage', { joinCode: forum.joinCode }),
      confirmLabel: t('joinCode.renew'),
    });
    if (!isConfirmed) return;
    await renewJoinCode(forum.id)
      .unwrap()
      .then(({ joinCode }) => showSnackbar(t('joinCode.renewed', { joinCode })), showError);
  }

  return (
    <SettingsRow
      icon="refresh"
      label={t('joinCode.renew')}
      loading={isLoading}
      onPress={confirmRenewal}
    />
  );
}
