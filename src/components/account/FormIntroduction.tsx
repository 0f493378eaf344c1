import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { Avatar } from '../ui/Avatar';
import type { GlyphName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FormIntroductionProps {
  icon: GlyphName;
  heading: string;
  message: string;
}

export function FormIntroduction({ icon, heading, message }: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Avatar icon={icon} shape="square" size={56} />
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.heading}>
        {heading}
      </Text>
      <Text tone="muted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  heading: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
