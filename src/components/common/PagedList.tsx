import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { flattenPages, type PagedData } from '../../store/api/pagination';
import { sizes, spacing } from '../../styles/scales';
import { getErrorText } from '../../utils/getErrorText';
import { Button } from '../ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ListCell } from './ListCell';
import { getVisibleData, type QueryResult } from './QueryContent';
import { QueryError } from './QueryError';
import { useRefreshControl } from './useRefreshControl';

export interface PagedQueryResult<Item> extends QueryResult<PagedData<Item>> {
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl' | 'onEndReached'
> {
  query: PagedQueryResult<Item>;
  /** Define it outside the component: a new function rebuilds the list's data. */
  keyExtractor: (item: Item) => string;
  empty: ReactElement | null;
  skeleton?: ReactElement;
  /** Content after the last row. */
  footer?: ReactElement | null;
  /** Leaves room under the last row. */
  hasFloatingButton?: boolean;
  /** Runs on pull to refresh, together with the list's own refetch. */
  onRefresh?: () => unknown;
  ref?: Ref<FlatList<Item>>;
}

/** A FlatList over an infinite query, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  keyExtractor,
  empty,
  skeleton = <SkeletonRows />,
  footer,
  hasFloatingButton = false,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation(['common', 'ui']);
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(() =>
    Promise.allSettled([query.refetch(), onRefresh?.()]),
  );
  const data = getVisibleData(query);

  // An item whose sort key changed between two requests can appear on two pages.
  const items = useMemo(
    () => [...new Map(flattenPages(data).map((item) => [keyExtractor(item), item])).values()],
    [data, keyExtractor],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function retryRequest(): void {
    if (query.isFetchNextPageError) query.fetchNextPage();
    else query.refetch();
  }

  function renderPlaceholder(): ReactElement | null {
    if (data !== undefined) return empty;
    return query.isError ? <QueryError error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  function renderPagingStatus(): ReactElement | null {
    if (data === undefined) return null;
    // The offline banner already explains a complete list that could not be refreshed.
    if (query.isError && (query.hasNextPage || !isOffline)) {
      return (
        <View style={styles.footer}>
          <Text role="alert" variant="caption" tone="muted" align="center">
            {getErrorText(query.error, t)}
          </Text>
          <Button variant="outline" label={t('actions.retry')} onPress={retryRequest} />
        </View>
      );
    }
    // Removing the spinner changes the content height, so an end that was reached during a
    // refetch is reported again.
    if (!query.hasNextPage || !query.isFetching) return null;
    return (
      <View style={styles.footer}>
        <Spinner label={t('ui:loading')} />
      </View>
    );
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      windowSize={11}
      CellRendererComponent={ListCell}
      {...listProps}
      data={items}
      keyExtractor={keyExtractor}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <>
          {renderPagingStatus()}
          {footer}
        </>
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        hasFloatingButton && styles.floatingButtonClearance,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: { alignItems: 'center', gap: spacing.sm, padding: sizes.gutter },
});
