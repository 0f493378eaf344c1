import { requireSuccess } from './apiClient';
import type { TestUser } from './users';

export function blockUser(blocker: TestUser, user: { id: string }) {
  return requireSuccess(blocker.put(`/blocks/${user.id}`));
}

export function sendReport(
  reporter: TestUser,
  type: 'post' | 'comment' | 'message',
  target: { id: string },
  fields = {},
) {
  const report = { reason: 'spam', ...fields };
  return requireSuccess(reporter.put(`/${type}s/${target.id}/report`, report));
}

export async function listReportedContent(moderator: TestUser, forum: { id: string }) {
  return (await requireSuccess(moderator.get(`/forums/${forum.id}/reports`))).items;
}
