import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';

interface SheetSourceStripProps {
  title: string;
  subtitle: string;
  disabled: boolean;
  onClear: () => void;
}

/** Names the spreadsheet that is being previewed, and offers to choose another. */
export function SheetSourceStrip({
  disabled,
  onClear,
  ...textProps
}: SheetSourceStripProps): ReactElement {
  const { t } = useTranslation('sheets');
  return (
    <EmbeddedStrip
      {...textProps}
      icon="file-table-outline"
      actions={
        <Button
          size="small"
          variant="text"
          label={t('changeFile')}
          disabled={disabled}
          onPress={onClear}
        />
      }
    />
  );
}
