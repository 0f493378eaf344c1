import {
  cacheDirectory,
  CANCELLATION_ERROR,
  documentPickerModule,
  fileSystemModule,
  listFiles,
} from './nativeModules';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking, Platform } from 'react-native';
import { deviceDownloads } from '../../../src/services/device/deviceDownloads';

const download = {
  url: 'https://campus.example/attachments/1?signature=abc',
  fileName: 'Решение 作业 #2.pdf',
  mimeType: 'application/pdf',
};

function mockResponse(statusCode: number, body: string) {
  fileSystemModule.downloadFile.mockImplementation(async ({ toFile }) => {
    if (statusCode === 200) fs.writeFileSync(toFile, body);
    return { statusCode, bytesWritten: body.length };
  });
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockResponse(200, 'abc');
    documentPickerModule.writeDocuments.mockResolvedValue([{ error: null }]);
  });

  test('offers the file under its real name', async () => {
    expect(await deviceDownloads.saveDownload(download)).toBe('saved');
    const { sourceUris, fileName } = documentPickerModule.writeDocuments.mock.calls[0][0];
    const offeredName = platform === 'ios' ? path.basename(fileURLToPath(sourceUris[0])) : fileName;
    expect(offeredName).toBe(download.fileName);
  });

  test('deletes the temporary copy', async () => {
    await deviceDownloads.saveDownload(download);
    expect(listFiles(cacheDirectory)).toEqual([]);
  });

  test('reports a dismissed save dialog as cancelled', async () => {
    documentPickerModule.writeDocuments.mockRejectedValue(CANCELLATION_ERROR);
    expect(await deviceDownloads.saveDownload(download)).toBe('cancelled');
  });

  test('does not save an error response', async () => {
    mockResponse(403, '');
    await expect(deviceDownloads.saveDownload(download)).rejects.toThrow('403');
    expect(documentPickerModule.writeDocuments).not.toHaveBeenCalled();
  });
});

describe('when Android reports that no data was copied', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    documentPickerModule.writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
  });

  test('an empty file counts as saved', async () => {
    mockResponse(200, '');
    expect(await deviceDownloads.saveDownload(download)).toBe('saved');
  });

  test('any other file fails', async () => {
    mockResponse(200, 'abc');
    await expect(deviceDownloads.saveDownload(download)).rejects.toThrow('No data was copied');
  });
});

test('rejects when a broken transfer only emits a resumable event', async () => {
  fileSystemModule.downloadFile.mockImplementation(({ jobId }) => {
    const [listener] = fileSystemModule.onDownloadResumable.mock.lastCall;
    listener({ jobId });
    return new Promise(() => {});
  });
  await expect(deviceDownloads.saveDownload(download)).rejects.toThrow('interrupted');
});

test('opens the loaded URL with Linking', async () => {
  await deviceDownloads.openUrl(async () => download.url);
  expect(Linking.openURL).toHaveBeenCalledWith(download.url);
});
