import { getFileExtension } from './executables';
import type { Attachment } from './types';

export const MAX_TEXT_PREVIEW_BYTES = 100 * 1024;

const SOURCE_EXTENSIONS = new Set(
  `asm c cc clj cpp cs css csv dart erl ex f90 go h hpp hs html java jl js json jsx kt lisp lua m md
   ml php pl py r rb rkt rmd rs s scala scm sh sql swift tex toml ts tsv tsx txt v vhd xml yaml yml`.split(
    /\s+/,
  ),
);

/** The start of a text file, decoded from whichever encoding it was saved in. */
export interface TextPreview {
  text: string;
  isTruncated: boolean;
}

export function isTextFile({ fileName, mimeType }: Attachment): boolean {
  return mimeType.startsWith('text/') || SOURCE_EXTENSIONS.has(getFileExtension(fileName));
}
