import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';

const ERASED_ITEMS = [
  { key: 'profile', icon: 'account-outline' },
  { key: 'answers', icon: 'clipboard-text-outline' },
  { key: 'messages', icon: 'message-outline' },
  { key: 'responses', icon: 'poll' },
] as const;

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation('accounts');
  const isLecturer = useCurrentUser().role === 'lecturer';
  return (
    <>
      <Text>{t('deletion.message')}</Text>
      <SettingsGroup title={t('deletion.erased.title')}>
        {ERASED_ITEMS.map(({ key, icon }) => (
          <SettingsRow key={key} icon={icon} label={t(`deletion.erased.${key}`)} />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('deletion.kept.title')} hint={t('deletion.kept.hint')}>
        <SettingsRow icon="forum-outline" label={t('deletion.kept.posts')} />
        {isLecturer && <SettingsRow icon="school-outline" label={t('deletion.kept.grades')} />}
      </SettingsGroup>
    </>
  );
}
