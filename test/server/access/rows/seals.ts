import { targetResource, type AccessRow } from '../requests';
import { MEMBERS, refuseMembers } from '../roles';

const seal = {
  text: 'The proof is attached.',
  files: [{ fileName: 'proof.pdf', sizeBytes: 2048, sha256: 'ab'.repeat(32) }],
};

export const sealRows: AccessRow[] = [
  [
    'POST /posts/:id/answer/seal',
    { ...MEMBERS, teacher: 403 },
    targetResource('openAssignment', seal),
  ],
  [
    'POST /posts/:id/answer/seal after the end',
    { ...refuseMembers(409), teacher: 403 },
    targetResource('endedAssignment', seal),
  ],
];
