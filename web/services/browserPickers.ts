import { importFiles, type SelectedFile } from '../../src/services/importFiles';
import type { Pickers, PickResult } from '../../src/services/pickers';
import { browserLocalFiles, copyToLocalFile } from './browserLocalFiles';
import { encodeJpeg } from './encodeJpeg';

/** Resolves to an empty array if the dialog is dismissed. */
function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple, hidden: true });

    function handleClose(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    // Safari on iOS fires no events on a detached input.
    document.body.append(input);
    input.click();
  });
}

async function pickAndImport(
  accept: string,
  maxCount: number,
  describe: (file: File) => SelectedFile,
): Promise<PickResult> {
  const files = await openFileDialog(accept, maxCount > 1);
  if (files.length === 0) return { status: 'cancelled' };
  return importFiles(files.map(describe), maxCount, browserLocalFiles);
}

function describeFile(file: File): SelectedFile {
  return {
    fileName: file.name,
    expectedBytes: file.size,
    createCopy: () => copyToLocalFile(file, file.name),
  };
}

function describePhoto(file: File): SelectedFile {
  const jpegName = `${file.name.replace(/\.[^.]+$/, '')}.jpg`;
  return {
    fileName: file.name,
    expectedBytes: null,
    createCopy: async () => copyToLocalFile(await encodeJpeg(file), jpegName),
  };
}

export const browserPickers: Pickers = {
  pickFiles: ({ maxCount }) => pickAndImport('', maxCount, describeFile),
  pickPhotos: ({ maxCount }) => pickAndImport('image/*', maxCount, describePhoto),
};
