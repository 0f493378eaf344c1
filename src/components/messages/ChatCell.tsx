import { memo, type ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { ChatItem } from './chatItems';

/**
 * The default cell renders again whenever its index or the list's window changes, so every new
 * message and scroll step would render all of them. A chat row depends only on its item.
 */
export const ChatCell = memo(
  function ChatCell({
    cellKey,
    index,
    item,
    ...viewProps
  }: CellRendererProps<ChatItem>): ReactElement {
    return <View {...viewProps} />;
  },
  (previous, next) => shallowEqual(previous.item, next.item),
);
