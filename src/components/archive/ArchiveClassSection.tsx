import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ui/Confirmation';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { useSetArchived } from './useSetArchived';

interface ArchiveClassSectionProps {
  forum: Forum;
}

export function ArchiveClassSection({ forum }: ArchiveClassSectionProps): ReactElement {
  const { t } = useTranslation('archive');
  const requestConfirmation = useConfirmation();
  const setArchived = useSetArchived(forum.id);

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle', { name: forum.name }),
      message: t('confirmMessage'),
      confirmLabel: t('action'),
    });
    if (isConfirmed) await setArchived(true);
  }

  return (
    <SettingsGroup>
      <SettingsRow icon="archive-outline" label={t('action')} onPress={confirmArchiving} />
    </SettingsGroup>
  );
}
