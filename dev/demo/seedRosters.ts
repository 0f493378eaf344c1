import { importRoster } from '../../server/src/actions/roster/rosterEntries';
import type { DemoUser } from './demoUsers';

const UNREGISTERED_STUDENTS = [
  { name: 'Åse Møller', email: 'ase.moller@uni.example' },
  { name: 'Zoë Bérard', email: 'zoe.berard@uni.example' },
];

/** Lists `students`, and two people who have no account. Those who are not members are invited. */
export async function seedRoster(
  teacher: DemoUser,
  forumId: string,
  students: DemoUser[],
): Promise<void> {
  const context = teacher.getContext(24);
  const users = await context.db.models.User.findAll({ order: ['name'] });
  const unlistedEmails = users
    .filter((user) => !students.some(({ id }) => id === user.id))
    .map(({ email }) => email);
  // Numbered before filtering, so that a person has the same student ID in every class.
  const rows = [...users, ...UNREGISTERED_STUDENTS]
    .map(({ name, email }, index) => ({ name, email, studentId: `00${4_120 + index}` }))
    .filter(({ email }) => !unlistedEmails.includes(email));
  await importRoster(context, forumId, rows);
}
