import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles/scales';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { AvatarEditor } from './AvatarEditor';

export function AccountSummary(): ReactElement {
  const { t } = useTranslation('accounts');
  const { name, email, role } = useCurrentUser();
  return (
    <View style={styles.summary}>
      <AvatarEditor />
      <View style={styles.identity}>
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text selectable tone="muted" align="center">
          {email}
        </Text>
      </View>
      <View>
        <StatusPill label={t(`roles.${role}.label`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  identity: { alignSelf: 'stretch', gap: 2 },
});
