import { randomInt } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@quadside/rules/forums/joinCodes';
import type { Context } from '../../context';

function pickCodeCharacter(): string {
  return JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
}

export async function generateUnusedJoinCode(context: Context): Promise<string> {
  const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, pickCodeCharacter).join('');
  const forumCount = await context.db.models.Forum.count({ where: { joinCode } });
  return forumCount === 0 ? joinCode : generateUnusedJoinCode(context);
}
