import { CODE_LIFETIME_MINUTES } from '@quadside/rules/accounts/codes';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSignUpForm } from '../../components/account/ConfirmSignUpForm';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { RedirectToSignIn } from '../../components/account/RedirectToSignIn';
import { ResetPasswordForm } from '../../components/account/ResetPasswordForm';
import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { selectPendingVerification, verificationCancelled } from '../../store/verificationSlice';

export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation('accounts');
  const store = useAppStore();
  // Read once, because the store clears it while this screen is still closing.
  const [verification] = useState(() => selectPendingVerification(store.getState()));

  useEffect(
    () => navigation.addListener('beforeRemove', () => store.dispatch(verificationCancelled())),
    [navigation, store],
  );

  if (!verification) return <RedirectToSignIn />;

  const { purpose, email, ticket } = verification;
  return (
    <Screen title={t(`code.${purpose}.title`)} scrollable>
      <FormIntroduction
        icon="email-outline"
        heading={t('code.heading')}
        message={t(`code.${purpose}.message`, { email, minutes: CODE_LIFETIME_MINUTES })}
      />
      {purpose === 'signUp' ? (
        <ConfirmSignUpForm ticket={ticket} />
      ) : (
        <ResetPasswordForm ticket={ticket} />
      )}
    </Screen>
  );
}
