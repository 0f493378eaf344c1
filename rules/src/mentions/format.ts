export interface Mention {
  userId: string;
  name: string;
}

/**
 * Matches `@[Mia Roth](user:<id>)`, and captures the name and the id. The server stores the name
 * empty and fills in the current one at each read. 160 UTF-16 units hold the longest name.
 */
export const MENTION_PATTERN =
  /@\[([^[\]\n]{0,160})\]\(user:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\)/g;

export function formatMention({ userId, name }: Mention): string {
  return `@[${name.replace(/[[\]\n]/g, '')}](user:${userId})`;
}

export function listMentions(text: string): Mention[] {
  return Array.from(text.matchAll(MENTION_PATTERN), ([, name = '', userId = '']) => ({
    userId,
    name,
  }));
}

export function getMentionedUserIds(text: string): string[] {
  return [...new Set(listMentions(text).map(({ userId }) => userId))];
}

export function replaceMentions(
  text: string,
  getReplacement: (mention: Mention) => string,
): string {
  return text.replace(MENTION_PATTERN, (_markup, name: string, userId: string) =>
    getReplacement({ userId, name }),
  );
}

/** Returns the text as it is read, with `@Mia Roth` for each mention. */
export function flattenMentions(text: string): string {
  return replaceMentions(text, ({ name }) => `@${name}`);
}

/** Returns the text as it is stored. */
export function removeMentionNames(text: string): string {
  return replaceMentions(text, ({ userId }) => formatMention({ userId, name: '' }));
}
