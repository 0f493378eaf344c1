import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

interface SurveyRecord extends RecordOf<SurveyRecord> {
  postId: string;
  question: string;
  multiple: boolean;
  closesAt: Date | null;
  revision: CreationOptional<number>;
  voterCount: CreationOptional<number>;
}

interface SurveyOptionRecord extends RecordOf<SurveyOptionRecord> {
  id: CreationOptional<string>;
  postId: string;
  position: number;
  label: string;
}

export interface SurveyModels {
  Survey: ModelStatic<SurveyRecord>;
  SurveyOption: ModelStatic<SurveyOptionRecord>;
}

export function defineSurveyModels(sequelize: Sequelize): SurveyModels {
  return {
    Survey: sequelize.define<SurveyRecord>('survey', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      question: DataTypes.TEXT,
      multiple: DataTypes.BOOLEAN,
      closesAt: DataTypes.DATE,
      revision: DataTypes.INTEGER,
      voterCount: DataTypes.INTEGER,
    }),
    SurveyOption: sequelize.define<SurveyOptionRecord>('surveyOption', {
      id: createIdColumn(),
      postId: DataTypes.UUID,
      position: DataTypes.INTEGER,
      label: DataTypes.TEXT,
    }),
  };
}
