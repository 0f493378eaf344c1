import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaList } from '../../components/agenda/AgendaList';
import { Screen } from '../../components/common/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation(['agenda', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen
      variant="tab"
      title={t('common:tabs.agenda')}
      actions={
        <IconButton
          icon="calendar-export-outline"
          tone="accent"
          label={t('feed.title')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      }
    >
      <AgendaList />
    </Screen>
  );
}
