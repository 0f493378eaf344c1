import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RichText } from './RichText';

/** A syntax hint for a text field, and a button that shows `text` as its readers will see it. */
export function MarkupPreview({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('markup');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <View style={styles.row}>
      <Text variant="caption" tone="muted" style={styles.hint}>
        {t('hint')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('preview')}
        disabled={text.trim() === ''}
        onPress={() => setIsVisible(true)}
      />
      <Sheet title={t('preview')} visible={isVisible} onClose={() => setIsVisible(false)}>
        <RichText selectable text={text.trim()} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: -spacing.sm,
  },
  hint: { flexGrow: 1, flexBasis: '65%', paddingVertical: spacing.xs },
});
