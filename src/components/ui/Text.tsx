import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext';
import { getToneColor, type Tone } from '../../styles/palettes';
import { textVariants, type TextVariant } from '../../styles/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <NativeText {...textProps} style={[styles[variant], { color, textAlign: align }, style]} />
  );
}

const styles = StyleSheet.create(textVariants);
