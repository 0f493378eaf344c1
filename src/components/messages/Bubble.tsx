import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../styles/scales';
import { LinkedText } from '../common/LinkedText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BubbleProps {
  text: string;
  isOwn: boolean;
  /** Makes the viewer's own bubble a button. */
  onOpenMenu?: () => void;
}

export function Bubble({ text, isOwn, onOpenMenu }: BubbleProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  if (text === '') return null;
  if (!onOpenMenu) {
    const tone = isOwn ? 'onAccent' : undefined;
    return (
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <LinkedText selectable text={text} tone={tone} linkTone={tone} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('chat.ownMessage', { text })}
      aria-haspopup="menu"
      hitSlop={spacing.xs}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, styles.ownBubble]}
    >
      <Text tone="onAccent">{text}</Text>
    </Touchable>
  );
}

const buildStyles = defineStyles((palette) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.panel,
  },
  ownBubble: { backgroundColor: palette.accent },
}));
