import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

interface QueuedMailRecord extends RecordOf<QueuedMailRecord> {
  id: CreationOptional<string>;
  /** Lets erasure find mail by address, including mail from before the account existed. */
  recipientHash: string;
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
        recipientHash: DataTypes.TEXT,
        encryptedContent: DataTypes.BLOB,
        createdAt: DataTypes.DATE,
      },
      { tableName: 'queued_mails' },
    ),
  };
}
