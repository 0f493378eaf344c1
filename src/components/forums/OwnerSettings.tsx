import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useRenewJoinCodeMutation } from '../../store/api/forumsApi';
import { useConfirmation } from '../ui/Confirmation';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { useSnackbar } from '../ui/Snackbar';

interface OwnerSettingsProps {
  forum: Forum;
}

export function OwnerSettings({ forum }: OwnerSettingsProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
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
    <SettingsGroup>
      <SettingsRow
        icon="pencil-outline"
        label={t(`edit.title.${forum.type}`)}
        onPress={() => navigation.navigate('EditForum', { forumId: forum.id })}
      />
      <SettingsRow
        icon="refresh"
        label={t('joinCode.renew')}
        disabled={isLoading}
        onPress={confirmRenewal}
      />
    </SettingsGroup>
  );
}
