import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../ui/IconButton';

export function NewMessageButton(): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="square-edit-outline"
      tone="accent"
      label={t('newMessage')}
      onPress={() => navigation.navigate('NewMessage')}
    />
  );
}
