import { createHash, randomUUID } from 'node:crypto';
import type { Download, Downloads } from '../../src/services/downloads';
import type { LocalFile, LocalFiles } from '../../src/services/localFiles';
import type { Pickers, PickResult, RejectedFile } from '../../src/services/pickers';

export function createFakeLocalFiles() {
  const storedFiles = new Map<string, LocalFile>();

  function getFileUri(file: LocalFile) {
    if (!storedFiles.has(file.id)) throw new Error(`No local file has the id ${file.id}`);
    return `file:///local/${file.id}`;
  }

  const localFiles: LocalFiles = {
    appendToFormData: async (formData, fieldName, file) =>
      formData.append(fieldName, getFileUri(file)),
    getPreviewUri: async (file) => getFileUri(file),
    computeSha256: async (file) => createHash('sha256').update(getFileUri(file)).digest('hex'),
    deleteFile: async (file) => void storedFiles.delete(file.id),
    async deleteFilesExcept(retainedFileIds) {
      for (const fileId of storedFiles.keys()) {
        if (!retainedFileIds.includes(fileId)) storedFiles.delete(fileId);
      }
    },
  };
  return { ...localFiles, storedFiles };
}

/** Both pickers return the queued results in order, and `cancelled` once the queue is empty. */
export function createFakePickers(storedFiles: Map<string, LocalFile>) {
  const results: PickResult[] = [];

  async function takeResult(): Promise<PickResult> {
    const result = results.shift() ?? { status: 'cancelled' };
    if (result.status === 'picked') result.files.forEach((file) => storedFiles.set(file.id, file));
    return result;
  }

  const pickers: Pickers = { pickFiles: takeResult, pickPhotos: takeResult };
  return {
    ...pickers,
    queueResult: (result: PickResult) => void results.push(result),
    queueFiles(files: Partial<LocalFile>[], rejectedFiles: RejectedFile[] = []) {
      const defaults = { fileName: 'notes.pdf', mimeType: 'application/pdf', sizeBytes: 2048 };
      results.push({
        status: 'picked',
        files: files.map((file) => ({ id: randomUUID(), ...defaults, ...file })),
        rejectedFiles,
      });
    },
  };
}

export function createFakeDownloads() {
  const openedUrls: string[] = [];
  const savedDownloads: Download[] = [];
  const downloads: Downloads = {
    openUrl: async (loadUrl) => void openedUrls.push(await loadUrl()),
    saveDownload: async (download) => {
      savedDownloads.push(download);
      return 'saved';
    },
  };
  return { ...downloads, openedUrls, savedDownloads };
}
