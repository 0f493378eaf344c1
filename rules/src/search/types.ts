import type { Author, PostKind } from '../posts/types';

/** Offsets in UTF-16 code units. `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Plain text, and the ordered, disjoint ranges of it that match a search. */
export interface MarkedText {
  text: string;
  matches: TextRange[];
}

/** A post or a comment that holds every word of a search. */
export interface SearchResult {
  /** The id of the post or the comment. */
  id: string;
  type: 'post' | 'comment';
  postId: string;
  postKind: PostKind;
  forum: { id: string; name: string };
  author: Author;
  /** The title of an event or an assignment, or the question of a survey. */
  title: MarkedText | null;
  /** The part of the body around a match, or else its beginning. */
  excerpt: MarkedText;
  /** The event location or the survey options that match. */
  details: MarkedText[];
  /** The file names that match. */
  fileNames: MarkedText[];
  createdAt: string;
  editedAt: string | null;
}
