import { InvalidInputError } from '../../errors';
import type { PostKindActions } from '../posts/postKindActions';
import { recordActivity } from '../activity/recordActivity';

export const eventKindActions: PostKindActions = {
  async insert({ db }, { post }, { event }) {
    if (!event) return;
    await db.models.Event.create({
      ...event,
      postId: post.id,
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
    });
  },

  async update(context, { post }, { event: changes }) {
    const event = await context.db.models.Event.findByPk(post.id, { rejectOnEmpty: true });
    const startsAt = new Date(changes?.startsAt ?? event.startsAt);
    const endsAt = new Date(changes?.endsAt ?? event.endsAt);
    // The schema cannot compare the times when an edit has only one of them.
    if (endsAt <= startsAt) {
      throw new InvalidInputError({ 'event.endsAt': { code: 'endNotAfterStart' } });
    }
    event.set({ ...changes, startsAt, endsAt });
    if (event.changed('startsAt') || event.changed('endsAt') || event.changed('location')) {
      await recordActivity(context, { kind: 'eventMoved', forumId: post.forumId, postId: post.id });
    }
    await event.save();
  },

  async remove({ db }, { post }) {
    await db.models.Event.destroy({ where: { postId: post.id } });
  },
};
