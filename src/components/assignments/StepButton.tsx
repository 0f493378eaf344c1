import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

const ICONS = { previous: 'chevron-left', next: 'chevron-right' } as const;

interface StepButtonProps {
  direction: keyof typeof ICONS;
  /** Undefined at that end of the list. */
  onPress: (() => void) | undefined;
}

export function StepButton({ direction, onPress }: StepButtonProps): ReactElement {
  const { t } = useTranslation('assignments');
  return (
    <IconButton
      icon={ICONS[direction]}
      label={t(`answers.${direction}`)}
      disabled={!onPress}
      onPress={onPress}
    />
  );
}
