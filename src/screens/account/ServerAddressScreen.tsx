import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { RedirectToSignIn } from '../../components/account/RedirectToSignIn';
import { ServerAddressForm } from '../../components/account/ServerAddressForm';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useGoBack } from '../../hooks/useGoBack';

export function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { canChangeServer } = useServices();
  const goBack = useGoBack();

  if (!canChangeServer) return <RedirectToSignIn />;
  return (
    <Screen title={t('server.title')} scrollable>
      <FormIntroduction
        icon="school-outline"
        heading={t('server.heading')}
        message={t('server.message')}
      />
      <ServerAddressForm onConnected={goBack} />
    </Screen>
  );
}
