import type { ReactElement } from 'react';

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
}

/** A radio or checkbox row. Put radio rows in a parent with the `radiogroup` role. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { checkedIcon, uncheckedIcon } = INDICATORS[props.role];
  return (
    <ControlRow {...props}>
      <Icon
        name={props.checked ? checkedIcon : uncheckedIcon}
        size={22}
        tone={props.checked ? 'accent' : 'muted'}
      />
    </ControlRow>
  );
}
