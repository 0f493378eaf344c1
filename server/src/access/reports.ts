import { canModerate } from '@quadside/rules/forums/permissions';
import { canReport } from '@quadside/rules/safety/permissions';
import type { UserContext } from '../context';
import { RequestError } from '../errors';
import { loadActiveMembership } from './forums';

export function assertCanReport({ viewer }: UserContext, authorId: string): void {
  if (!canReport(viewer.id, authorId)) throw new RequestError(403, 'reportingOwnContent');
}

export async function assertCanReviewReports(context: UserContext, forumId: string): Promise<void> {
  const membership = await loadActiveMembership(context, forumId);
  if (!canModerate(membership)) throw new RequestError(403, 'forbidden');
}
