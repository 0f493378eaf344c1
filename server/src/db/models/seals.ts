import { DataTypes, type ModelStatic, type Sequelize } from 'sequelize';
import type { RecordOf } from './columns';

export interface AnswerSealRecord extends RecordOf<AnswerSealRecord> {
  postId: string;
  studentId: string;
  sealId: string;
  clientId: string | null;
  contentDigest: string;
  sealedAt: Date;
  expiresAt: Date;
  late: boolean;
}

export interface SealModels {
  AnswerSeal: ModelStatic<AnswerSealRecord>;
}

export function defineSealModels(sequelize: Sequelize): SealModels {
  return {
    AnswerSeal: sequelize.define<AnswerSealRecord>('answerSeal', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      studentId: { type: DataTypes.UUID, primaryKey: true },
      sealId: DataTypes.UUID,
      clientId: DataTypes.UUID,
      contentDigest: DataTypes.TEXT,
      sealedAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
      late: DataTypes.BOOLEAN,
    }),
  };
}
