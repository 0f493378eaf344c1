import { addDuration, HOUR_MS } from '@quadside/rules/common/durations';
import { joinForum, updateMember } from '../../server/src/actions/forums/memberships';
import type { Context, UserContext } from '../../server/src/context';
import { getForum } from '../../server/src/queries/forums/forums';
import { hashPassword } from '../../server/src/services/passwords';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demoAccounts';

const OTHER_STUDENT_NAMES = ['Diego Castro', 'Noor Patel', 'Olena Koval', 'Tom Whitaker'];

export interface DemoUser {
  id: string;
  /** Returns a context in which this user acts `hoursAgo` hours in the past. */
  getContext(hoursAgo: number): UserContext;
}

/** Keyed by lower-case first name. */
export type DemoUsers = Record<
  'mara' | 'jun' | 'amira' | 'diego' | 'noor' | 'olena' | 'tom',
  DemoUser
>;

/** When the demo term began. */
export const TERM_START_HOURS_AGO = 24 * 30;

export async function createDemoUsers(context: Context): Promise<DemoUsers> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const otherAccounts = OTHER_STUDENT_NAMES.map((name) => ({
    name,
    email: `${name.toLowerCase().replace(' ', '.')}@uni.example`,
    role: 'student' as const,
  }));
  const records = await context.db.models.User.bulkCreate(
    [...DEMO_ACCOUNTS, ...otherAccounts].map((account) => ({
      ...account,
      passwordHash,
      language: context.language,
      createdAt: addDuration(context.now, -TERM_START_HOURS_AGO * HOUR_MS),
    })),
  );
  return Object.fromEntries(
    records.map(({ id, name, role }) => [
      name.toLowerCase().split(' ')[0],
      {
        id,
        getContext: (hoursAgo: number): UserContext => ({
          ...context,
          now: addDuration(context.now, -hoursAgo * HOUR_MS),
          viewer: { id, name, role, avatarId: null, sessionId: id },
        }),
      },
    ]),
  );
}

/** Has each of `members` join by code, approved by `owner` where the forum requires it. */
export async function addMembers(
  forumId: string,
  owner: DemoUser,
  members: DemoUser[],
): Promise<void> {
  const ownerContext = owner.getContext(TERM_START_HOURS_AGO - 1);
  const { joinCode } = await getForum(ownerContext, forumId);
  for (const member of members) {
    const { status } = await joinForum(member.getContext(TERM_START_HOURS_AGO - 1), { joinCode });
    if (status === 'pending') {
      await updateMember(ownerContext, forumId, member.id, { status: 'active' });
    }
  }
}
