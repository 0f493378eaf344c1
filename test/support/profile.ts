import { requireSuccess } from './apiClient';
import { createSamplePhoto, uploadFile } from './files';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Uploads a photo as the user's avatar, and returns its attachment id and URL. */
export async function setAvatar(user: TestUser) {
  const { id } = await uploadFile(user, await createSamplePhoto());
  const { avatarUrl } = await requireSuccess(user.patch('/me', { avatarId: id }));
  return { id, avatarUrl };
}

/** Deletes the user's account, and waits for the erasure and the jobs that it queues. */
export async function deleteAccount(server: TestServer, user: TestUser, input?: object) {
  await requireSuccess(user.delete('/me', input));
  await server.waitForJobs();
}
