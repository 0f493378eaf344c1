import type { PostKindDefinition } from '../posts/postKindDefinition';
import { EventFields } from './EventFields';
import { EventSection } from './EventSection';
import { EventStatePill } from './EventStatePill';
import { EventStrip } from './EventStrip';

declare module '../posts/postKindDefinition' {
  interface ComposerValues {
    event: { title: string; startsAt: string | null; endsAt: string | null; location: string };
  }
}

const DEFAULT_VALUES = { title: '', startsAt: null, endsAt: null, location: '' };

export const eventKind: PostKindDefinition = {
  getInitialValues(editedPost) {
    const { title, startsAt, endsAt, location } = editedPost?.event ?? DEFAULT_VALUES;
    return { event: { title, startsAt, endsAt, location } };
  },
  buildRequestPart: ({ event }) => event,
  FieldsAboveBody: EventFields,
  FeedEmbed: EventStrip,
  DetailStatus: EventStatePill,
  DetailSection: EventSection,
};
