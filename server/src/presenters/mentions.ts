import { flattenMentions, formatMention, replaceMentions } from '@quadside/rules/mentions/format';
import type { Context } from '../context';
import { getDeletedUserName } from './users';

/** `text` is a result of the SQL function expand_mentions, where only deleted users lack a name. */
export function presentMentions(context: Context, text: string): string {
  return replaceMentions(text, ({ userId, name }) =>
    formatMention({ userId, name: name || getDeletedUserName(context) }),
  );
}

export function presentMentionsAsText(context: Context, text: string): string {
  return flattenMentions(presentMentions(context, text));
}
