import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguageButton } from '../../components/account/LanguageButton';
import { ServerAddressForm } from '../../components/account/ServerAddressForm';
import { SignInForm } from '../../components/account/SignInForm';
import { Screen } from '../../components/common/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useServerUrl } from '../../hooks/useServerUrl';
import type { ScreenProps } from '../../navigation/types';
import { selectPendingLink } from '../../store/pendingLinkSlice';
import { selectPendingVerification } from '../../store/verificationSlice';
import { spacing } from '../../styles/scales';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['accounts', 'privacy']);
  const { canChangeServer } = useServices();
  const store = useAppStore();
  const pendingLink = useAppSelector(selectPendingLink);
  // A link with a `userId` is the screen on which a session expired, not one that the user opened.
  const hasOpenedLink = pendingLink !== null && pendingLink.userId === undefined;
  const hasServer = useServerUrl() !== null;

  // Resumes a sign-up or reset that was waiting for its code when the app was closed.
  useEffect(() => {
    if (selectPendingVerification(store.getState())) navigation.navigate('Code');
  }, [navigation, store]);

  return (
    <Screen title={t('signIn.title')} header={null} scrollable contentStyle={styles.content}>
      <View style={styles.brand}>
        <View accessible role="heading">
          <Wordmark size="large" />
        </View>
        <Text tone="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      {hasOpenedLink && (
        <Banner variant="box" tone="accent" icon="link-variant" message={t('signIn.pendingLink')} />
      )}
      {hasServer ? <SignInForm /> : <ServerAddressForm />}
      <View style={styles.links}>
        <LanguageButton />
        <Button
          variant="mutedText"
          size="small"
          label={t('privacy:title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {hasServer && canChangeServer && (
          <Button
            variant="mutedText"
            size="small"
            label={t('signIn.changeServer')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
  },
  brand: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
});
