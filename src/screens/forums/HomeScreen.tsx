import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityBell } from '../../components/activity/ActivityBell';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { ForumSearchResults } from '../../components/forums/ForumSearchResults';
import { OwnForumList } from '../../components/forums/OwnForumList';
import { SearchButton } from '../../components/search/SearchButton';
import { TopHeader } from '../../components/ui/TopHeader';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSearchText } from '../../hooks/useSearchText';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const { fieldProps, searchText } = useSearchText();
  useHardwareBack(() => fieldProps.onChangeText(''), fieldProps.value !== '');

  const actions = (
    <>
      <SearchButton />
      <ActivityBell />
    </>
  );
  // A wide window already has the wordmark in its sidebar.
  const header = useBreakpoint() === 'wide' ? undefined : <TopHeader actions={actions} />;

  return (
    <Screen variant="tab" title={t('common:tabs.home')} header={header} actions={actions}>
      <SearchBar label={t('search.label')} {...fieldProps} />
      {searchText === '' ? <OwnForumList /> : <ForumSearchResults searchText={searchText} />}
    </Screen>
  );
}
