import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import type { RecordOf } from './columns';

interface EventRecord extends RecordOf<EventRecord> {
  postId: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: CreationOptional<string>;
  /** Maintained by a trigger on `rsvps`. */
  goingCount: CreationOptional<number>;
}

export interface EventModels {
  Event: ModelStatic<EventRecord>;
}

export function defineEventModels(sequelize: Sequelize): EventModels {
  return {
    Event: sequelize.define<EventRecord>('event', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      title: DataTypes.TEXT,
      startsAt: DataTypes.DATE,
      endsAt: DataTypes.DATE,
      location: DataTypes.TEXT,
      goingCount: DataTypes.INTEGER,
    }),
  };
}
