import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';

import { ControlRow, type RowLabelProps } from './ControlRow';
import { Icon } from './Icon';

const INDICATORS = {
  radio: { checkedIcon: 'radiobox-marked', uncheckedIcon: 'radiobox-blank' },
  checkbox: { checkedIcon: 'checkbox-marked', uncheckedIcon: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends RowLabelProps {
  role: keyof typeof INDICATORS;
  checked: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

export function ChoiceIndicator({
  role,
  checked,
}: Pick<ChoiceRowProps, 'role' | 'checked'>): ReactElement {
  const { checkedIcon, uncheckedIcon } = INDICATORS[role];
  return (
    <Icon
      name={checked ? checkedIcon : uncheckedIcon}
      size={22}
      tone={checked ? 'accent' : 'muted'}
    />
  );
}

/** A radio or checkbox row. Put radio rows in a parent with the `radiogroup` role. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  return (
    <ControlRow {...props}>
      <ChoiceIndicator role={props.role} checked={props.checked} />
    </ControlRow>
  );
}
