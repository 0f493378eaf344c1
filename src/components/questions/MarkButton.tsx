import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { radius, sizes, spacing } from '../../styles/scales';
import { Icon, type GlyphName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MarkState {
  isMarked: boolean;
  /** Undefined for a mark that is not counted. */
  count?: number;
}

interface MarkButtonProps extends MarkState {
  label: string;
  icon: GlyphName;
  markedIcon: GlyphName;
  /** Shows only the count, and nothing while that is 0. */
  isReadOnly?: boolean;
  onChange: (isMarked: boolean) => Promise<{ error?: unknown }>;
}

function applyMark({ count, isMarked: wasMarked }: MarkState, isMarked: boolean): MarkState {
  if (count === undefined) return { isMarked };
  return { isMarked, count: count + Number(isMarked) - Number(wasMarked) };
}

/** A toggle of an action strip. It changes at once, and changes back if the server refuses. */
export function MarkButton({
  label,
  icon,
  markedIcon,
  isReadOnly = false,
  onChange,
  ...savedValue
}: MarkButtonProps): ReactElement | null {
  const { t } = useTranslation('questions');
  const { value, submitInput } = useOptimisticUpdate({
    savedValue,
    applyInput: applyMark,
    sendInput: onChange,
  });
  const { isMarked, count } = value;
  if (isReadOnly && !count) return null;

  const tone = isMarked ? 'accent' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      disabled={isReadOnly}
      onPress={() => submitInput(!isMarked)}
      style={styles.button}
    >
      <Icon name={isMarked ? markedIcon : icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {count ? t('labelWithCount', { label, total: count }) : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the strip taller.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
