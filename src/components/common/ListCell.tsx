import { isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { View, type CellRendererProps } from 'react-native';
import { shallowEqual } from 'react-redux';

function isSameRow(previousChildren: ReactNode, nextChildren: ReactNode): boolean {
  const [previous] = [previousChildren].flat();
  const [next] = [nextChildren].flat();
  return (
    isValidElement(previous) &&
    isValidElement(next) &&
    previous.type === next.type &&
    shallowEqual(previous.props, next.props)
  );
}

/**
 * A FlatList cell that renders only when the props of its row change. The default cell renders
 * whenever the list does, which is on every scroll step.
 */
export const ListCell = memo(
  function ListCell({
    cellKey,
    index,
    item,
    ...viewProps
  }: CellRendererProps<unknown>): ReactElement {
    return <View {...viewProps} />;
  },
  (previous, next) => isSameRow(previous.children, next.children),
);
