import type { ExtensionDecision } from '../extensions/types';

export interface ExtensionEvents {
  /** To the student. */
  'extension:decided': { postId: string; decision: ExtensionDecision };
  /** To the graders, and to a student who sends a request. */
  'assignment:extensions': { postId: string };
}
