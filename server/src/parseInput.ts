import { validateInput, type InputSchema } from '@quadside/rules/common/validation';
import { InvalidInputError } from './errors';

/** Returns the normalised `input`, or throws a 400 that names each invalid field. */
export function parseInput<Value>(schema: InputSchema<Value>, input: unknown): Value {
  const result = validateInput(schema, input);
  if (!result.isValid) throw new InvalidInputError(result.fieldErrors);
  return result.value;
}

/** Parses the JSON in the multipart field `fieldName`, and reports any error under that name. */
export function parseJsonField<Value>(
  fieldName: string,
  schema: InputSchema<Value>,
  json: string,
): Value {
  try {
    return parseInput(schema, JSON.parse(json));
  } catch (error) {
    const { code, options } =
      error instanceof InvalidInputError ? error : new InvalidInputError({});
    throw new InvalidInputError({ [fieldName]: { code, values: options.values } });
  }
}
