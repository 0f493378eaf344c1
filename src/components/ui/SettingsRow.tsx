import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../styles/scales';
import { isTextLarge } from '../../styles/typography';
import { ControlRow, type RowLabelProps } from './ControlRow';
import { Icon } from './Icon';
import { Text } from './Text';

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  /** Draws the row in red, without a chevron. */
  destructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  value,
  description,
  destructive = false,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const isStacked = isTextLarge(useFontScale());
  return (
    <ControlRow
      {...rowProps}
      description={isStacked ? [description, value].filter(Boolean).join('\n') : description}
      tone={destructive ? 'error' : undefined}
    >
      <View style={styles.trailing}>
        {value && !isStacked ? (
          <Text tone="muted" align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {rowProps.onPress && !destructive && <Icon name="chevron-right" size={20} tone="muted" />}
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1, minWidth: 0 },
});
