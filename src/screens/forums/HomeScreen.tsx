import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen variant="tab" title={t('tabs.home')}>
      <StatusBlock status="empty" title={user.name} />
    </Screen>
  );
}
