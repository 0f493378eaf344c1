import type { RosterEntry, RosterStatus } from '@quadside/rules/roster/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useDeleteRosterEntryMutation } from '../../store/api/rosterApi';
import type { StatusTone } from '../../styles/palettes';
import { useConfirmation } from '../ui/Confirmation';
import { Menu } from '../ui/Menu';
import { StatusPill } from '../ui/StatusPill';
import { RosterPersonRow } from './RosterPersonRow';

const STATUS_TONES: Record<RosterStatus, StatusTone> = {
  queued: 'muted',
  invited: 'accent',
  requested: 'warning',
  joined: 'success',
  removed: 'error',
  closed: 'muted',
};

interface RosterEntryRowProps {
  forumId: string;
  entry: RosterEntry;
  isEditable: boolean;
}

export const RosterEntryRow = memo(function RosterEntryRow({
  forumId,
  entry,
  isEditable,
}: RosterEntryRowProps): ReactElement {
  const { t } = useTranslation('roster');
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const [deleteRosterEntry] = useDeleteRosterEntryMutation();
  const { id: entryId, status } = entry;
  const name = entry.name ?? entry.email;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entry.deleteTitle', { name }),
      message: t(status === 'joined' ? 'entry.deleteMemberMessage' : 'entry.deleteMessage'),
      confirmLabel: t('entry.delete'),
      destructive: true,
    });
    if (isConfirmed) await deleteRosterEntry({ forumId, entryId }).unwrap().catch(showError);
  }

  return (
    <RosterPersonRow
      person={entry}
      titleAccessory={<StatusPill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      actions={
        isEditable && (
          <Menu
            label={t('entry.menu', { name })}
            title={name}
            tone="muted"
            items={[
              {
                label: t('entry.delete'),
                icon: 'account-minus-outline',
                destructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        )
      }
    />
  );
});
