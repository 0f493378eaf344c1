import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface DisclosureRowProps {
  summary: string;
  /** Follows the summary, such as a status pill. */
  accessory?: ReactNode;
  /** The label of the button that shows `children`. Without children there is no button. */
  label: string;
  children: ReactNode;
}

export function DisclosureRow({
  summary,
  accessory,
  label,
  children,
}: DisclosureRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" tone="muted" style={styles.summary}>
          {summary}
        </Text>
        {accessory}
        {children ? (
          <Button
            variant="text"
            size="small"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={label}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : null}
      </View>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summary: { flexGrow: 1, flexBasis: '50%' },
});
