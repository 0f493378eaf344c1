import * as yup from 'yup';
import type { ErrorCode, ErrorDetail } from '../errors/types';
import { isTimestamp, isUuid, UUID_PATTERN } from './formats';
import { MAX_ATTACHMENT_COUNT } from './limits';
import { countCharacters, isStorableText } from './text';

// Each builder returns a required schema; chain .optional() or .nullable() to relax it.
// validateInput runs the tests on the raw value and applies the transforms afterwards.
// The jsonSchema metadata states a custom test for the OpenAPI description.

/** Builds a yup message that stays structured until it is translated for display. */
export function createMessage(code: ErrorCode, values?: ErrorDetail['values']): () => ErrorDetail {
  return () => ({ code, values });
}

const invalidValueMessage = createMessage('invalidValue');

/** Wraps a predicate so that it passes absent values, which .defined() and .nullable() check. */
export function skipAbsent<Value>(
  isValid: (value: Value) => boolean,
): (value: Value | null | undefined) => boolean {
  return (value) => value === undefined || value === null || isValid(value);
}

/** A string that is stored exactly as it was sent. */
export function createStringSchema(): yup.StringSchema<string> {
  return yup
    .string()
    .typeError(invalidValueMessage)
    .defined()
    .test('storable', createMessage('invalidCharacters'), skipAbsent(isStorableText));
}

/** Trimmed text of minLength to maxLength code points. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  getLength: (text: string) => number = countCharacters,
): yup.StringSchema<string> {
  return createStringSchema()
    .test(
      'minLength',
      minLength === 1 ? createMessage('required') : createMessage('tooShort', { min: minLength }),
      skipAbsent((text) => getLength(text) >= minLength),
    )
    .test(
      'maxLength',
      createMessage('tooLong', { max: maxLength }),
      skipAbsent((text) => getLength(text) <= maxLength),
    )
    .meta({ jsonSchema: { minLength, maxLength } })
    .transform((text: string | null) => text && text.trim());
}

export function createUuidSchema(): yup.StringSchema<string> {
  return createStringSchema()
    .test('uuid', invalidValueMessage, skipAbsent(isUuid))
    .meta({ jsonSchema: { pattern: UUID_PATTERN.source } })
    .transform((id: string | null) => id && id.toLowerCase());
}

/** An ISO 8601 date-time, normalised to UTC. */
export function createTimestampSchema(): yup.StringSchema<string> {
  return createStringSchema()
    .test('timestamp', createMessage('invalidTimestamp'), skipAbsent(isTimestamp))
    .meta({ jsonSchema: { format: 'date-time' } })
    .transform((timestamp: string | null) => timestamp && new Date(timestamp).toISOString());
}

export function createEnumSchema<Value extends string>(
  allowedValues: readonly Value[],
): yup.StringSchema<Value> {
  return createStringSchema().oneOf(
    allowedValues,
    createMessage('invalidChoice', { choices: allowedValues.join(', ') }),
  ) as yup.StringSchema<Value>;
}

export function createIntegerSchema(min: number, max: number): yup.NumberSchema<number> {
  const message = createMessage('integerOutOfRange', { min, max });
  return yup
    .number()
    .typeError(message)
    .defined()
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function createBooleanSchema(): yup.BooleanSchema<boolean> {
  return yup.boolean().typeError(invalidValueMessage).defined();
}

/** The items of an array longer than `maxItemCount` are not validated, which bounds the work. */
export function createArraySchema<Item>(
  itemSchema: yup.ISchema<Item>,
  maxItemCount: number,
  tooManyCode: ErrorCode,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup
    .array(itemSchema)
    .typeError(invalidValueMessage)
    .defined()
    .max(maxItemCount, createMessage(tooManyCode, { max: maxItemCount }))
    .when(([items], schema) =>
      items?.length > maxItemCount ? schema.clone({ ...schema.spec, recursive: false }) : schema,
    );
}

/** An object whose undeclared keys are dropped. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- yup does not export this type
export function createObjectSchema<Shape extends yup.ObjectShape>(shape: Shape) {
  return (
    yup
      .object(shape)
      .typeError(invalidValueMessage)
      .default(undefined)
      .defined()
      // yup's stripUnknown throws on keys inherited from Object.prototype, such as "constructor".
      .transform((value: object | null, _original: unknown, schema: yup.AnyObjectSchema) => {
        const isDeclared = ([key]: [string, unknown]): boolean => Object.hasOwn(schema.fields, key);
        return value && Object.fromEntries(Object.entries(value).filter(isDeclared));
      })
  );
}

export const idParamsSchema = createObjectSchema({ id: createUuidSchema() });

/** The idempotency key of a create request. */
export const clientIdSchema = createUuidSchema().optional();

export const attachmentIdsSchema = createArraySchema(
  createUuidSchema(),
  MAX_ATTACHMENT_COUNT,
  'tooManyAttachments',
).optional();
