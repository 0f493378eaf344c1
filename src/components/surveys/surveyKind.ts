import { MIN_SURVEY_OPTION_COUNT } from '@quadside/rules/common/limits';
import type { PostKindDefinition } from '../posts/postKindDefinition';
import { SurveyEmbed } from './SurveyEmbed';
import { SurveyFields } from './SurveyFields';
import { SurveySection } from './SurveySection';

declare module '../posts/postKindDefinition' {
  interface ComposerValues {
    survey: {
      question: string;
      options: string[];
      multiple: boolean;
      /** Null while the close time is switched off, and '' until one is chosen. */
      closesAt: string | null;
    };
  }
}

const EMPTY_OPTIONS = Array<string>(MIN_SURVEY_OPTION_COUNT).fill('');

export const surveyKind: PostKindDefinition = {
  getInitialValues(editedPost) {
    const { question = '', options, multiple = false, closesAt = null } = editedPost?.survey ?? {};
    const labels = options?.map(({ label }) => label) ?? EMPTY_OPTIONS;
    return { survey: { question, options: labels, multiple, closesAt } };
  },
  buildRequestPart: ({ survey }) => survey,
  FieldsAboveBody: SurveyFields,
  FeedEmbed: SurveyEmbed,
  DetailSection: SurveySection,
};
