import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle, View } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { ActionMenu, type MenuItem } from './ActionMenu';
import { IconButton } from './IconButton';

type TriggerProps = Pick<
  ComponentProps<typeof IconButton>,
  'label' | 'icon' | 'iconSize' | 'tone' | 'style' | 'loading'
>;

interface MenuProps extends Partial<TriggerProps> {
  /** The heading of the sheet on a phone. Defaults to the button's label. */
  title?: string;
  items: readonly MenuItem[];
}

interface MenuState {
  visible: boolean;
  anchor?: LayoutRectangle;
}

/** An overflow button and its menu. Draws nothing when there are no items. */
export function Menu({
  title,
  items,
  label,
  icon = 'dots-horizontal',
  ...triggerProps
}: MenuProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const isCompact = useBreakpoint() === 'compact';
  const triggerRef = useRef<View>(null);
  // Null until the first press, so that a list does not mount a menu for every row.
  const [menuState, setMenuState] = useState<MenuState | null>(null);
  const triggerLabel = label ?? t('moreOptions');

  function openMenu(): void {
    if (isCompact) {
      setMenuState({ visible: true });
    } else {
      triggerRef.current?.measureInWindow((x, y, width, height) =>
        setMenuState({ visible: true, anchor: { x, y, width, height } }),
      );
    }
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        {...triggerProps}
        ref={triggerRef}
        icon={icon}
        label={triggerLabel}
        aria-haspopup="menu"
        aria-expanded={menuState?.visible ?? false}
        onPress={openMenu}
      />
      {menuState && (
        <ActionMenu
          {...menuState}
          title={title ?? triggerLabel}
          items={items}
          onClose={() => setMenuState({ ...menuState, visible: false })}
        />
      )}
    </>
  );
}
