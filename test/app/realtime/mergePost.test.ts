import { mergePost } from '../../../src/store/realtime/mergePost';
import { AS_GRADER, buildAssignmentPost } from '../assignments/fixtures';

const myAnswer = {
  submittedAt: new Date().toISOString(),
  late: false,
  attachmentCount: 0,
  score: 70,
};
const ENDED = { state: 'ended', closedAt: new Date().toISOString() } as const;
const REMOVED_POST = { ...buildAssignmentPost(), assignment: undefined, deleted: true };

test('an edit keeps the student’s answer and score', () => {
  const post = mergePost(buildAssignmentPost({ myAnswer }), buildAssignmentPost({ title: 'Quiz' }));
  expect(post.assignment).toMatchObject({ title: 'Quiz', myAnswer });
});

test('an edit keeps a grader’s rights', () => {
  const post = mergePost(buildAssignmentPost(AS_GRADER), buildAssignmentPost());
  expect(post.assignment).toMatchObject(AS_GRADER);
});

test.each([
  [myAnswer, { handInRefusal: 'assignmentEnded', answersRefusal: null }],
  [null, { handInRefusal: null, answersRefusal: 'availableAfterDeadline' }],
])(
  'ending with late answers allowed depends on the student’s own answer (%#)',
  (myAnswer, expected) => {
    const post = mergePost(
      buildAssignmentPost({ myAnswer }),
      buildAssignmentPost({ ...ENDED, allowLate: true }),
    );
    expect(post.assignment).toMatchObject(expected);
  },
);

test('an assignment that the server calls open is open whatever the device’s clock says', () => {
  const dueAt = new Date(Date.now() - 1_000).toISOString();
  const post = mergePost(buildAssignmentPost(), buildAssignmentPost({ dueAt, deadline: dueAt }));
  expect(post.assignment?.handInRefusal).toBeNull();
});

test('a removed assignment keeps the student’s score but not its title', () => {
  const post = mergePost(buildAssignmentPost({ myAnswer }), REMOVED_POST);
  expect(post.assignment).toMatchObject({
    title: '',
    myAnswer,
    handInRefusal: 'assignmentRemoved',
  });
});

test('a removed assignment leaves nothing to a student who never answered', () => {
  expect(mergePost(buildAssignmentPost(), REMOVED_POST).assignment).toBeUndefined();
});
