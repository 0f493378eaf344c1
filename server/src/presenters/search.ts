import { stripMarkup } from '@quadside/rules/markup/syntax';
import type { PostKind } from '@quadside/rules/posts/types';
import type { MarkedText, SearchResult } from '@quadside/rules/search/types';
import type { UserContext } from '../context';
import { presentAuthor, type AuthorRow } from './authors';
import { extractExcerpt, markMatches } from './markedText';
import { presentMentionsAsText } from './mentions';

export interface SearchRow extends AuthorRow {
  id: string;
  type: SearchResult['type'];
  postId: string;
  postKind: PostKind;
  forumId: string;
  forumName: string;
  title: string;
  body: string;
  details: string[];
  fileNames: string[];
  createdAt: string;
  editedAt: string | null;
}

function listMatchingTexts(texts: string[], terms: string[]): MarkedText[] {
  return texts.map((text) => markMatches(text, terms)).filter(({ matches }) => matches.length > 0);
}

export function presentSearchResult(
  context: UserContext,
  row: SearchRow,
  terms: string[],
): SearchResult {
  const bodyText = presentMentionsAsText(context, stripMarkup(row.body));
  return {
    id: row.id,
    type: row.type,
    postId: row.postId,
    postKind: row.postKind,
    forum: { id: row.forumId, name: row.forumName },
    author: presentAuthor(context, row),
    title: row.title === '' ? null : markMatches(row.title, terms),
    excerpt: markMatches(extractExcerpt(bodyText, terms), terms),
    details: listMatchingTexts(row.details, terms),
    fileNames: listMatchingTexts(row.fileNames, terms),
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}
