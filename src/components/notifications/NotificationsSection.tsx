import {
  NOTIFICATION_TOGGLES,
  type NotificationToggles,
} from '@quadside/rules/notifications/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useGetNotificationTogglesQuery,
  useUpdateNotificationTogglesMutation,
} from '../../store/api/notificationsApi';
import type { GlyphName } from '../ui/Icon';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SwitchRow } from '../ui/SwitchRow';
import { useNotificationPermission } from './useNotificationPermission';

const TOGGLE_ICONS: Record<keyof NotificationToggles, GlyphName> = {
  messages: 'message-text-outline',
  posts: 'text-box-outline',
  deadlines: 'clipboard-text-outline',
  comments: 'comment-outline',
  grades: 'school-outline',
  requests: 'account-plus-outline',
  reminders: 'calendar-clock-outline',
  email: 'email-outline',
};

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation('notifications');
  const { openSettings } = useServices().notifier;
  const { status, denialMessage, requestPermission } = useNotificationPermission();
  const { data: toggles, isError, refetch } = useGetNotificationTogglesQuery();
  const [updateToggles] = useUpdateNotificationTogglesMutation();
  const showError = useErrorSnackbar();
  const isOffline = useIsOffline();
  const descriptions: Partial<Record<keyof NotificationToggles, string>> = {
    reminders: t('reminderDescription'),
    email: t('email.description'),
  };

  function renderToggle(name: keyof NotificationToggles): ReactElement {
    const labelProps = {
      icon: TOGGLE_ICONS[name],
      label: name === 'email' ? t('email.label') : t(`categories.${name}`),
      description: descriptions[name],
    };
    if (!toggles) return <SettingsRow key={name} {...labelProps} />;
    return (
      <SwitchRow
        key={name}
        {...labelProps}
        disabled={isOffline}
        value={toggles[name]}
        onValueChange={(isOn) =>
          updateToggles({ [name]: isOn })
            .unwrap()
            .catch(showError)
        }
      />
    );
  }

  return (
    <SettingsGroup title={t('title')} hint={t(openSettings ? 'hints.phone' : 'hints.browser')}>
      {status === 'undetermined' && (
        <SettingsRow
          icon="bell-outline"
          label={t('permission.turnOn')}
          description={t('permission.notAsked')}
          onPress={requestPermission}
        />
      )}
      {(status === 'denied' || status === 'unsupported') && (
        <SettingsRow
          icon="bell-off-outline"
          label={t('permission.off')}
          description={status === 'denied' ? denialMessage : t('permission.unsupported')}
          onPress={openSettings}
        />
      )}
      {isError && !toggles ? (
        <SettingsRow
          icon="alert-circle-outline"
          label={t('loadFailed')}
          value={t('reload')}
          onPress={refetch}
        />
      ) : (
        NOTIFICATION_TOGGLES.map(renderToggle)
      )}
    </SettingsGroup>
  );
}
