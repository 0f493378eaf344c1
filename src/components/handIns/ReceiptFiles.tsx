import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ReceiptFilesProps {
  attachments: Attachment[];
}

/** The exact size and checksum of each file that the server holds. */
export function ReceiptFiles({ attachments }: ReceiptFilesProps): ReactElement {
  const { t } = useTranslation('handIns');
  return (
    <Card>
      {attachments.map(({ id, fileName, sizeBytes, sha256 }) => (
        <View key={id} style={styles.file}>
          <Text selectable variant="label">
            {fileName}
          </Text>
          <Text variant="caption" tone="muted">
            {t('receipt.sizeAndChecksum', { count: sizeBytes })}
          </Text>
          <Text selectable variant="code">
            {sha256}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { gap: spacing.xs },
});
