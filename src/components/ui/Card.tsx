import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, spacing } from '../../styles/scales';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Sits opposite the title, such as a status pill. */
  titleAccessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, titleAccessory, style, children }: CardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.card, style]}>
      {title ? (
        <View style={styles.titleLine}>
          <Text role="heading" aria-level={2} variant="bodyBold" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  card: { ...buildRoundedBorder(palette, radius.lg), gap: spacing.sm, padding: spacing.lg },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, maxWidth: '100%' },
}));
