import type { ReactElement } from 'react';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryResult } from '../common/PagedList';
import { QueryContent } from '../common/QueryContent';
import { Button } from '../ui/Button';

interface HistoryItemsProps<Item> {
  query: Omit<PagedQueryResult<Item>, 'fetchNextPage'> & {
    fetchNextPage: () => { unwrap: () => Promise<unknown> };
  };
  moreLabel: string;
  renderItem: (item: Item) => ReactElement;
}

/** A paged list inside a scroll view, which loads further pages with a button. */
export function HistoryItems<Item>({
  query,
  moreLabel,
  renderItem,
}: HistoryItemsProps<Item>): ReactElement {
  const showError = useErrorSnackbar();
  return (
    <>
      <QueryContent query={query}>{(pages) => flattenPages(pages).map(renderItem)}</QueryContent>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={moreLabel}
          loading={query.isFetching}
          onPress={() => query.fetchNextPage().unwrap().catch(showError)}
        />
      )}
    </>
  );
}
