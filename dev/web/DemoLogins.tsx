import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Text } from '../../src/components/ui/Text';
import type { SignInFooterProps } from '../../src/services/appServices';
import { spacing } from '../../src/styles/scales';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoAccounts';

export function DemoLogins({ onSignIn }: SignInFooterProps): ReactElement {
  return (
    <View style={styles.list}>
      <Text role="heading" aria-level={2} variant="overline" tone="muted" align="center">
        Demo campus
      </Text>
      {DEMO_ACCOUNTS.map(({ name, email, role }) => (
        <Button
          key={email}
          variant="text"
          label={`${name} (${role})`}
          onPress={() => onSignIn({ email, password: DEMO_PASSWORD })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg },
});
