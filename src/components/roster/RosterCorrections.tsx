import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { formatFacts } from '../../utils/formatFacts';
import { LoginDomainField } from '../sheets/LoginDomainField';
import { SheetSourceStrip } from '../sheets/SheetSourceStrip';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { RosterColumnFields } from './RosterColumnFields';
import type { PreviewedUpload, RosterPreviewState } from './useRosterPreview';

interface RosterCorrectionsProps extends PreviewedUpload {
  previewState: RosterPreviewState;
}

/** The source of a preview, with the controls that change how it is read. */
export function RosterCorrections({
  upload,
  preview,
  previewState,
}: RosterCorrectionsProps): ReactElement {
  const { t } = useTranslation('roster');
  const { pendingUpload, fieldErrors, loadPreview, clearPreview } = previewState;
  const { rows, problems, sheetColumns, hasBareLogins, guessedEncoding } = preview;
  const isLoading = pendingUpload !== null;

  return (
    <View style={styles.corrections}>
      <SheetSourceStrip
        title={'file' in upload.source ? upload.source.file.fileName : t('import.pastedText')}
        subtitle={formatFacts(
          t('import.personCount', { count: rows.length }),
          problems.length > 0 ? t('import.problemCount', { count: problems.length }) : null,
        )}
        disabled={isLoading}
        onClear={clearPreview}
      />
      {guessedEncoding !== undefined && (
        <Text variant="caption" tone="muted">
          {t('import.guessedEncoding', { encoding: guessedEncoding })}
        </Text>
      )}
      {hasBareLogins && (
        <LoginDomainField
          appliedDomain={upload.domain}
          error={fieldErrors.domain}
          isLoading={isLoading}
          onApply={(domain) => loadPreview({ ...upload, domain })}
        />
      )}
      {sheetColumns.length > 1 && (
        <RosterColumnFields
          preview={preview}
          disabled={isLoading}
          onChange={(columns) => loadPreview({ ...upload, columns })}
        />
      )}
      <FieldError message={fieldErrors.columns ?? fieldErrors.file ?? fieldErrors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  corrections: { gap: spacing.lg, padding: sizes.gutter, paddingBottom: spacing.sm },
});
