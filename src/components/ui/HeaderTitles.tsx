import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/scales';
import { MAX_BAR_FONT_SCALE, type TextVariant } from '../../styles/typography';
import { Text } from './Text';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface HeaderTitlesProps {
  /** Empty while the screen loads. */
  title: string;
  subtitle?: string;
  variant: TextVariant;
  align?: 'left' | 'center';
}

export function HeaderTitles({
  title,
  subtitle,
  variant,
  align = 'left',
}: HeaderTitlesProps): ReactElement {
  return (
    <View style={styles.titles}>
      {title !== '' && (
        <Text {...LINE_PROPS} role="heading" variant={variant} align={align}>
          {title}
        </Text>
      )}
      {subtitle ? (
        <Text {...LINE_PROPS} variant="small" tone="muted" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
