import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

// An item counts as viewable when it is fully visible or fills half of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

interface LastItemScroller<Item> {
  listProps: Partial<FlatListProps<Item>> & { ref: RefObject<FlatList<Item> | null> };
  scrollToLastItem: (item: Item) => void;
}

/**
 * Scrolls to an item that was appended to a paged list. The end of such a list moves as rows are
 * measured and pages load, so it is followed until the item is visible or the user drags the list.
 */
export function useScrollToLastItem<Item extends { id: string }>(): LastItemScroller<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const targetId = useRef<string>(null);

  const stopAtTarget = useCallback(({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
    if (viewableItems.some(({ item }) => item.id === targetId.current)) targetId.current = null;
  }, []);

  return {
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: stopAtTarget,
      onContentSizeChange(_width, height) {
        if (targetId.current) listRef.current?.scrollToOffset({ offset: height, animated: false });
      },
      onScrollBeginDrag() {
        targetId.current = null;
      },
    },
    scrollToLastItem({ id }) {
      targetId.current = id;
      listRef.current?.scrollToEnd({ animated: false });
    },
  };
}
