import type { PostKindDefinition } from '../posts/postKindDefinition';
import { QuestionActions } from './QuestionActions';
import { QuestionFields } from './QuestionFields';

declare module '../posts/postKindDefinition' {
  interface ComposerValues {
    anonymous: boolean;
  }
}

export const questionKind: PostKindDefinition = {
  getInitialValues: (editedPost) => ({ anonymous: editedPost?.author.anonymous ?? false }),
  FieldsBelowBody: QuestionFields,
  StripActions: QuestionActions,
};
