import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedForum } from '../../hooks/useCachedForum';
import { SwitchRow } from '../ui/SwitchRow';

interface AnonymousSwitchProps {
  forumId: string;
  /** Whether the viewer may stay anonymous whatever the class's setting. */
  isExempt?: boolean;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function AnonymousSwitch({
  forumId,
  isExempt = false,
  ...switchProps
}: AnonymousSwitchProps): ReactElement | null {
  const { t } = useTranslation('questions');
  const forum = useCachedForum(forumId);
  const isAllowed = forum?.allowsAnonymous || isExempt;
  // An anonymous draft keeps its switch, so that only its author can put a name to it.
  if (!isAllowed && !switchProps.value) return null;
  return (
    <SwitchRow
      {...switchProps}
      icon="incognito"
      label={t('anonymous.label')}
      description={t(forum && !isAllowed ? 'anonymous.turnedOff' : 'anonymous.description')}
    />
  );
}
