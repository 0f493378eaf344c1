import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { IconButton } from '../ui/IconButton';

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
        <IconButton
          icon="close"
          iconSize={20}
          tone="muted"
          label={t('startOver')}
          disabled={disabled}
          onPress={onClear}
        />
      }
    />
  );
}
