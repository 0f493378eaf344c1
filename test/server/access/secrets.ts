import { MEMBER_ROLES, type Role } from './roles';
import type { Scene } from './scene';

/** A substring of any string, or a predicate on any object, at any depth of a payload. */
type Marker = string | ((value: ReturnType<typeof JSON.parse>) => boolean);
type Secret = [audience: readonly Role[], ...markers: Marker[]];

const TALLY_KEYS = ['votes', 'percent', 'voterCount'];
const ANSWER_DETAIL_KEYS = [
  'score',
  'feedback',
  'gradedBy',
  'gradedAt',
  'late',
  'submittedAt',
  'revision',
];

/** Returns the text of a post, answer or message, and the ids and names of its files. */
function getContentMarkers({ body, text, attachments = [] }: Scene['post']): Marker[] {
  return [body ?? text, ...attachments.flatMap(({ id, fileName }) => [id, fileName])];
}

/** Returns what the scene holds that some role must never receive, with the roles that may. */
export function listSecrets(scene: Scene): Record<string, Secret> {
  const { forum, gradedAnswer } = scene;
  return {
    passwordHash: [[], '$argon2'],
    deletedAccount: [[], scene.deleted.name, scene.deleted.email, scene.deletedAvatar.id],
    studentEmail: [['student', 'teacher'], scene.student.email],
    ownerEmail: [['owner', 'teacher'], scene.owner.email],
    otherEmails: [['teacher'], scene.classmate.email, scene.applicant.email, scene.teacher.email],
    formerMemberEmail: [['removed'], scene.removed.email],
    strangerProfile: [['stranger'], scene.stranger.id, scene.stranger.email],

    className: [[...MEMBER_ROLES, 'pending'], forum.name],
    classDetails: [MEMBER_ROLES, forum.description, (value) => value.joinCode === forum.joinCode],
    memberNames: [MEMBER_ROLES, scene.student.name, scene.teacher.name, scene.owner.name],
    studentId: [['teacher'], scene.rosterEntry.studentId],
    invitation: [['student'], scene.invitingClass.name],
    joinRequests: [['teacher', 'owner'], scene.applicant.name, (value) => value.requestCount > 0],

    post: [MEMBER_ROLES, ...getContentMarkers(scene.post)],
    formerMemberPosts: [
      MEMBER_ROLES,
      ...getContentMarkers(scene.formerMemberPost),
      scene.formerMemberAssignment.assignment.title,
    ],
    comment: [MEMBER_ROLES, scene.comment.body],
    deletedPost: [[], ...getContentMarkers(scene.deletedPost), scene.deletedPostComment.body],
    event: [MEMBER_ROLES, scene.eventPost.event.title, scene.eventPost.event.location],
    survey: [MEMBER_ROLES, scene.surveyPost.survey.question],
    tally: [
      ['student'],
      (value) => TALLY_KEYS.some((key) => key in value),
      (value) => value.myOptionIds?.length > 0,
    ],

    assignment: [MEMBER_ROLES, scene.openAssignment.assignment.title],
    studentAnswer: [['student', 'teacher'], ...getContentMarkers(scene.studentAnswer)],
    formerMemberAnswer: [['teacher'], ...getContentMarkers(scene.formerMemberAnswer)],
    supersededAnswer: [['teacher'], ...getContentMarkers(scene.supersededAnswer)],
    sharedAnswer: [MEMBER_ROLES, ...getContentMarkers(gradedAnswer)],
    grade: [
      ['teacher'],
      gradedAnswer.feedback,
      (value) => value.score === gradedAnswer.score,
      (value) => value.id === gradedAnswer.id && ANSWER_DETAIL_KEYS.some((key) => key in value),
    ],
    extensionReason: [['student', 'teacher'], scene.studentExtension.request.reason],
    lateAssignmentAnswer: [
      ['student', 'teacher'],
      ...getContentMarkers(scene.lateAssignmentAnswer),
    ],
    lecturerAssignmentAnswer: [
      ['lecturer', 'teacher'],
      ...getContentMarkers(scene.lecturerAssignmentAnswer),
    ],

    conversation: [['student'], scene.conversation.id, scene.receivedMessage.text],
    sentMessage: [['student'], ...getContentMarkers(scene.sentMessage)],
    deletedMessage: [[], ...getContentMarkers(scene.deletedMessage)],
    formerConversation: [['removed'], scene.formerConversation.id, scene.formerMessage.text],
    upload: [['student'], scene.upload.fileName],
  };
}

/** Returns `value`, and every key and value that it holds at any depth. */
function listNestedValues(value: unknown): unknown[] {
  if (Buffer.isBuffer(value)) return [value.toString()];
  if (typeof value !== 'object' || value === null) return [value];
  const entries = value instanceof Headers ? [...value] : Object.entries(value);
  return [value, ...entries.flat().flatMap(listNestedValues)];
}

/** Returns the names of the secrets that `payload` holds. */
export function findSecrets(secrets: Record<string, Secret>, payload: unknown) {
  const values = listNestedValues(payload);
  const text = values.filter((value) => typeof value === 'string').join('\n');
  const objects = values.filter((value) => typeof value === 'object' && value !== null);
  const containsMarker = (marker: Marker) =>
    typeof marker === 'string' ? text.includes(marker) : objects.some(marker);
  return Object.entries(secrets)
    .filter(([, [, ...markers]]) => markers.some(containsMarker))
    .map(([name]) => name);
}
