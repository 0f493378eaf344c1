import { validateInput, type InputSchema } from '@quadside/rules/common/validation';
import { InvalidInputError } from './errors';

/** Returns the normalised `input`, or throws a 400 that names each invalid field. */
export function parseInput<Value>(schema: InputSchema<Value>, input: unknown): Value {
  const result = validateInput(schema, input);
  if (!result.isValid) throw new InvalidInputError(result.fieldErrors);
  return result.value;
}
