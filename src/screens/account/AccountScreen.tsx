import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountDetailsSection } from '../../components/account/AccountDetailsSection';
import { AccountSummary } from '../../components/account/AccountSummary';
import { AppearanceSection } from '../../components/account/AppearanceSection';
import { LanguageSection } from '../../components/account/LanguageSection';
import { SignOutSection } from '../../components/account/SignOutSection';
import { Screen } from '../../components/common/Screen';
import { NotificationsSection } from '../../components/notifications/NotificationsSection';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useGetAccountQuery } from '../../store/api/accountsApi';
import { spacing } from '../../styles/scales';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { appVersion } = useServices();
  // The sections show the session's stored user, which this refreshes with edits made elsewhere.
  useGetAccountQuery(undefined, { refetchOnFocus: true });

  return (
    <Screen variant="tab" title={t('common:tabs.profile')} scrollable contentStyle={styles.content}>
      <AccountSummary />
      <AccountDetailsSection />
      <NotificationsSection />
      <AppearanceSection />
      <LanguageSection />
      <SignOutSection />
      <Text variant="small" tone="muted" align="center">
        {t('profile.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
});
