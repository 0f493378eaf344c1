import type { RosterRow } from '@quadside/rules/sheets/types';
import type { ComponentProps, ReactElement } from 'react';
import { formatFacts } from '../../utils/formatFacts';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface RosterPersonRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'titleAccessory' | 'actions'
> {
  person: RosterRow;
}

export function RosterPersonRow({ person, ...rowProps }: RosterPersonRowProps): ReactElement {
  const { name, email, studentId } = person;
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={name ?? undefined} icon="account-outline" />}
      title={name ?? email}
      subtitle={name ? formatFacts(studentId, email) : studentId}
    />
  );
}
