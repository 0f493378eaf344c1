import type { FieldErrors } from '@quadside/rules/errors/types';
import { InvalidInputError } from '../errors';
import { encodeTable } from './encodeTable';
import { fillInScores, previewFillIn } from './fillIn';
import { previewRoster } from './previewRoster';

/** Each input and result crosses threads, so it must survive structured cloning. */
const sheetTasks = { previewRoster, previewFillIn, fillInScores, encodeTable };

export type SheetTasks = typeof sheetTasks;

export interface SheetRequest {
  taskName: keyof SheetTasks;
  input: unknown;
}

/** Cloning an InvalidInputError would drop its fields, so they are sent in its place. */
export type SheetResponse = { result: unknown } | { fieldErrors: FieldErrors } | { error: unknown };

export async function handleSheetRequest({
  taskName,
  input,
}: SheetRequest): Promise<SheetResponse> {
  try {
    return { result: await sheetTasks[taskName](input as never) };
  } catch (error) {
    const fieldErrors = error instanceof InvalidInputError && error.options.fields;
    return fieldErrors ? { fieldErrors } : { error };
  }
}
