import {
  formatMention,
  getMentionedUserIds,
  listMentions,
  removeMentionNames,
  replaceMentions,
} from '@quadside/rules/mentions/format';
import { getPostPreview } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import type { Context } from '../../context';
import { InvalidInputError } from '../../errors';

// Unicode reserves these 32 noncharacters for a program's internal use.
const FIRST_PLACEHOLDER_CODE = 0xfdd0;
const PLACEHOLDER_PATTERN = /[\ufdd0-\ufdef]/g;

/**
 * Returns `body` as it is stored. Refuses a mention of a non-member, whose name it would reveal,
 * unless `previousBody` already has it.
 */
export async function buildStoredBody(
  { db }: Context,
  forumId: string,
  body: string,
  previousBody = '',
): Promise<string> {
  const previousIds = getMentionedUserIds(previousBody);
  const newMentions = listMentions(body).filter(({ userId }) => !previousIds.includes(userId));
  if (newMentions.length > 0) {
    const members = await db.models.Membership.findAll({
      attributes: ['userId'],
      where: { forumId, status: 'active', userId: newMentions.map(({ userId }) => userId) },
    });
    const memberIds = members.map(({ userId }) => userId);
    const nonMember = newMentions.find(({ userId }) => !memberIds.includes(userId));
    if (nonMember) {
      const values = { name: nonMember.name };
      throw new InvalidInputError({ body: { code: 'mentionNotMember', values } });
    }
  }
  return removeMentionNames(body);
}

/** Each mention is one placeholder character while the text is truncated, so that none is split. */
export function buildStoredPreview(post: Post): string {
  const userIds = getMentionedUserIds(post.body);
  const body = replaceMentions(post.body, ({ userId }) =>
    String.fromCharCode(FIRST_PLACEHOLDER_CODE + userIds.indexOf(userId)),
  );
  // A title can spell a mention too, which buildStoredBody has not checked.
  const preview = getPostPreview({ ...post, body }).replaceAll('@[](', '@[] (');
  return preview.replace(PLACEHOLDER_PATTERN, (placeholder) => {
    const userId = userIds[placeholder.charCodeAt(0) - FIRST_PLACEHOLDER_CODE];
    // Removing a placeholder that the author typed could join its neighbours into a mention.
    return userId ? formatMention({ userId, name: '' }) : placeholder;
  });
}
