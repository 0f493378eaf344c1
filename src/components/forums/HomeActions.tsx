import { canCreateForum } from '@quadside/rules/forums/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { sizes, spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function HomeActions(): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const canCreateClass = canCreateForum(useCurrentUser().role, 'class');

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {canCreateClass && (
          <Button
            size="small"
            label={t('create.title.class')}
            onPress={() => navigation.navigate('CreateForum', { type: 'class' })}
          />
        )}
        <Button
          size="small"
          variant="outline"
          label={t('create.title.discussion')}
          onPress={() => navigation.navigate('CreateForum', { type: 'discussion' })}
        />
        <Button
          size="small"
          variant={canCreateClass ? 'outline' : 'filled'}
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinForum')}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
