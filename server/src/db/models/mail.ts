import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

interface QueuedMailRecord extends RecordOf<QueuedMailRecord> {
  id: CreationOptional<string>;
  userId: string | null;
  /** The recipient, subject and text as JSON. */
  encryptedContent: Buffer;
  createdAt: Date;
}

export interface MailModels {
  QueuedMail: ModelStatic<QueuedMailRecord>;
}

export function defineMailModels(sequelize: Sequelize): MailModels {
  return {
    QueuedMail: sequelize.define<QueuedMailRecord>(
      'queuedMail',
      {
        id: createIdColumn(),
        userId: DataTypes.UUID,
        encryptedContent: DataTypes.BLOB,
        createdAt: DataTypes.DATE,
      },
      { tableName: 'queued_mails' },
    ),
  };
}
