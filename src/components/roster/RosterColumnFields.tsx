import {
  ROSTER_FIELDS,
  type RosterColumns,
  type RosterField,
  type RosterPreview,
} from '@quadside/rules/sheets/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '../ui/SelectRow';
import { SettingsGroup } from '../ui/SettingsGroup';

/** A name comes either from one column or from two, so choosing one form clears the other. */
const CLEARED_COLUMNS: Partial<Record<RosterField, Partial<RosterColumns>>> = {
  name: { firstName: null, lastName: null },
  firstName: { name: null },
  lastName: { name: null },
};

interface RosterColumnFieldsProps {
  preview: RosterPreview;
  disabled: boolean;
  onChange: (columns: RosterColumns) => void;
}

export function RosterColumnFields({
  preview,
  disabled,
  onChange,
}: RosterColumnFieldsProps): ReactElement {
  const { t } = useTranslation('roster');
  const { columns, sheetColumns } = preview;
  const unusedOption = { value: null, label: t('import.unusedColumn') };
  const columnOptions = sheetColumns.map(({ index, header, sample }) => ({
    value: index,
    label: header || t('import.unnamedColumn', { position: index + 1 }),
    description: sample,
  }));

  function selectColumn(field: RosterField, columnIndex: number | null): void {
    const clearedColumns = columnIndex === null ? {} : CLEARED_COLUMNS[field];
    onChange({ ...columns, ...clearedColumns, [field]: columnIndex });
  }

  return (
    <SettingsGroup title={t('import.columns')}>
      {ROSTER_FIELDS.map((field) => (
        <SelectRow
          key={field}
          label={t(`import.field.${field}`)}
          options={[{ ...unusedOption, disabled: field === 'email' }, ...columnOptions]}
          value={columns[field]}
          disabled={disabled}
          onChange={(columnIndex) => selectColumn(field, columnIndex)}
        />
      ))}
    </SettingsGroup>
  );
}
