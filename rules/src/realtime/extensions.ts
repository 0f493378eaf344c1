import type { ExtensionDecision } from '../extensions/types';

export interface ExtensionEvents {
  /** To the student. */
  'extension:decided': { postId: string; title: string; decision: ExtensionDecision };
  /** To the graders. `requesterName` is set if the change is a new request. */
  'assignment:extensions': { postId: string; title: string; requesterName?: string };
}
