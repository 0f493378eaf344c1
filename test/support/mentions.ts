import { formatMention } from '@quadside/rules/mentions/format';
import type { TestUser } from './users';

export function buildMention({ id, user }: TestUser, name = user.name) {
  return formatMention({ userId: id, name });
}
