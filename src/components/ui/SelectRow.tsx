import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from './ChoiceRow';
import type { RowLabelProps } from './ControlRow';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

interface SelectRowProps<Value> extends RowLabelProps {
  options: readonly (RowLabelProps & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows the selected option, and opens a sheet of all options. */
export function SelectRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={rowProps.label} visible={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={rowProps.label}>
          {options.map(({ value: optionValue, ...labelProps }) => (
            <ChoiceRow
              key={String(optionValue)}
              {...labelProps}
              role="radio"
              checked={optionValue === value}
              onPress={() => selectValue(optionValue)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
