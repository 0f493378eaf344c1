import type { ReopeningDetails } from '@quadside/rules/assignments/types';
import { parseIntegerText } from '../../utils/parseIntegerText';
import type { PostKindDefinition } from '../posts/postKindDefinition';
import { AssignmentSettingsFields, AssignmentTitleField } from './AssignmentFields';
import { AssignmentSection } from './AssignmentSection';
import { AssignmentStatePill } from './AssignmentStatePill';
import { AssignmentStrip } from './AssignmentStrip';

declare module '../posts/postKindDefinition' {
  interface ComposerValues {
    assignment: {
      title: string;
      dueAt: string | null;
      maxScore: string;
      allowLate: boolean;
      holdScores: boolean;
    };
  }
}

const DEFAULT_VALUES = {
  title: '',
  dueAt: null,
  maxScore: 100,
  allowLate: false,
  holdScores: false,
};

export const assignmentKind: PostKindDefinition = {
  getInitialValues(editedPost) {
    const { title, dueAt, maxScore, allowLate, holdScores } =
      editedPost?.assignment ?? DEFAULT_VALUES;
    return {
      assignment: { title, dueAt, maxScore: String(maxScore), allowLate, holdScores },
    };
  },

  buildRequestPart: ({ assignment }) => ({
    ...assignment,
    maxScore: parseIntegerText(assignment.maxScore),
  }),

  canManage: (post) => post.assignment?.isGrader === true,

  resolveRefusedEdit({ error, changes, confirm, i18n }) {
    if (error.kind !== 'server' || error.code !== 'reopeningNotConfirmed') return undefined;
    const t = i18n.getFixedT(null, 'assignments');
    const names = (error.details as ReopeningDetails).students.map(({ name }) => name);
    const assignment = { ...changes.assignment, confirmReopening: true };
    return confirm({
      title: t('reopen.title'),
      message: t('reopen.message', { count: names.length, names: names.join(', ') }),
      confirmLabel: t('reopen.confirm'),
    }).then((isConfirmed) => (isConfirmed ? { ...changes, assignment } : null));
  },

  FieldsAboveBody: AssignmentTitleField,
  FieldsBelowBody: AssignmentSettingsFields,
  FeedEmbed: AssignmentStrip,
  DetailStatus: AssignmentStatePill,
  DetailSection: AssignmentSection,
};
