import { ValidationError, type Schema } from 'yup';
import type { ErrorDetail, FieldErrors } from '../errors/types';

/** A schema whose `InferType` is `Value`. `Schema<Value>` itself does not match object schemas. */
export type InputSchema<Value> = Pick<Schema, 'validateSync' | 'cast' | 'describe'> & {
  __outputType: Value;
};

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fieldErrors: FieldErrors };

/** The field name reported when the input as a whole is invalid. */
const ROOT_FIELD = 'request';

function getErrorDetail(error: ValidationError): ErrorDetail {
  const message: unknown = error.errors[0];
  if (typeof message === 'object') return message as ErrorDetail;
  const isAbsent = error.type === 'optionality' || error.type === 'nullable';
  return { code: isAbsent ? 'required' : 'invalidValue' };
}

function collectFieldErrors(error: ValidationError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const fieldError of error.inner.length > 0 ? error.inner : [error]) {
    fieldErrors[fieldError.path || ROOT_FIELD] ??= getErrorDetail(fieldError);
  }
  return fieldErrors;
}

/** Validates `input` without type coercion, then returns its normalised value. */
export function validateInput<Value>(
  schema: InputSchema<Value>,
  input: unknown,
): ValidationResult<Value> {
  try {
    schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { isValid: false, fieldErrors: collectFieldErrors(error) };
  }
  return { isValid: true, value: schema.cast(input, { assert: false }) as Value };
}
