import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSetScoreHoldMutation } from '../../store/api/gradingApi';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';
import { StatusWithAction } from './StatusWithAction';

interface ScoreHoldControlProps {
  postId: string;
  isHeld: boolean;
}

export function ScoreHoldControl({ postId, isHeld }: ScoreHoldControlProps): ReactElement {
  const { t } = useTranslation('grading');
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [setScoreHold, { isLoading }] = useSetScoreHoldMutation();
  const action = isHeld ? 'release' : 'hold';

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
    });
    if (!isConfirmed) return;
    const { error } = await setScoreHold({ postId, holdScores: !isHeld });
    if (error) showError(error);
    else showSnackbar(t(`${action}.done`));
  }

  return (
    <StatusWithAction
      status={t(`${action}.status`)}
      label={t(`${action}.action`)}
      variant={isHeld ? 'filled' : 'outline'}
      loading={isLoading}
      onPress={confirmChange}
    />
  );
}
