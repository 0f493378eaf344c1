import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

interface CalendarFeedRecord extends RecordOf<CalendarFeedRecord> {
  id: CreationOptional<string>;
  userId: string;
}

export interface AgendaModels {
  CalendarFeed: ModelStatic<CalendarFeedRecord>;
}

export function defineAgendaModels(sequelize: Sequelize): AgendaModels {
  return {
    CalendarFeed: sequelize.define<CalendarFeedRecord>('calendarFeed', {
      id: createIdColumn(),
      userId: DataTypes.UUID,
    }),
  };
}
