import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Tone } from '../../styles/palettes';
import { DISABLED_OPACITY, radius, sizes, spacing } from '../../styles/scales';
import { fonts } from '../../styles/typography';
import { Icon, type GlyphName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  filled: 'onAccent',
  outline: 'accent',
  text: 'accent',
  mutedText: 'muted',
  danger: 'onAccent',
  dangerOutline: 'error',
  dangerText: 'error',
} as const satisfies Record<string, Tone>;

const LABEL_VARIANTS = { small: 'captionBold', medium: 'label', large: 'bodyBold' } as const;

interface ButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: GlyphName;
}

/** A button that another component draws on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

/** While `loading` it shows a spinner, and keeps its width and its accessible name. */
export function Button({
  label,
  variant = 'filled',
  size = 'medium',
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      loading={loading}
      disabled={disabled}
      hitSlop={size === 'small' ? spacing.xs : undefined}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && !loading && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={LABEL_VARIANTS[size]} tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {loading && (
        <View style={styles.spinner}>
          <Spinner tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

const OUTLINE_STYLE = { borderWidth: sizes.border, paddingVertical: spacing.xs - sizes.border };

const buildStyles = defineStyles((palette) => ({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  small: { minHeight: 38, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl },
  large: { minHeight: 50, paddingHorizontal: spacing.xxl },
  filled: { minWidth: 68, backgroundColor: palette.accent },
  outline: { ...OUTLINE_STYLE, borderColor: palette.accent },
  text: { paddingHorizontal: spacing.md },
  mutedText: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: palette.error },
  dangerOutline: { ...OUTLINE_STYLE, borderColor: palette.error },
  dangerText: { paddingHorizontal: spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { ...fonts.bold, flexShrink: 1 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
}));
