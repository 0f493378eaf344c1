import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { selectDraftCount } from '../../store/draftsSlice';
import { signOut } from '../../store/sessionThunks';
import { useConfirmation } from '../ui/Confirmation';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function SignOutSection(): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const draftCount = useAppSelector(selectDraftCount);

  function confirmDraftDeletion(): Promise<boolean> {
    return requestConfirmation({
      title: t('signOut.title', { count: draftCount }),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      destructive: true,
    });
  }

  async function requestSignOut(): Promise<void> {
    if (draftCount === 0 || (await confirmDraftDeletion())) await dispatch(signOut(user.id));
  }

  return (
    <SettingsGroup>
      <SettingsRow
        destructive
        icon="logout"
        label={t('signOut.action')}
        onPress={() => requestSignOut().catch(showError)}
      />
    </SettingsGroup>
  );
}
