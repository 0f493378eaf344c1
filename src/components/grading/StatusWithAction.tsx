import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const MIN_STATUS_WIDTH = 120;

interface StatusWithActionProps extends ComponentProps<typeof Button> {
  status: string;
}

/** A line of status beside the button that changes it on the server. */
export function StatusWithAction({ status, ...buttonProps }: StatusWithActionProps): ReactElement {
  const isOffline = useIsOffline();
  const flexBasis = MIN_STATUS_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      <Text variant="caption" tone="muted" style={[styles.status, { flexBasis }]}>
        {status}
      </Text>
      <Button size="small" disabled={isOffline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { flexGrow: 1, flexShrink: 1 },
});
