import { pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { DEFAULT_MIME_TYPE } from '../fileFormats';
import { importFiles, type SelectedFile } from '../importFiles';
import type { PickOptions, PickResult } from '../pickers';
import { copyToLocalFile, deviceLocalFiles } from './deviceLocalFiles';
import { isCancellation } from './documentPickerErrors';
import { deleteTemporaryFiles } from './fileSystem';

const DEFAULT_FILE_NAME = 'file';

export async function pickFiles({ maxCount }: PickOptions): Promise<PickResult> {
  try {
    const documents = await pick({ allowMultiSelection: maxCount > 1 });
    const result = await importFiles(documents.map(describeDocument), maxCount, deviceLocalFiles);
    // iOS returns temporary copies. On Android a URI refers to the user's original.
    if (Platform.OS === 'ios') await deleteTemporaryFiles(documents.map(({ uri }) => uri));
    return result;
  } catch (error) {
    if (isCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

/** An Android content provider may omit any of `name`, `type` and `size`. */
function describeDocument({ uri, name, type, size }: DocumentPickerResponse): SelectedFile {
  const fileName = name ?? DEFAULT_FILE_NAME;
  return {
    fileName,
    expectedBytes: size ?? null,
    createCopy: () => copyToLocalFile(uri, { fileName, mimeType: type ?? DEFAULT_MIME_TYPE }),
  };
}
