import { getFileExtension } from '@quadside/rules/files/executables';
import type { GlyphName } from '../ui/Icon';

const ICONS_BY_EXTENSION: [RegExp, GlyphName][] = [
  [/^pdf$/, 'file-pdf-box'],
  [/^(docx?|odt|rtf|txt|md|tex)$/, 'file-document-outline'],
  [/^(xlsx?|ods|csv|tsv)$/, 'file-table-outline'],
  [/^(pptx?|odp|key)$/, 'file-presentation-box'],
  [/^(zip|tar|t?gz|7z|rar)$/, 'folder-zip-outline'],
  [/^(py|ipynb|java|c|cpp|h|cs|[jt]sx?|sh|r|m|sql|html|css|json)$/, 'file-code-outline'],
];

const ICONS_BY_MIME_TYPE: [RegExp, GlyphName][] = [
  [/^image\//, 'file-image-outline'],
  [/^audio\//, 'file-music-outline'],
  [/^video\//, 'file-video-outline'],
];

function findIcon(icons: [RegExp, GlyphName][], text: string): GlyphName | undefined {
  return icons.find(([pattern]) => pattern.test(text))?.[1];
}

export function getFileIcon(file: { fileName: string; mimeType: string }): GlyphName {
  return (
    findIcon(ICONS_BY_EXTENSION, getFileExtension(file.fileName)) ??
    findIcon(ICONS_BY_MIME_TYPE, file.mimeType) ??
    'file-outline'
  );
}
