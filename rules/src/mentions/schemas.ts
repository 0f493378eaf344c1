import type { StringSchema } from 'yup';
import { createMessage, createTextSchema, skipAbsent } from '../common/schemas';
import { countCharacters } from '../common/text';
import { flattenMentions, listMentions } from './format';

const MAX_MENTION_COUNT = 20;

/** Like createTextSchema, but a mention counts as the `@Name` that its author sees. */
export function createMentionTextSchema(
  minLength: number,
  maxLength: number,
): StringSchema<string> {
  return createTextSchema(minLength, maxLength, (text) =>
    countCharacters(flattenMentions(text)),
  ).test(
    'mentionCount',
    createMessage('tooManyMentions', { max: MAX_MENTION_COUNT }),
    skipAbsent((text) => listMentions(text).length <= MAX_MENTION_COUNT),
  );
}
