import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext';
import { getToneColor, type Tone } from '../../styles/palettes';

interface SpinnerProps {
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
  size?: 'small' | 'large';
  tone?: Tone;
}

export function Spinner({ label, size = 'small', tone = 'accent' }: SpinnerProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={color}
    />
  );
}
