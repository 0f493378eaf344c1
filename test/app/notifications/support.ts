import { HOUR_MS } from '@quadside/rules/common/durations';
import { NOTIFICATION_CATEGORIES } from '@quadside/rules/notifications/types';
import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, type AppStateStatus } from 'react-native';
import type { FakeServices } from '../../fakes/fakeServices';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildForum, createServicesWithForums, FORUM_ID } from '../forums/fixtures';
import { advanceTime } from '../support/renderApp';
import { LECTURER } from '../support/users';

export const TOGGLES_PATH = '/me/notification-toggles';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

export function setAgenda(services: FakeServices, items: unknown[]) {
  services.server.setResponse('GET /agenda', createPageResponse(items));
}

/** Services with the permission granted, for a member of one class. */
export function createNotifyingServices(toggles = {}) {
  const services = createServicesWithForums(buildForum());
  const defaults = Object.fromEntries(NOTIFICATION_CATEGORIES.map((category) => [category, true]));
  services.notifier.device.permission = 'granted';
  services.server.setResponse(`GET ${TOGGLES_PATH}`, { body: { ...defaults, ...toggles } });
  services.server.setResponse('GET /conversations', createPageResponse([]));
  services.server.setResponse('GET /notifications', { body: { items: [] } });
  setAgenda(services, []);
  return services;
}

export function buildUpcomingEvent(hourCount: number, postId: string = randomUUID()) {
  const startsAt = new Date(Date.now() + hourCount * HOUR_MS).toISOString();
  return {
    postId,
    forumId: FORUM_ID,
    forumName: 'Algorithms',
    kind: 'event',
    title: 'Study group',
    location: 'Library 3.02',
    startsAt,
    endsAt: startsAt,
    state: 'going',
  };
}

export function buildDelivery(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    senderId: LECTURER.id,
    sender: LECTURER,
    sequence: 1,
    changeNumber: 1,
    text: 'See you at five',
    attachments: [],
    createdAt: new Date().toISOString(),
    deleted: false,
    recipientUnreadCount: 1,
    recipientUnreadRevision: 1,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    category: 'posts',
    title: 'Algorithms',
    body: 'Mara Okafor: Lecture notes are up.',
    path: `posts/${randomUUID()}`,
    relatedPath: `forums/${FORUM_ID}`,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
