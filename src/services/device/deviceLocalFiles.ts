import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import type { LocalFile, LocalFiles } from '../localFiles';
import { convertPathToUri, convertUriToPath, deletePath } from './fileSystem';

// Handles hold no path, because iOS moves the app's container on every update.
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/local-files`;

function getPath(fileId: string): string {
  return `${STORAGE_DIRECTORY}/${fileId}`;
}

async function getFileUri(file: LocalFile): Promise<string> {
  const path = getPath(file.id);
  if (!(await exists(path))) throw new Error(`Local file ${file.id} does not exist`);
  return convertPathToUri(path);
}

/** Used instead of the document picker's `keepLocalCopy`, which fails on empty files on Android. */
export async function copyToLocalFile(
  sourceUri: string,
  metadata: Pick<LocalFile, 'fileName' | 'mimeType'>,
): Promise<LocalFile> {
  const id = randomUUID();
  const path = getPath(id);
  await mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  try {
    await copyFile(convertUriToPath(sourceUri), path);
    const { size } = await stat(path);
    return { id, ...metadata, sizeBytes: size };
  } catch (error) {
    await deletePath(path);
    throw error;
  }
}

export const deviceLocalFiles: LocalFiles = {
  async appendToFormData(formData, fieldName, file) {
    // React Native's XMLHttpRequest reads this kind of part from disk. The DOM types don't know it.
    const part = { uri: await getFileUri(file), name: file.fileName, type: file.mimeType };
    formData.append(fieldName, part as unknown as Blob);
  },
  getPreviewUri: getFileUri,
  computeSha256: (file) => hash(getPath(file.id), 'sha256'),
  deleteFile: (file) => deletePath(getPath(file.id)),
  async deleteFilesExcept(retainedFileIds) {
    if (!(await exists(STORAGE_DIRECTORY))) return;
    const fileIds = (await readdir(STORAGE_DIRECTORY)).filter(
      (id) => !retainedFileIds.includes(id),
    );
    await Promise.all(fileIds.map((fileId) => deletePath(getPath(fileId))));
  },
};
