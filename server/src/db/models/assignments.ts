import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { createIdColumn, type RecordOf } from './columns';

export interface AssignmentRecord extends RecordOf<AssignmentRecord> {
  postId: string;
  title: string;
  dueAt: Date;
  closedAt: Date | null;
  maxScore: number;
  allowLate: boolean;
  holdScores: boolean;
}

interface AnswerRecord extends RecordOf<AnswerRecord> {
  id: CreationOptional<string>;
  postId: string;
  studentId: string;
  latestVersionNumber: number;
  revision: number;
}

interface AnswerVersionRecord extends RecordOf<AnswerVersionRecord> {
  id: CreationOptional<string>;
  answerId: string;
  versionNumber: number;
  clientId: string | null;
  text: string;
  attachmentCount: number;
  submittedAt: Date;
  late: boolean;
  writtenAfterSeeingOthers: boolean;
}

interface GradeRecord extends RecordOf<GradeRecord> {
  versionId: string;
  revision: number;
  score: number | null;
  feedback: string | null;
  graderId: string;
  gradedAt: Date;
}

interface AnswerReaderRecord extends RecordOf<AnswerReaderRecord> {
  postId: string;
  userId: string;
  firstReadAt: Date;
}

export interface AssignmentModels {
  Assignment: ModelStatic<AssignmentRecord>;
  Answer: ModelStatic<AnswerRecord>;
  AnswerVersion: ModelStatic<AnswerVersionRecord>;
  Grade: ModelStatic<GradeRecord>;
  AnswerReader: ModelStatic<AnswerReaderRecord>;
}

export function defineAssignmentModels(sequelize: Sequelize): AssignmentModels {
  return {
    Assignment: sequelize.define<AssignmentRecord>('assignment', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      title: DataTypes.TEXT,
      dueAt: DataTypes.DATE,
      closedAt: DataTypes.DATE,
      maxScore: DataTypes.INTEGER,
      allowLate: DataTypes.BOOLEAN,
      holdScores: DataTypes.BOOLEAN,
    }),
    Answer: sequelize.define<AnswerRecord>('answer', {
      id: createIdColumn(),
      postId: DataTypes.UUID,
      studentId: DataTypes.UUID,
      latestVersionNumber: DataTypes.INTEGER,
      revision: DataTypes.INTEGER,
    }),
    AnswerVersion: sequelize.define<AnswerVersionRecord>('answerVersion', {
      id: createIdColumn(),
      answerId: DataTypes.UUID,
      versionNumber: DataTypes.INTEGER,
      clientId: DataTypes.UUID,
      text: DataTypes.TEXT,
      attachmentCount: DataTypes.INTEGER,
      submittedAt: DataTypes.DATE,
      late: DataTypes.BOOLEAN,
      writtenAfterSeeingOthers: DataTypes.BOOLEAN,
    }),
    Grade: sequelize.define<GradeRecord>('grade', {
      versionId: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.INTEGER, primaryKey: true },
      score: DataTypes.INTEGER,
      feedback: DataTypes.TEXT,
      graderId: DataTypes.UUID,
      gradedAt: DataTypes.DATE,
    }),
    AnswerReader: sequelize.define<AnswerReaderRecord>('answerReader', {
      postId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      firstReadAt: DataTypes.DATE,
    }),
  };
}
