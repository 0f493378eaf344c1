import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { usePalette } from '../../contexts/AppearanceContext';
import { Text } from './Text';

const LAYOUTS = {
  regular: { markSize: 24, gap: 10, textVariant: 'title' },
  large: { markSize: 44, gap: 16, textVariant: 'display' },
} as const;

interface WordmarkProps {
  size?: keyof typeof LAYOUTS;
}

/** The mark, a quad of four tiles of which one is a speech bubble, beside the product's name. */
export function Wordmark({ size = 'regular' }: WordmarkProps): ReactElement {
  const { t } = useTranslation('ui');
  const { accent } = usePalette();
  const { markSize, gap, textVariant } = LAYOUTS[size];
  return (
    <View style={[styles.row, { gap }]}>
      <Svg aria-hidden width={markSize} height={markSize} viewBox="0 0 24 24" fill={accent}>
        <Rect width={11} height={11} rx={3} />
        <Path d="M18.5 0a5.5 5.5 0 0 1 0 11H14a1 1 0 0 1-1-1V5.5A5.5 5.5 0 0 1 18.5 0Z" />
        <Rect y={13} width={11} height={11} rx={3} />
        <Rect x={13} y={13} width={11} height={11} rx={3} />
      </Svg>
      <Text variant={textVariant} allowFontScaling={false}>
        {t('productName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
