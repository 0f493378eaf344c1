import { buildUploadForm } from '../../../support/files';
import { targetResource, type AccessRow, type BuildRequest } from '../requests';
import { EVERYONE, HIDDEN, MEMBER_ROLES, refuseEveryone, showOnlyTo, SIGNED_IN } from '../roles';
import type { Scene } from '../scene';

function targetFile(parentName: keyof Scene): BuildRequest {
  return (scene) => ({ params: { id: scene[parentName].attachments[0].id } });
}

/** Requests a file with the signature that was issued for the scene's `upload`. */
function buildSignedRequest({ signedLink }: Scene, { id, fileName }: Scene['upload']) {
  const query = Object.fromEntries(new URLSearchParams(signedLink.url.split('?')[1]));
  return { params: { id, fileName }, query };
}

const READ_ENDPOINTS = [
  'GET /attachments/:id',
  'GET /attachments/:id/thumbnail',
  'POST /attachments/:id/link',
];

/** A file is readable by exactly those who can read its parent, through each of READ_ENDPOINTS. */
const readVariants: AccessRow[] = [
  ['of a post', showOnlyTo(...MEMBER_ROLES), targetFile('post')],
  ['of a former member’s post', showOnlyTo(...MEMBER_ROLES), targetFile('formerMemberPost')],
  ['of a removed post', HIDDEN, targetFile('deletedPost')],
  ['of an answer', showOnlyTo('student', 'teacher'), targetFile('studentAnswer')],
  ['of an answer after the end', showOnlyTo(...MEMBER_ROLES), targetFile('gradedAnswer')],
  [
    'of an answer in the late period',
    showOnlyTo('student', 'teacher'),
    targetFile('lateAssignmentAnswer'),
  ],
  [
    'of an answer to the lecturer',
    showOnlyTo('lecturer', 'teacher'),
    targetFile('lecturerAssignmentAnswer'),
  ],
  ['of an earlier version', showOnlyTo('teacher'), targetFile('supersededAnswer')],
  ['of a message', showOnlyTo('student'), targetFile('sentMessage')],
  ['of a deleted message', HIDDEN, targetFile('deletedMessage')],
  ['of an unclaimed upload', showOnlyTo('student'), targetResource('upload')],
  ['of an avatar', SIGNED_IN, targetResource('avatar')],
  ['of a deleted account’s avatar', HIDDEN, targetResource('deletedAvatar')],
];

export const fileRows: AccessRow[] = [
  ['POST /attachments', SIGNED_IN, () => ({ body: buildUploadForm() })],
  ...READ_ENDPOINTS.flatMap((endpoint) =>
    readVariants.map(([variant, ...columns]): AccessRow => [`${endpoint} ${variant}`, ...columns]),
  ),
  ['GET /attachments/:id/text', showOnlyTo('student'), targetResource('textUpload')],
  [
    'GET /attachments/:id/signed/:fileName',
    EVERYONE,
    (scene) => buildSignedRequest(scene, scene.upload),
    'upload',
  ],
  [
    'GET /attachments/:id/signed/:fileName with another file’s signature',
    refuseEveryone(403),
    (scene) => buildSignedRequest(scene, scene.studentAnswer.attachments[0]),
  ],
];
