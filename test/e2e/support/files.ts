import { buffer } from 'node:stream/consumers';
import { expect, type Page } from '@playwright/test';
import type { SampleFile } from '../../support/files';

/** Presses an attachment editor's button and chooses `file`, which may be a path. */
export async function chooseFile(page: Page, buttonName: string, file: SampleFile | string) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.fileName, mimeType: file.mimeType, buffer: file.content },
  );
}

async function waitForUpload(page: Page, { fileName }: SampleFile) {
  await expect(page.getByRole('button', { name: `Remove ${fileName}` })).toBeVisible();
}

export async function attachFile(page: Page, file: SampleFile) {
  await chooseFile(page, 'Add file', file);
  await waitForUpload(page, file);
}

export async function attachPhoto(page: Page, photo: SampleFile) {
  await chooseFile(page, 'Add photo', photo);
  await waitForUpload(page, photo);
}

export async function captureDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return {
    fileName: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}
