import { canSeeGradebook } from '@quadside/rules/gradebook/permissions';
import type { UserContext } from '../context';
import { RequestError } from '../errors';
import { loadActiveMembership } from './forums';

export async function authorizeGradebookRead(context: UserContext, forumId: string): Promise<void> {
  const membership = await loadActiveMembership(context, forumId);
  if (!canSeeGradebook(membership)) throw new RequestError(403, 'forbidden');
}
