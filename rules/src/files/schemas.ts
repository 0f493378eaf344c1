import { MAX_LENGTH } from '../common/limits';
import {
  clientIdSchema,
  createEnumSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
} from '../common/schemas';

// Bidirectional controls can disguise an extension, for example as "notes\u202Efdp.js".
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

/** Makes `fileName` safe as one segment of a path or URL. */
function sanitizeFileName(fileName: string): string {
  const visibleName = fileName.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  return /^\.*$/.test(visibleName) ? '_' : visibleName.replace(/[/\\]/g, '_');
}

/** The text fields of a multipart upload. */
export const uploadFieldsSchema = createObjectSchema({
  fileName: createTextSchema(1, MAX_LENGTH.fileName).transform(sanitizeFileName),
  /** The size that the client expects the server to receive. */
  sizeBytes: createStringSchema().matches(/^\d+$/, createMessage('invalidValue')).optional(),
  clientId: clientIdSchema,
});

export const signedLinkQuerySchema = createObjectSchema({
  expires: createStringSchema(),
  signature: createStringSchema(),
  disposition: createEnumSchema(['attachment']).optional(),
});
