import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { SearchResults } from '../../components/search/SearchResults';
import { ChipRow } from '../../components/ui/ChipRow';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/types';

const SCOPES = ['forum', 'ownForums'] as const;

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const { fieldProps, searchText } = useSearchText();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('forum');
  const forumId = route.params?.forumId;

  return (
    <Screen
      title={t('title')}
      parent={forumId ? { name: 'Forum', params: { forumId } } : undefined}
    >
      <SearchBar autoFocus label={t('label')} {...fieldProps} />
      {forumId ? (
        <ChipRow
          label={t('scopeLabel')}
          options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      ) : null}
      {searchText === '' ? (
        <StatusBlock
          status="empty"
          icon="magnify"
          title={t('promptTitle')}
          message={t('promptMessage')}
        />
      ) : (
        <SearchResults
          // Each search starts at the top of its list.
          key={`${scope}:${searchText}`}
          searchText={searchText}
          forumId={scope === 'forum' ? forumId : undefined}
          onSearchOwnForums={() => setScope('ownForums')}
        />
      )}
    </Screen>
  );
}
