import { isEmailAddress } from '../accounts/schemas';
import { MAX_LENGTH } from '../common/limits';
import {
  createArraySchema,
  createIntegerSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  createUuidSchema,
  skipAbsent,
} from '../common/schemas';
import { MAX_SHEET_COLUMN_COUNT } from './limits';

function normalizeDomain(domain: string): string {
  return domain.trim().replace(/^@/, '').toLowerCase();
}

function isDomainOrEmpty(text: string): boolean {
  const domain = normalizeDomain(text);
  return domain === '' || isEmailAddress(`login@${domain}`);
}

/** The domain that completes bare logins. An empty value means none. */
const loginDomainSchema = createTextSchema(0, MAX_LENGTH.email)
  .test('domain', createMessage('invalidLoginDomain'), skipAbsent(isDomainOrEmpty))
  .transform(normalizeDomain)
  .optional();

const columnIndexSchema = createIntegerSchema(0, MAX_SHEET_COLUMN_COUNT - 1);
const columnOverrideSchema = columnIndexSchema.nullable().optional();

export const rosterColumnsSchema = createObjectSchema({
  email: columnOverrideSchema,
  name: columnOverrideSchema,
  firstName: columnOverrideSchema,
  lastName: columnOverrideSchema,
  studentId: columnOverrideSchema,
});

/** The text fields of a multipart roster. */
export const rosterFieldsSchema = createObjectSchema({
  /** Pasted text, sent in place of the file. */
  text: createStringSchema().optional(),
  domain: loginDomainSchema,
  /** JSON that matches rosterColumnsSchema. */
  columns: createStringSchema().optional(),
});

export const columnPairsSchema = createArraySchema(
  createObjectSchema({ postId: createUuidSchema(), columnIndex: columnIndexSchema }),
  MAX_SHEET_COLUMN_COUNT,
  'invalidValue',
).min(1, createMessage('pairsRequired'));

export const fillInPreviewFieldsSchema = createObjectSchema({ domain: loginDomainSchema });

export const fillInFieldsSchema = createObjectSchema({
  domain: loginDomainSchema,
  /** JSON that matches columnPairsSchema. */
  pairs: createStringSchema(),
});
