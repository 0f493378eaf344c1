import type { AgendaItem, AgendaKind, AgendaState } from '@quadside/rules/agenda/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StatusTone } from '../../styles/palettes';
import { formatFacts } from '../../utils/formatFacts';
import { Avatar } from '../ui/Avatar';
import type { GlyphName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

const KIND_ICONS: Record<AgendaKind, GlyphName> = {
  assignment: 'clipboard-text-outline',
  event: 'calendar-outline',
  survey: 'poll',
};

const STATE_TONES: Record<AgendaState, StatusTone> = {
  toDo: 'warning',
  overdue: 'error',
  handedIn: 'success',
  going: 'success',
  notGoing: 'muted',
  voted: 'success',
};

interface AgendaRowProps {
  item: AgendaItem;
  timeText: string;
}

export const AgendaRow = memo(function AgendaRow({ item, timeText }: AgendaRowProps): ReactElement {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const { postId, kind, title, location, forumName, state } = item;
  return (
    <ListRow
      title={title}
      subtitle={formatFacts(timeText, location, forumName)}
      leading={<Avatar shape="square" icon={KIND_ICONS[kind]} />}
      trailing={state && <StatusPill label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
      onPress={() => navigation.navigate('Post', { postId })}
    />
  );
});
