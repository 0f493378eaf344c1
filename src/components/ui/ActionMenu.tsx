import { useRef, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { ControlRow, type RowLabelProps } from './ControlRow';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

export interface MenuItem extends RowLabelProps {
  destructive?: boolean;
  /** Runs after the menu has closed, so it may open a dialog or a picker. */
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  items: readonly MenuItem[];
  visible: boolean;
  onClose: () => void;
  /** Opens the menu as a popover at these window coordinates instead of as a sheet. */
  anchor?: LayoutRectangle;
}

/** A modal list of actions. `Menu` pairs it with an overflow button. */
export function ActionMenu({
  title,
  items,
  visible,
  onClose,
  anchor,
}: ActionMenuProps): ReactElement {
  const selectedItemRef = useRef<MenuItem>(null);

  function selectItem(item: MenuItem): void {
    selectedItemRef.current = item;
    onClose();
  }

  function runSelectedItem(): void {
    const item = selectedItemRef.current;
    selectedItemRef.current = null;
    item?.onPress();
  }

  const visibilityProps = { visible, onClose, onHidden: runSelectedItem };
  const list = (
    <View role="menu">
      {items.map((item) => (
        <ControlRow
          key={item.label}
          {...item}
          role="menuitem"
          tone={item.destructive ? 'error' : undefined}
          onPress={() => selectItem(item)}
        />
      ))}
    </View>
  );

  return anchor ? (
    <Popover {...visibilityProps} label={title} anchor={anchor}>
      {list}
    </Popover>
  ) : (
    <Sheet {...visibilityProps} title={title}>
      {list}
    </Sheet>
  );
}
