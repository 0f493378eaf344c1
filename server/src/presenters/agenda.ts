import type { AgendaItem } from '@quadside/rules/agenda/types';

export interface AgendaItemRow extends Omit<AgendaItem, 'startsAt' | 'endsAt'> {
  startsAt: Date;
  endsAt: Date;
}

export function presentAgendaItem(row: AgendaItemRow): AgendaItem {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}
