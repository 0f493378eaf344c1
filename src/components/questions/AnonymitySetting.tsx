import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useSetAnonymityMutation } from '../../store/api/questionsApi';
import { SwitchRow } from '../ui/SwitchRow';

interface AnonymitySettingProps {
  forum: Forum;
}

export function AnonymitySetting({ forum }: AnonymitySettingProps): ReactElement {
  const { t } = useTranslation('questions');
  const [setAnonymity] = useSetAnonymityMutation();
  const { value, submitInput } = useOptimisticUpdate<boolean, boolean>({
    savedValue: forum.allowsAnonymous,
    applyInput: (_value, allowsAnonymous) => allowsAnonymous,
    sendInput: (allowsAnonymous) => setAnonymity({ forumId: forum.id, allowsAnonymous }),
  });

  return (
    <SwitchRow
      icon="incognito"
      label={t('setting.label')}
      description={t('setting.description')}
      value={value}
      onValueChange={submitInput}
    />
  );
}
