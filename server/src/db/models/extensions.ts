import type { ExtensionRequestStatus } from '@quadside/rules/extensions/types';
import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import type { RecordOf } from './columns';

interface ExtensionRecord extends RecordOf<ExtensionRecord> {
  postId: string;
  userId: string;
  dueAt: Date;
  closedAt: Date | null;
}

interface ExtensionRequestRecord extends RecordOf<ExtensionRequestRecord> {
  postId: string;
  userId: string;
  clientId: string | null;
  dueAt: Date;
  reason: string;
  status: ExtensionRequestStatus;
  requestedAt: Date;
}

export interface ExtensionModels {
  Extension: ModelStatic<ExtensionRecord>;
  ExtensionRequest: ModelStatic<ExtensionRequestRecord>;
}

export function defineExtensionModels(sequelize: Sequelize): ExtensionModels {
  return {
    Extension: sequelize.define<ExtensionRecord>('extension', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      dueAt: DataTypes.DATE,
      closedAt: DataTypes.DATE,
    }),
    ExtensionRequest: sequelize.define<ExtensionRequestRecord>('extensionRequest', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      clientId: DataTypes.UUID,
      dueAt: DataTypes.DATE,
      reason: DataTypes.TEXT,
      status: DataTypes.TEXT,
      requestedAt: DataTypes.DATE,
    }),
  };
}
