import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { TRANSFER_IDLE_TIMEOUT_MS } from '@quadside/rules/files/timeouts';
import { saveDocuments } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import type { Download, Downloads } from '../downloads';
import { isCancellation } from './documentPickerErrors';
import { convertPathToUri, deletePath } from './fileSystem';

function downloadToPath(url: string, path: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      readTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      cacheable: false,
      // When a resumable transfer breaks, iOS calls this and never settles `promise`.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(resolve, reject);
  });
}

async function exportDownload(
  { url, fileName, mimeType }: Download,
  temporaryDirectory: string,
): Promise<void> {
  // iOS ignores the `fileName` option and uses the source file's name. Android honours the option,
  // and limits a name on disk to 255 bytes.
  const temporaryName = Platform.OS === 'ios' ? fileName.replaceAll('/', '_') : 'download';
  const path = `${temporaryDirectory}/${temporaryName}`;
  const { statusCode, bytesWritten } = await downloadToPath(url, path);
  if (statusCode !== 200) throw new Error(`Download failed with status ${statusCode}`);

  const sourceUris = [convertPathToUri(path)];
  const [{ error }] = await saveDocuments({ sourceUris, fileName, mimeType, copy: true });
  // Android saves an empty file, but reports an error for it.
  if (error && bytesWritten > 0) throw new Error(`saveDocuments failed: ${error}`);
}

export const deviceDownloads: Downloads = {
  async openUrl(loadUrl) {
    await Linking.openURL(await loadUrl());
  },

  async saveDownload(download) {
    const temporaryDirectory = `${CachesDirectoryPath}/downloads/${randomUUID()}`;
    await mkdir(temporaryDirectory);
    try {
      await exportDownload(download, temporaryDirectory);
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    } finally {
      await deletePath(temporaryDirectory);
    }
  },
};
