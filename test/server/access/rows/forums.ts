import { targetResource, type AccessRow, type BuildRequest } from '../requests';
import {
  HIDDEN,
  MEMBERS,
  MODERATORS,
  NO_MEMBER,
  OWNER,
  refuseSignedIn,
  SIGNED_IN,
  TEACHER,
} from '../roles';
import type { Scene } from '../scene';

function targetMember(userName: keyof Scene, body?: object): BuildRequest {
  return (scene) => ({ params: { id: scene.forum.id, userId: scene[userName].id }, body });
}

const MEMBER_PATH = '/forums/:id/members/:userId';

export const forumRows: AccessRow[] = [
  ['GET /forums', SIGNED_IN, () => ({})],
  ['GET /forums/search', SIGNED_IN, ({ publicForum }) => ({ query: { q: publicForum.name } })],
  [
    'GET /forums/search for a private class',
    SIGNED_IN,
    ({ forum }) => ({ query: { q: forum.name } }),
  ],
  ['POST /forums', SIGNED_IN, () => ({ body: { type: 'discussion', name: 'Chess club' } })],
  [
    'POST /forums for a class',
    { ...SIGNED_IN, student: 403 },
    () => ({ body: { type: 'class', name: 'Compilers', courseCode: 'CS 340' } }),
  ],
  ['GET /forums/:id', MEMBERS, targetResource('forum')],
  ['GET /forums/:id of a public forum', refuseSignedIn(403), targetResource('publicForum')],
  ['PATCH /forums/:id', OWNER, targetResource('forum', { name: 'Algorithms II' })],
  [
    'PATCH /forums/:id to make a class public',
    NO_MEMBER,
    targetResource('forum', { visibility: 'public' }),
  ],
  ['POST /forums/:id/join-code', OWNER, targetResource('forum')],
  ['PUT /forums/:id/archive', TEACHER, targetResource('forum')],
  ['DELETE /forums/:id/archive', TEACHER, targetResource('forum')],
  ['PUT /forums/:id/read', MEMBERS, targetResource('forum', { sequence: 1 })],

  [
    'POST /memberships',
    SIGNED_IN,
    ({ forum }) => ({ body: { joinCode: forum.joinCode } }),
    'className',
  ],
  [
    'POST /memberships by the id of a public forum',
    SIGNED_IN,
    ({ publicForum }) => ({ body: { forumId: publicForum.id } }),
  ],
  [
    'POST /memberships by the id of a private class',
    HIDDEN,
    ({ forum }) => ({ body: { forumId: forum.id } }),
  ],
  ['GET /memberships/pending', SIGNED_IN, () => ({})],
  ['GET /forums/:id/members', MEMBERS, targetResource('forum')],
  ['GET /forums/:id/members of a public forum', refuseSignedIn(403), targetResource('publicForum')],
  [
    'GET /forums/:id/members who are pending',
    MODERATORS,
    ({ forum }) => ({ params: { id: forum.id }, query: { status: 'pending' } }),
  ],
  ['GET /forums/:id/new-lecturers', TEACHER, targetResource('forum')],
  ['GET /forums/:id/leave-preview', MEMBERS, targetResource('forum')],

  [`PATCH ${MEMBER_PATH} to approve`, MODERATORS, targetMember('applicant', { status: 'active' })],
  [
    `PATCH ${MEMBER_PATH} to approve as co-lecturer`,
    TEACHER,
    targetMember('applicant', { status: 'active', teaches: true }),
  ],
  [
    `PATCH ${MEMBER_PATH} to appoint a member`,
    TEACHER,
    targetMember('lecturer', { teaches: true }),
  ],
  [`PATCH ${MEMBER_PATH} to appoint the owner`, TEACHER, targetMember('owner', { teaches: true })],
  [`PATCH ${MEMBER_PATH} to end teaching`, NO_MEMBER, targetMember('teacher', { teaches: false })],
  [
    `PATCH ${MEMBER_PATH} to approve oneself`,
    MODERATORS,
    ({ forum }, caller) => ({
      params: { id: forum.id, userId: caller.id },
      body: { status: 'active' },
    }),
  ],
  [`DELETE ${MEMBER_PATH} of a member`, MODERATORS, targetMember('classmate')],
  [`DELETE ${MEMBER_PATH} of an applicant`, MODERATORS, targetMember('applicant')],
  [`DELETE ${MEMBER_PATH} of the teacher`, TEACHER, targetMember('teacher')],
  [`DELETE ${MEMBER_PATH} of the owner`, OWNER, targetMember('owner')],
  // Leaving twice succeeds, so that a retry after a lost response shows no error.
  [
    `DELETE ${MEMBER_PATH} of oneself`,
    { ...SIGNED_IN, stranger: 404 },
    ({ forum }, caller) => ({ params: { id: forum.id, userId: caller.id } }),
  ],
];
