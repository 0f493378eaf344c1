import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';

interface GiveMoreTimeButtonProps {
  postId: string;
  studentId: string;
}

export function GiveMoreTimeButton({ postId, studentId }: GiveMoreTimeButtonProps): ReactElement {
  const { t } = useTranslation('extensions');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      icon="clock-plus-outline"
      label={t('grant.action')}
      onPress={() => navigation.navigate('Extension', { postId, userId: studentId })}
    />
  );
}
