import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { DISABLED_OPACITY, radius, sizes, spacing } from '../../styles/scales';
import { Icon, type GlyphName } from './Icon';
import { IsGroupedContext } from './SettingsGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: GlyphName;
  disabled?: boolean;
  loading?: boolean;
}

interface ControlRowProps extends RowLabelProps {
  role?: Role;
  checked?: boolean;
  tone?: Tone;
  onPress?: () => void;
  ref?: Ref<View>;
  /** The indicator at the end of the row. The row itself is the control. */
  children?: ReactNode;
}

/** The layout that settings, switch, radio, checkbox and menu rows share. */
export function ControlRow({
  label,
  description,
  icon,
  disabled,
  loading,
  role,
  checked,
  tone,
  onPress,
  ref,
  children,
}: ControlRowProps): ReactElement {
  const isGrouped = useContext(IsGroupedContext);
  const style = [
    styles.row,
    isGrouped ? styles.grouped : styles.flush,
    (disabled || loading) && styles.disabled,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <View style={styles.texts}>
        <Text tone={tone}>{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      loading={loading}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  grouped: { paddingHorizontal: sizes.gutter },
  // The text aligns with the form's fields while the pressed fill extends past them.
  flush: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.sm },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
