import type { Attachment } from '@quadside/rules/files/types';
import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export type AttachmentOwnerType = 'avatar' | 'post' | 'answerVersion' | 'message';

export interface AttachmentRecord extends RecordOf<AttachmentRecord> {
  /** Also the content's key in the file store. */
  id: string;
  uploaderId: string;
  clientId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Lower-case hexadecimal. */
  sha256: string;
  /** True if the content was detected as a type that a browser may display. */
  isInline: boolean;
  image: Attachment['image'];
  isClaimed: CreationOptional<boolean>;
  createdAt: Date;
}

interface AttachmentLinkRecord extends RecordOf<AttachmentLinkRecord> {
  ownerId: string;
  attachmentId: string;
  ownerType: AttachmentOwnerType;
  position: number;
}

export interface FileModels {
  Attachment: ModelStatic<AttachmentRecord>;
  AttachmentLink: ModelStatic<AttachmentLinkRecord>;
}

export function defineFileModels(sequelize: Sequelize): FileModels {
  return {
    Attachment: sequelize.define<AttachmentRecord>('attachment', {
      id: createIdColumn(),
      uploaderId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      fileName: DataTypes.TEXT,
      mimeType: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      sha256: DataTypes.TEXT,
      isInline: DataTypes.BOOLEAN,
      image: DataTypes.JSONB,
      isClaimed: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    }),
    AttachmentLink: sequelize.define<AttachmentLinkRecord>('attachmentLink', {
      ownerId: { type: DataTypes.UUID, primaryKey: true },
      attachmentId: { type: DataTypes.UUID, primaryKey: true },
      ownerType: DataTypes.TEXT,
      position: DataTypes.SMALLINT,
    }),
  };
}
