import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../styles/scales';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const sections = Object.values(t('sections', { returnObjects: true }));

  return (
    <Screen title={t('title')} scrollable>
      {/* The page has no controls, so a keyboard needs this tab stop to scroll it. */}
      <View tabIndex={0} style={styles.policy}>
        <Text>{t('introduction')}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" aria-level={2} variant="heading">
              {heading}
            </Text>
            {Object.values<string>(paragraphs).map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  policy: { gap: spacing.xxl },
  section: { gap: spacing.md },
});
