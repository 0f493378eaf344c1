import { createForum } from '../../server/src/actions/forums/forums';
import { joinForum } from '../../server/src/actions/forums/memberships';
import { createPost } from '../../server/src/actions/posts/posts';
import { getForum } from '../../server/src/queries/forums/forums';
import { uploadGraphImage, uploadPdf } from './demoFiles';
import { addMembers, TERM_START_HOURS_AGO, type DemoUsers } from './demoUsers';
import { seedEndedAssignment, seedOpenAssignment } from './seedAssignments';
import { seedStudyGroup } from './seedEvents';
import { seedLectureNotes } from './seedLectureNotes';
import { seedPinnedPost } from './seedModeration';
import { seedQuestions } from './seedQuestions';
import { seedRoster } from './seedRosters';
import { seedClosedSurvey, seedOpenSurvey } from './seedSurveys';

export async function seedAlgorithmsClass(users: DemoUsers): Promise<void> {
  const { mara, ...students } = users;
  const forumId = await createForum(mara.getContext(TERM_START_HOURS_AGO), {
    type: 'class',
    name: 'Algorithms',
    courseCode: 'CS 201',
    description: 'Sorting, graphs and dynamic programming. Lectures on Monday and Thursday.',
  });
  await addMembers(forumId, mara, Object.values(students));
  await seedRoster(mara, forumId, Object.values(students));
  await createPost(mara.getContext(24 * 28), forumId, {
    kind: 'info',
    body: 'Welcome to Algorithms. Office hours are on Tuesdays at 14:00 in room 2.08.',
    attachmentIds: [await uploadPdf(mara, 'syllabus.pdf', 'CS 201 syllabus')],
  });
  await seedEndedAssignment(users, forumId);
  await seedPinnedPost(users, forumId);
  await createPost(users.noor.getContext(34), forumId, {
    kind: 'media',
    body: 'Here is the Dijkstra example from today’s lecture, for anyone who missed it.',
    attachmentIds: [await uploadGraphImage(users.noor)],
  });
  await seedLectureNotes(users, forumId);
  await seedQuestions(users, forumId);
  await seedStudyGroup(users, forumId);
  await seedOpenSurvey(users, forumId);
  await seedOpenAssignment(users, forumId);
}

export async function seedDatabasesClass(users: DemoUsers): Promise<void> {
  const { mara, jun, olena, tom } = users;
  const forumId = await createForum(mara.getContext(TERM_START_HOURS_AGO), {
    type: 'class',
    name: 'Databases',
    courseCode: 'CS 240',
    description: 'The relational model, SQL, indexes and transactions.',
  });
  await addMembers(forumId, mara, [jun, olena]);
  await seedRoster(mara, forumId, [jun, olena, users.amira]);
  const { joinCode } = await getForum(mara.getContext(0), forumId);
  await joinForum(tom.getContext(3), { joinCode });
  await seedClosedSurvey(users, forumId);
  await createPost(mara.getContext(50), forumId, {
    kind: 'info',
    body: 'Next week’s lab moves to room 1.12. Bring a laptop with PostgreSQL on it.',
  });
}
