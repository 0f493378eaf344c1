import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollToIndexFailed'
> & { ref: RefObject<FlatList<Item> | null> };

/** Returns FlatList props that centre the selected row if it is out of view when it is selected. */
export function useScrollToSelection<Item extends { id: string }>(
  items: Item[],
  selectedId: string | undefined,
): ListProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const visibleIds = useRef<string[]>([]);

  const scrollToSelection = useEffectEvent(() => {
    const index = items.findIndex(
      ({ id }) => id === selectedId && !visibleIds.current.includes(id),
    );
    if (index !== -1) ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => scrollToSelection(), [selectedId]);

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
      visibleIds.current = viewableItems.map(({ key }) => key);
    }, []),
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
