import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarFeedCard } from '../../components/agenda/CalendarFeedCard';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useServerUrl } from '../../hooks/useServerUrl';
import { useEnableCalendarFeedMutation, useGetCalendarFeedQuery } from '../../store/api/agendaApi';

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation('agenda');
  const serverUrl = useServerUrl();
  const showError = useErrorSnackbar();
  const query = useGetCalendarFeedQuery();
  const [enableFeed, { isLoading }] = useEnableCalendarFeedMutation();

  return (
    <Screen
      scrollable
      title={t('feed.title')}
      parent={{ name: 'Tabs', params: { screen: 'Agenda' } }}
    >
      <Text>{t('feed.introduction')}</Text>
      <Text tone="muted">{t('feed.privacy')}</Text>
      <QueryContent query={query}>
        {({ url }) =>
          url ? (
            <CalendarFeedCard url={`${serverUrl}${url}`} />
          ) : (
            <Button
              label={t('feed.enable')}
              loading={isLoading || query.isFetching}
              onPress={() => enableFeed().unwrap().catch(showError)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
