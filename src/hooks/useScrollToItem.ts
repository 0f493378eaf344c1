import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { flattenPages, type PagedData } from '../store/api/pagination';

const LAYOUT_DELAY_MS = 100;

interface PagedSource<Item> {
  currentData?: PagedData<Item>;
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Loads pages until `itemId` is among them, and scrolls to it once. Returns props for the list. */
export function useScrollToItem<Item extends { id: string }>(
  listRef: RefObject<FlatList<Item> | null>,
  { currentData, isFetching, isError, hasNextPage, fetchNextPage }: PagedSource<Item>,
  itemId: string | undefined,
): Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> {
  const reachedItemId = useRef<string>(undefined);
  const [failureCount, setFailureCount] = useState(0);
  const index = itemId ? flattenPages(currentData).findIndex(({ id }) => id === itemId) : -1;
  const needsNextPage = itemId !== undefined && index < 0 && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, currentData, fetchNextPage]);

  useEffect(() => {
    if (index < 0 || reachedItemId.current === itemId) return undefined;
    const timer = setTimeout(() => {
      reachedItemId.current = itemId;
      listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failureCount, index, itemId, listRef]);

  return {
    // The row has not been measured yet. Scrolling towards it renders more rows for the retry.
    onScrollToIndexFailed({ highestMeasuredFrameIndex }) {
      listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      reachedItemId.current = undefined;
      setFailureCount((count) => count + 1);
    },
  };
}
