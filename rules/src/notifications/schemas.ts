import { LANGUAGES } from '../common/languages';
import {
  createBooleanSchema,
  createEnumSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTimestampSchema,
  skipAbsent,
} from '../common/schemas';
import { NOTIFICATION_TOGGLES } from './types';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const updateTogglesSchema = createObjectSchema(
  Object.fromEntries(NOTIFICATION_TOGGLES.map((name) => [name, createBooleanSchema().optional()])),
);

export const notificationsQuerySchema = createObjectSchema({ after: createTimestampSchema() });

export const timeZoneSchema = createObjectSchema({
  timeZone: createStringSchema().test(
    'timeZone',
    createMessage('invalidTimeZone'),
    skipAbsent(isTimeZone),
  ),
});

export const languageSchema = createObjectSchema({ language: createEnumSchema(LANGUAGES) });

export const unsubscribeQuerySchema = createObjectSchema({ signature: createStringSchema() });
