import { removeMentionNames } from '@quadside/rules/mentions/format';
import type { NewPost, PostChanges } from '@quadside/rules/posts/schemas';
import type { Post, PostKind } from '@quadside/rules/posts/types';
import { createDraftAttachments, getAttachmentIds } from '../../utils/draftAttachments';
import type { ComposerValues } from './postKindDefinition';
import { postKinds } from './postKinds';

/** The form holds the fields of every kind, so that switching kinds loses nothing. */
export function createComposerValues(kind: PostKind, post?: Post): ComposerValues {
  return Object.assign(
    { kind, body: post?.body ?? '', attachments: createDraftAttachments(post?.attachments ?? []) },
    ...Object.values(postKinds).map((definition) => definition.getInitialValues?.(post)),
  );
}

export function buildPostRequest(values: ComposerValues): unknown {
  const { kind, body, attachments } = values;
  const part = postKinds[kind]?.buildRequestPart?.(values);
  const anonymous = kind === 'question' ? values.anonymous : undefined;
  return { kind, body, anonymous, attachmentIds: getAttachmentIds(attachments), [kind]: part };
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Descends into objects. A changed array is kept whole. */
function omitUnchangedFields(current: unknown, original: unknown): unknown {
  if (!isRecord(current) || !isRecord(original)) return current;
  return Object.fromEntries(
    Object.entries(current)
      .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key]))
      .map(([key, value]) => [key, omitUnchangedFields(value, original[key])]),
  );
}

/** Returns only the fields that differ from `post`, so that an edit reverts no concurrent one. */
export function getPostChanges(post: Post, request: NewPost): PostChanges {
  const originalRequest = buildPostRequest(createComposerValues(post.kind, post));
  const changes = omitUnchangedFields(request, originalRequest) as PostChanges;
  // The new name of a mentioned member is not a change to the post.
  if (changes.body && removeMentionNames(changes.body) === removeMentionNames(post.body)) {
    delete changes.body;
  }
  return changes;
}
