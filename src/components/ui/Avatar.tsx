import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, sizes } from '../../styles/scales';
import { Icon, type GlyphName } from './Icon';
import { getInitials } from './initials';
import { Text } from './Text';

const SHAPES = {
  round: { tone: 'muted', fallbackIcon: 'account-outline' },
  square: { tone: 'accent', fallbackIcon: 'forum-outline' },
} as const;

interface AvatarProps {
  /** The source of the initials. */
  name?: string;
  /** Drawn when there is no name, or the name has no letters. */
  icon?: GlyphName;
  /** Round for a person, a rounded square for anything else. */
  shape?: keyof typeof SHAPES;
  size?: number;
  /** An image that fills its parent. The initials show until it has loaded. */
  picture?: ReactNode;
}

/** Decorative: the name is always written beside it. */
export function Avatar({
  name = '',
  icon,
  shape = 'round',
  size = sizes.avatar,
  picture,
}: AvatarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { tone, fallbackIcon } = SHAPES[shape];
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, styles[shape], { width: size, height: size }]}>
      {initials ? (
        <Text
          variant="bodyBold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.35), lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? fallbackIcon} size={size / 2} tone={tone} />
      )}
      {picture ? <View style={StyleSheet.absoluteFill}>{picture}</View> : null}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  round: { ...buildRoundedBorder(palette, radius.pill), backgroundColor: palette.panel },
  square: { borderRadius: radius.md, backgroundColor: palette.accentTint },
}));
