import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ui/Confirmation';
import { SettingsRow } from '../ui/SettingsRow';
import { useSetArchived } from './useSetArchived';

interface ArchiveClassRowProps {
  forum: Forum;
}

export function ArchiveClassRow({ forum }: ArchiveClassRowProps): ReactElement {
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

  return <SettingsRow icon="archive-outline" label={t('action')} onPress={confirmArchiving} />;
}
