import type { VersionPolicy } from '@quadside/rules/versions/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ServerAddressForm } from '../../components/account/ServerAddressForm';
import { Button, type ButtonAction } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { Text } from '../../components/ui/Text';
import { TopHeader } from '../../components/ui/TopHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServerUrl } from '../../hooks/useServerUrl';
import { selectIsSignedIn } from '../../store/sessionSlice';

interface UpdateRequiredScreenProps {
  policy: VersionPolicy;
}

/** Replaces the whole app while the server does not support this release. */
export function UpdateRequiredScreen({ policy }: UpdateRequiredScreenProps): ReactElement {
  const { t } = useTranslation('updates');
  const { appVersion, browserTab, canChangeServer } = useServices();
  const serverUrl = useServerUrl();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const openLink = useOpenLink();
  const [isChangingServer, setIsChangingServer] = useState(false);
  useAnnouncement(t('title'));

  function getUpdateAction(): ButtonAction | undefined {
    if (browserTab) return { label: t('reload'), onPress: browserTab.restartApp };
    const updateUrl = Platform.OS === 'ios' ? policy.iosUpdateUrl : policy.androidUpdateUrl;
    return updateUrl ? { label: t('openStore'), onPress: () => openLink(updateUrl) } : undefined;
  }

  const updateAction = getUpdateAction();
  return (
    <Page header={<TopHeader />} scrollable>
      <StatusBlock
        status="empty"
        icon="update"
        title={t('title')}
        message={t('message')}
        action={updateAction}
      >
        {!updateAction && <Text align="center">{t('noLink')}</Text>}
        {!browserTab && (
          <Button
            variant="text"
            label={t('openInBrowser')}
            onPress={() => openLink(`${serverUrl}/`)}
          />
        )}
        {canChangeServer && !isSignedIn && !isChangingServer && (
          <Button
            variant="mutedText"
            label={t('changeServer')}
            onPress={() => setIsChangingServer(true)}
          />
        )}
      </StatusBlock>
      {isChangingServer && <ServerAddressForm />}
      <Text variant="caption" tone="muted" align="center">
        {t('versions', { appVersion, minimumVersion: policy.minimumVersion })}
      </Text>
    </Page>
  );
}
