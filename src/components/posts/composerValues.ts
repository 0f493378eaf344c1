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
  return { kind, body, attachmentIds: getAttachmentIds(attachments), [kind]: part };
}
