import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGoHome } from '../../hooks/useGoHome';
import type { ScreenProps } from '../../navigation/types';
import { selectIsSignedIn } from '../../store/sessionSlice';

export function UnknownLinkScreen({ navigation }: ScreenProps<'UnknownLink'>): ReactElement {
  const { t } = useTranslation(['common', 'accounts']);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const homeAction = { label: t('actions.goHome'), onPress: useGoHome() };
  const signInAction = {
    label: t('accounts:signIn.title'),
    onPress: (): void => navigation.popTo('SignIn'),
  };

  return (
    <Screen title={t('links.unknownTitle')}>
      <StatusBlock
        status="error"
        icon="link-variant-off"
        title={t('unavailable')}
        message={t('links.unknownMessage')}
        action={isSignedIn ? homeAction : signInAction}
      />
    </Screen>
  );
}
