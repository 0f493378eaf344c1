import {
  createArraySchema,
  createBooleanSchema,
  createObjectSchema,
  createTextSchema,
} from '../common/schemas';

export const MAX_FORMULA_LENGTH = 2_000;
export const MAX_FORMULA_COUNT = 300;

export const renderFormulasSchema = createObjectSchema({
  formulas: createArraySchema(
    createObjectSchema({
      tex: createTextSchema(1, MAX_FORMULA_LENGTH),
      display: createBooleanSchema(),
    }),
    MAX_FORMULA_COUNT,
    'tooManyFormulas',
  ),
});
