import { randomUUID } from 'node:crypto';
import type { Answer, Assignment } from '@quadside/rules/assignments/types';
import { addDuration, DAY_MS } from '@quadside/rules/common/durations';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPost } from '../posts/fixtures';
import { setPostResponses } from '../posts/support';
import { STUDENT } from '../support/users';

const POST_ID = randomUUID();
export const POST_PATH = `posts/${POST_ID}`;

export function buildAssignmentPost(overrides: Partial<Assignment> = {}) {
  const dueAt = addDuration(new Date(), 2 * DAY_MS).toISOString();
  const assignment: Assignment = {
    title: 'Problem set 4',
    dueAt,
    closedAt: null,
    maxScore: 100,
    allowLate: false,
    holdScores: false,
    state: 'open',
    deadline: dueAt,
    extension: null,
    isGrader: false,
    handInRefusal: null,
    answersRefusal: 'availableAfterDeadline',
    myAnswer: null,
    sealExpiresAt: null,
    ...overrides,
  };
  return buildPost({ id: POST_ID, kind: 'assignment', assignment });
}

export const AS_GRADER = {
  isGrader: true,
  handInRefusal: 'gradersDoNotHandIn',
  answersRefusal: null,
} as const;

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  return {
    id: randomUUID(),
    postId: POST_ID,
    student: STUDENT,
    text: 'Use Bellman–Ford.',
    attachments: [],
    versionNumber: 1,
    submittedAt: new Date().toISOString(),
    late: false,
    score: null,
    feedback: null,
    gradedBy: null,
    gradedAt: null,
    ...overrides,
  };
}

export function createServicesWithAssignment(overrides: Partial<Assignment> = {}) {
  const services = createFakeServices();
  setPostResponses(services.server, buildAssignmentPost(overrides));
  return services;
}
