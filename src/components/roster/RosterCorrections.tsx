import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { formatFacts } from '../forums/formatFacts';
import { Button } from '../ui/Button';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';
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
  const { rows, problems, sheetColumns, hasBareLogins } = preview;
  const [domain, setDomain] = useState('');
  const isLoading = pendingUpload !== null;

  function applyDomain(): void {
    if (!isLoading) void loadPreview({ ...upload, domain: domain.trim() });
  }

  return (
    <View style={styles.corrections}>
      <EmbeddedStrip
        icon="file-table-outline"
        title={'file' in upload.source ? upload.source.file.fileName : t('import.pastedText')}
        subtitle={formatFacts(
          t('import.personCount', { count: rows.length }),
          problems.length > 0 ? t('import.problemCount', { count: problems.length }) : null,
        )}
        actions={
          <Button
            size="small"
            variant="text"
            label={t('import.changeSource')}
            disabled={isLoading}
            onPress={clearPreview}
          />
        }
      />
      {hasBareLogins && (
        <TextField
          label={t('import.domainLabel')}
          hint={t('import.domainHint')}
          placeholder={t('import.domainPlaceholder')}
          error={fieldErrors.domain}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          value={domain}
          onChangeText={setDomain}
          onSubmitEditing={applyDomain}
        />
      )}
      {hasBareLogins && domain.trim() !== upload.domain && (
        <Button
          variant="outline"
          label={t('import.applyDomain')}
          loading={isLoading}
          onPress={applyDomain}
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
