import type { ColumnPair, FillInPreview, FillInResult } from '@quadside/rules/sheets/fillIn';
import type { LocalFile } from '../../services/localFiles';
import type { AppThunk } from '../appThunk';
import { sendSheet } from './sendSheet';

export interface FillInUpload {
  file: LocalFile;
  domain?: string;
}

export function previewFillIn(
  forumId: string,
  { file, domain }: FillInUpload,
): AppThunk<Promise<FillInPreview>> {
  return sendSheet(`/forums/${forumId}/gradebook/fill-in/preview`, { file }, { domain });
}

export function fillInGradebook(
  forumId: string,
  { file, domain }: FillInUpload,
  pairs: ColumnPair[],
): AppThunk<Promise<FillInResult>> {
  const fields = { domain, pairs: JSON.stringify(pairs) };
  return sendSheet(`/forums/${forumId}/gradebook/fill-in`, { file }, fields);
}
