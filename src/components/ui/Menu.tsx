import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useBreakpoint } from '../../hooks/useBreakpoint';
import { ActionMenu, type MenuItem } from './ActionMenu';
import { IconButton } from './IconButton';

type TriggerProps = Pick<
  ComponentProps<typeof IconButton>,
  'label' | 'icon' | 'iconSize' | 'tone' | 'style' | 'loading'
>;

export type OpenedMenuProps = Omit<ComponentProps<typeof ActionMenu>, 'items'>;
type MenuState = Pick<OpenedMenuProps, 'visible' | 'anchor'>;

interface MenuButtonProps extends TriggerProps {
  /** Not called until the first press, so that a list does not mount a menu for every row. */
  renderMenu: (menuProps: OpenedMenuProps) => ReactElement;
}

export function MenuButton({ renderMenu, ...triggerProps }: MenuButtonProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const triggerRef = useRef<View>(null);
  const [menuState, setMenuState] = useState<MenuState | null>(null);

  function openMenu(): void {
    if (isCompact) {
      setMenuState({ visible: true });
    } else {
      triggerRef.current?.measureInWindow((x, y, width, height) =>
        setMenuState({ visible: true, anchor: { x, y, width, height } }),
      );
    }
  }

  return (
    <>
      <IconButton
        {...triggerProps}
        ref={triggerRef}
        aria-haspopup="menu"
        aria-expanded={menuState?.visible ?? false}
        onPress={openMenu}
      />
      {menuState &&
        renderMenu({
          ...menuState,
          title: triggerProps.label,
          onClose: () => setMenuState({ ...menuState, visible: false }),
        })}
    </>
  );
}

interface MenuProps extends Partial<TriggerProps> {
  /** The heading of the sheet on a phone. Defaults to the button's label. */
  title?: string;
  items: readonly MenuItem[];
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
  if (items.length === 0) {
    return null;
  }
  return (
    <MenuButton
      {...triggerProps}
      icon={icon}
      label={label ?? t('moreOptions')}
      renderMenu={(menuProps) => (
        <ActionMenu {...menuProps} title={title ?? menuProps.title} items={items} />
      )}
    />
  );
}
