import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { getToneColor, TONES, type Tone } from '../../styles/palettes';
import { textVariants, type TextVariant } from '../../styles/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const toneStyles = useStyles(buildToneStyles);
  return (
    <NativeText
      {...textProps}
      style={[styles[variant], toneStyles[tone], align && styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// An inline colour would be converted again on every render of every text.
const buildToneStyles = defineStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: getToneColor(palette, tone) }])),
);
