import { addDays, endOfDay } from 'date-fns';
import { gradeAnswer } from '../../server/src/actions/assignments/gradeAnswer';
import { handInAnswer } from '../../server/src/actions/assignments/handInAnswer';
import { grantExtension } from '../../server/src/actions/extensions/extensions';
import { requestExtension } from '../../server/src/actions/extensions/requests';
import { createComment } from '../../server/src/actions/posts/comments';
import { createPost } from '../../server/src/actions/posts/posts';
import { uploadFile, uploadPdf } from './demoFiles';
import type { DemoUsers } from './demoUsers';

const PYTHON_SOURCE = `def find_distances(vertices, edges, source):
    distances = {vertex: float("inf") for vertex in vertices}
    distances[source] = 0
    for _ in range(len(vertices) - 1):
        for start, end, weight in edges:
            distances[end] = min(distances[end], distances[start] + weight)
    return distances
`;

function getDueTime(daysFromNow: number): string {
  return endOfDay(addDays(new Date(), daysFromNow)).toISOString();
}

export async function seedEndedAssignment(users: DemoUsers, forumId: string): Promise<void> {
  const { mara, jun, amira, diego, olena } = users;
  const post = await createPost(mara.getContext(24 * 12), forumId, {
    kind: 'assignment',
    body: 'Show that building a binary heap bottom-up takes linear time.',
    assignment: { title: 'Problem set 3', dueAt: getDueTime(-4), maxScore: 100 },
  });
  const answers = [
    [amira, 'Most nodes sit near the leaves, so the sift-down costs sum to at most 2n.', 92],
    [jun, 'I charge each swap to a distinct edge of the tree, and there are n − 1 edges.', 85],
    [diego, 'By induction on the height of the heap; the details are in the PDF.', null],
    [olena, 'The sum of all node heights is less than n, which bounds the swaps.', null],
  ] as const;
  for (const [student, text, score] of answers) {
    const attachmentIds = [await uploadPdf(student, 'set-3.pdf', 'Answers to problem set 3')];
    const { id } = await handInAnswer(student.getContext(24 * 6), post.id, { text, attachmentIds });
    if (score === null) continue;
    const context = mara.getContext(48);
    const { revision } = await context.db.models.Answer.findByPk(id, { rejectOnEmpty: true });
    const feedback = 'A clear argument. State the base case next time.';
    await gradeAnswer(context, id, { score, feedback, revision });
  }
}

export async function seedOpenAssignment(users: DemoUsers, forumId: string): Promise<void> {
  const { mara, jun, amira } = users;
  const post = await createPost(mara.getContext(2), forumId, {
    kind: 'assignment',
    body: 'Shortest paths this week. Solve exercises 1–5 and show your working.',
    attachmentIds: [await uploadPdf(mara, 'problem-set-4.pdf', 'Problem set 4')],
    assignment: { title: 'Problem set 4', dueAt: getDueTime(6), maxScore: 100, holdScores: true },
  });
  await createComment(jun.getContext(1.5), post.id, {
    body: 'May weights be negative in exercise 3?',
  });
  await createComment(mara.getContext(1), post.id, {
    body: 'Yes, but you may assume that there is no negative cycle.',
  });
  await grantExtension(mara.getContext(1), post.id, users.olena.id, { dueAt: getDueTime(8) });
  await requestExtension(users.diego.getContext(0.75), post.id, {
    dueAt: getDueTime(9),
    reason: 'I’m away with the university rowing team until the day after it’s due.',
  });
  await handInAnswer(amira.getContext(0.5), post.id, {
    text: 'Exercises 1–5 are in the PDF.',
    attachmentIds: [
      await uploadPdf(amira, 'benali-set-4.pdf', 'Answers to problem set 4'),
      await uploadFile(amira, 'bellman_ford.py', 'text/x-python', Buffer.from(PYTHON_SOURCE)),
    ],
  });
}
