import type { InferType } from 'yup';
import { MAX_LENGTH, MAX_SURVEY_OPTION_COUNT, MIN_SURVEY_OPTION_COUNT } from '../common/limits';
import {
  createArraySchema,
  createBooleanSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  createTimestampSchema,
  createUuidSchema,
} from '../common/schemas';

/** Returns -1 if no label repeats. Ignores empty and mistyped labels, which have their own error. */
function findDuplicateIndex(labels: unknown[]): number {
  const keys = labels
    .slice(0, MAX_SURVEY_OPTION_COUNT)
    .map((label) => (typeof label === 'string' ? label.trim().toLowerCase().normalize() : ''));
  return keys.findIndex((key, index) => key !== '' && keys.indexOf(key) < index);
}

const questionSchema = createTextSchema(1, MAX_LENGTH.title);

const optionsSchema = createArraySchema(
  createTextSchema(1, MAX_LENGTH.surveyOption),
  MAX_SURVEY_OPTION_COUNT,
  'tooManyOptions',
)
  .min(MIN_SURVEY_OPTION_COUNT, createMessage('tooFewOptions', { min: MIN_SURVEY_OPTION_COUNT }))
  .test('unique', createMessage('duplicateOption'), (labels, { path, createError }) => {
    const index = findDuplicateIndex(labels ?? []);
    return index === -1 || createError({ path: `${path}[${index}]` });
  });

const settingsFields = {
  multiple: createBooleanSchema().optional(),
  /** Null means that the survey stays open. The form sends '' for a time it still has to be given. */
  closesAt: createStringSchema()
    .min(1, createMessage('required'))
    .concat(createTimestampSchema())
    .nullable()
    .optional(),
};

/** The `survey` part of a new post. */
export const newSurveySchema = createObjectSchema({
  question: questionSchema,
  options: optionsSchema,
  ...settingsFields,
});
export type NewSurvey = InferType<typeof newSurveySchema>;

/** The `survey` part of an edit. */
export const surveyChangesSchema = createObjectSchema({
  question: questionSchema.optional(),
  options: optionsSchema.optional(),
  ...settingsFields,
});
export type SurveyChanges = InferType<typeof surveyChangesSchema>;

export const voteSchema = createObjectSchema({
  optionIds: createArraySchema(createUuidSchema(), MAX_SURVEY_OPTION_COUNT, 'tooManyOptions').min(
    1,
    createMessage('voteEmpty'),
  ),
});
