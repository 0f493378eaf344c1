import { canCreateForum, canEditForum, canMakePublic } from '@quadside/rules/forums/permissions';
import type { CreateForumInput, UpdateForumInput } from '@quadside/rules/forums/schemas';
import type { ForumType } from '@quadside/rules/forums/types';
import { lockOwnUser } from '../../access/accounts';
import { lockForumAsMember } from '../../access/forums';
import type { UserContext } from '../../context';
import { InvalidInputError, RequestError } from '../../errors';
import { publishForumChange } from './forumEvents';
import { generateUnusedJoinCode } from './joinCodes';
import { activateMembership, findOrBuildMembership } from './membershipTransitions';

function parseCourseCode(type: ForumType, courseCode: string | null): string | null {
  if (courseCode && type !== 'class') {
    throw new InvalidInputError({ courseCode: { code: 'courseCodeRequiresClass' } });
  }
  return courseCode || null;
}

/** Returns the id of the new forum, or of the one already created with `input.clientId`. */
export async function createForum(context: UserContext, input: CreateForumInput): Promise<string> {
  const { db, viewer, now } = context;
  const { type, name, clientId, description = '', visibility = 'private' } = input;
  return db.runTransaction(async () => {
    // The lock also makes a concurrent retry wait for the first attempt and then find its forum.
    const { role } = await lockOwnUser(context);
    if (!canCreateForum(role, type)) throw new RequestError(403, 'classRequiresLecturer');
    const courseCode = parseCourseCode(type, input.courseCode ?? null);
    const existingForum =
      clientId && (await db.models.Forum.findOne({ where: { creatorId: viewer.id, clientId } }));
    if (existingForum) return existingForum.id;

    const forum = await db.models.Forum.create({
      type,
      name,
      description,
      courseCode,
      visibility,
      joinCode: await generateUnusedJoinCode(context),
      ownerId: viewer.id,
      creatorId: viewer.id,
      clientId,
      createdAt: now,
    });
    const owner = await findOrBuildMembership(context, forum, viewer.id);
    await activateMembership(context, forum, owner, { role: 'owner', teaches: type === 'class' });
    return forum.id;
  });
}

export function updateForum(
  context: UserContext,
  forumId: string,
  { courseCode, ...changes }: UpdateForumInput,
): Promise<void> {
  return context.db.runTransaction(async () => {
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canEditForum(membership)) throw new RequestError(403, 'forbidden');
    if (changes.visibility === 'public' && !canMakePublic(membership, forum)) {
      throw new RequestError(403, 'publicClassRequiresTeacher');
    }
    if (courseCode !== undefined) forum.courseCode = parseCourseCode(forum.type, courseCode);
    await forum.set(changes).save();
    publishForumChange(context, forum);
  });
}

export function renewJoinCode(context: UserContext, forumId: string): Promise<void> {
  return context.db.runTransaction(async () => {
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canEditForum(membership)) throw new RequestError(403, 'forbidden');
    await forum.update({ joinCode: await generateUnusedJoinCode(context) });
    publishForumChange(context, forum);
  });
}
