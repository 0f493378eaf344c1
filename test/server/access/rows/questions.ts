import { targetResource, type AccessRow } from '../requests';
import { allowOnly, MEMBERS, TEACHER } from '../roles';

const OTHER_MEMBERS = allowOnly('lecturer', 'teacher', 'owner');

const mark = { marked: true };
const question = { kind: 'question', body: 'Is the exam open book?', anonymous: true };

export const questionRows: AccessRow[] = [
  ['POST /forums/:id/posts for an anonymous question', MEMBERS, targetResource('forum', question)],
  [
    'GET /forums/:id/similar-questions',
    MEMBERS,
    ({ forum }) => ({ params: { id: forum.id }, query: { q: 'Dijkstra' } }),
  ],
  ['PUT /posts/:id/same-question', OTHER_MEMBERS, targetResource('questionPost', mark)],
  ['PUT /comments/:id/helpful', OTHER_MEMBERS, targetResource('reply', mark)],
  ['PUT /comments/:id/endorsed', TEACHER, targetResource('reply', mark)],
  ['PUT /comments/:id/accepted', allowOnly('student'), targetResource('reply', mark)],
  ['PUT /forums/:id/anonymity', TEACHER, targetResource('forum', { allowsAnonymous: true })],
];
