import type { TextPreview } from '@quadside/rules/files/textPreview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useGetTextPreviewQuery } from '../../store/api/textPreviewsApi';
import { spacing } from '../../styles/scales';
import { QueryContent } from '../common/QueryContent';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface SourcePreviewProps {
  attachmentId: string;
  label: string;
  maxHeight: number;
}

export function SourcePreview({
  attachmentId,
  label,
  maxHeight,
}: SourcePreviewProps): ReactElement {
  const { t } = useTranslation('grading', { keyPrefix: 'preview' });
  const query = useGetTextPreviewQuery(attachmentId);

  function renderSource({ text, isTruncated }: TextPreview): ReactElement {
    if (text === '') return <Banner tone="accent" message={t('empty')} />;
    const lines = text.trimEnd().split(/\r\n?|\n/);
    return (
      <>
        <ScrollView nestedScrollEnabled style={{ maxHeight }}>
          <ScrollView
            horizontal
            role="region"
            aria-label={label}
            tabIndex={0}
            contentContainerStyle={styles.columns}
          >
            <Text aria-hidden selectable={false} variant="code" tone="muted" align="right">
              {lines.map((_line, index) => index + 1).join('\n')}
            </Text>
            <Text selectable variant="code">
              {lines.join('\n')}
            </Text>
          </ScrollView>
        </ScrollView>
        {isTruncated && <Banner tone="accent" message={t('truncated')} />}
      </>
    );
  }

  return <QueryContent query={query}>{renderSource}</QueryContent>;
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md, padding: spacing.md },
});
