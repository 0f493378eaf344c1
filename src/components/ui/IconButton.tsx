import type { ComponentProps, ReactElement } from 'react';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Tone } from '../../styles/palettes';
import { DISABLED_OPACITY, radius, sizes } from '../../styles/scales';
import { Icon, type GlyphName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const FILLED_SIZE = 40;
const FILLED_HIT_SLOP = (sizes.touchTarget - FILLED_SIZE) / 2;

interface IconButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon: GlyphName;
  label: string;
  iconSize?: number;
  tone?: Tone;
  /** Draws the icon on an accent circle. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  iconSize,
  filled = false,
  tone = filled ? 'onAccent' : 'default',
  loading = false,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      loading={loading}
      disabled={disabled}
      hitSlop={filled ? FILLED_HIT_SLOP : undefined}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled, style]}
    >
      {loading ? <Spinner tone={tone} /> : <Icon name={icon} size={iconSize} tone={tone} />}
    </Touchable>
  );
}

const buildStyles = defineStyles((palette) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { width: FILLED_SIZE, height: FILLED_SIZE, backgroundColor: palette.accent },
  disabled: { opacity: DISABLED_OPACITY },
}));
