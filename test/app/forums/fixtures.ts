import type { Forum, Member } from '@quadside/rules/forums/types';
import { createFakeServices } from '../../fakes/fakeServices';
import { createPageResponse } from '../../fakes/scriptedServer';
import { LECTURER } from '../support/users';

export const FORUM_ID = '00000000-0000-4000-8000-0000000000f1';
export const TEACHING_OWNER = {
  role: 'owner',
  teaches: true,
  lastReadSequence: 0,
  muted: false,
} as const;

/** Builds a private class as an ordinary member sees it. */
export function buildForum(overrides: Partial<Forum> = {}): Forum {
  return {
    id: FORUM_ID,
    type: 'class',
    name: 'Algorithms',
    description: '',
    courseCode: 'CS 201',
    visibility: 'private',
    memberCount: 184,
    joinCode: 'K7QX4M',
    ownerId: LECTURER.id,
    createdAt: '2027-01-04T09:00:00.000Z',
    archivedAt: null,
    membership: { role: 'member', teaches: false, lastReadSequence: 0, muted: false },
    lastPostSequence: 0,
    unreadCount: 0,
    latestPostPreview: null,
    requestCount: 0,
    reportCount: 0,
    newLecturerCount: 0,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const userId = '00000000-0000-4000-8000-000000000003';
  return {
    forumId: FORUM_ID,
    userId,
    user: { id: userId, name: 'Noor Patel', avatarUrl: null },
    userRole: 'student',
    status: 'active',
    role: 'member',
    teaches: false,
    joinedAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

/** Scripts a server on which the user belongs to `forums`, none of which has posts. */
export function createServicesWithForums(...forums: Forum[]) {
  const services = createFakeServices();
  services.server.setResponse('GET /forums', createPageResponse(forums));
  services.server.setResponse('GET /memberships/pending', createPageResponse([]));
  for (const forum of forums) {
    services.server.setResponse(`GET /forums/${forum.id}`, { body: forum });
    services.server.setResponse(`GET /forums/${forum.id}/posts`, createPageResponse([]));
  }
  return services;
}
