import { MAX_ROSTER_ROW_COUNT } from '@quadside/rules/sheets/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { RosterPreviewState } from './useRosterPreview';

interface RosterSourceFormProps {
  previewState: RosterPreviewState;
  text: string;
  onChangeText: (text: string) => void;
}

export function RosterSourceForm({
  previewState,
  text,
  onChangeText,
}: RosterSourceFormProps): ReactElement {
  const { t } = useTranslation('roster');
  const isOffline = useIsOffline();
  const { pendingUpload, fieldErrors, loadPreview, pickFile } = previewState;
  const isReadingFile = pendingUpload !== null && 'file' in pendingUpload.source;
  const isReadingText = pendingUpload !== null && 'text' in pendingUpload.source;

  return (
    <>
      <Card title={t('import.fileTitle')}>
        <Text tone="muted" style={styles.fileHint}>
          {t('import.fileHint', { max: MAX_ROSTER_ROW_COUNT })}
        </Text>
        <Button
          icon="file-table-outline"
          label={t('import.chooseFile')}
          loading={isReadingFile}
          disabled={isOffline || isReadingText}
          onPress={pickFile}
        />
        <FieldError message={fieldErrors.file} />
      </Card>
      <TextField
        multiline
        minLines={6}
        label={t('import.pasteLabel')}
        hint={t('import.pasteHint')}
        error={fieldErrors.text}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.pasteField}
        value={text}
        onChangeText={onChangeText}
      />
      <Button
        variant="outline"
        label={t('import.preview')}
        loading={isReadingText}
        disabled={isOffline || isReadingFile || text.trim() === ''}
        onPress={() => loadPreview({ source: { text } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fileHint: { marginBottom: spacing.xs },
  // Hundreds of pasted lines scroll inside the field, so that the button stays within reach.
  pasteField: { maxHeight: 220 },
});
