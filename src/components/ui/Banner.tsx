import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getTintColor, type StatusTone } from '../../styles/palettes';
import { radius, sizes, spacing } from '../../styles/scales';
import { Icon, type GlyphName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: GlyphName;
  tone?: StatusTone;
  /** A slim full-width strip under a header, or a rounded box within the content. */
  variant?: 'strip' | 'box';
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  variant = 'strip',
}: BannerProps): ReactElement {
  const backgroundColor = getTintColor(usePalette(), tone);
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : 'note'}
      style={[styles.banner, styles[variant], { backgroundColor }]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant={variant === 'strip' ? 'captionBold' : 'caption'}
        tone={tone}
        align={variant === 'strip' ? 'center' : undefined}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm },
  strip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
    paddingVertical: 7,
  },
  box: { padding: spacing.md, borderRadius: radius.md },
  message: { flexShrink: 1, minWidth: 0 },
});
