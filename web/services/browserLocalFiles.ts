import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import { DEFAULT_MIME_TYPE } from '../../src/services/fileFormats';
import type { LocalFile, LocalFiles } from '../../src/services/localFiles';

const fileStore = createStore('quadside-files', 'files');
const previewUrlsByFileId = new Map<string, string>();

export async function copyToLocalFile(source: Blob, fileName: string): Promise<LocalFile> {
  // A picked File only refers to the disk, and becomes unreadable if the original is edited.
  const bytes = await source.arrayBuffer();
  const id = createUuid();
  await set(id, bytes, fileStore);
  return { id, fileName, mimeType: source.type || DEFAULT_MIME_TYPE, sizeBytes: bytes.byteLength };
}

async function readBlob(file: LocalFile): Promise<Blob> {
  const bytes = await get<ArrayBuffer>(file.id, fileStore);
  if (!bytes) throw new Error(`Local file ${file.id} does not exist`);
  return new Blob([bytes], { type: file.mimeType });
}

async function deleteFiles(fileIds: string[]): Promise<void> {
  await delMany(fileIds, fileStore);
  for (const fileId of fileIds) {
    const url = previewUrlsByFileId.get(fileId);
    if (url) URL.revokeObjectURL(url);
    previewUrlsByFileId.delete(fileId);
  }
}

export const browserLocalFiles: LocalFiles = {
  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await readBlob(file), file.fileName);
  },

  async getPreviewUri(file) {
    const blob = await readBlob(file);
    const url = previewUrlsByFileId.get(file.id) ?? URL.createObjectURL(blob);
    previewUrlsByFileId.set(file.id, url);
    return url;
  },

  async computeSha256(file) {
    const blob = await readBlob(file);
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  deleteFile: (file) => deleteFiles([file.id]),

  async deleteFilesExcept(retainedFileIds) {
    const fileIds = await keys<string>(fileStore);
    await deleteFiles(fileIds.filter((fileId) => !retainedFileIds.includes(fileId)));
  },
};
