import { canArchiveClass } from '@quadside/rules/forums/permissions';
import { lockForumAsMember } from '../../access/forums';
import type { UserContext } from '../../context';
import { RequestError } from '../../errors';

/** Archives or restores a class. Does nothing if it is already in that state. */
export function setClassArchived(
  context: UserContext,
  forumId: string,
  isArchived: boolean,
): Promise<void> {
  const { db, events, now } = context;
  return db.runTransaction(async () => {
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canArchiveClass(membership)) throw new RequestError(403, 'archiveRequiresTeacher');
    if (isArchived === (forum.archivedAt !== null)) return;
    await forum.update({ archivedAt: isArchived ? now : null });
    events.emitToForum(forumId, 'forum:archive', { forumId, isArchived });
  });
}
