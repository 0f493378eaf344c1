import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { createSession } from '../../server/src/actions/accounts/sessions';
import { presentOwnUser } from '../../server/src/presenters/users';
import { createApiClient } from './apiClient';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';
// Verification costs what the stored hash specifies, and tests make hundreds of sign-in attempts.
const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@uni.example`;
}

/** Inserts a verified account, and returns its fields together with a signed-in API client. */
export async function createUser(server: TestServer, attributes = {}) {
  const context = server.createContext();
  const record = await server.db.models.User.create({
    name: 'Jun Lindqvist',
    email: generateEmail(),
    role: 'student',
    language: 'en',
    passwordHash,
    createdAt: context.now,
    ...attributes,
  });
  const token = await createSession(context, record.id);
  const user = presentOwnUser(record);
  return { ...user, user, token, ...createApiClient(server.url, token) };
}

export function createStudent(server: TestServer, name = 'Jun Lindqvist') {
  return createUser(server, { name });
}

export function createStudents(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => createStudent(server)));
}

export function createLecturer(server: TestServer, name = 'Mara Okafor') {
  return createUser(server, { name, role: 'lecturer' });
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;
