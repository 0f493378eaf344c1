import type { Attachment } from '@quadside/rules/files/types';
import { screen, waitFor } from '@testing-library/react-native';
import { AttachmentList } from '../../../src/components/files/AttachmentList';
import { pressControl } from '../support/interactions';
import { renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const PDF: Attachment = {
  id: 'pdf',
  fileName: 'Решение 作业 №2.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 421_888,
  image: null,
};

const PHOTOS = [1, 2, 3, 4, 5, 6].map((pageNumber) => ({
  id: `photo-${pageNumber}`,
  fileName: `page-${pageNumber}.jpg`,
  mimeType: 'image/jpeg',
  sizeBytes: 2048,
  image: { width: 800, height: 600 },
}));

async function renderList(attachments: Attachment[]) {
  const services = await renderComponent(<AttachmentList attachments={attachments} />, {
    user: STUDENT,
  });
  for (const { id } of attachments) {
    const link = { url: `/signed/${id}`, downloadUrl: `/download/${id}` };
    services.server.setResponse(`POST /attachments/${id}/link`, { status: 201, body: link });
  }
  return services;
}

test('opens a file through a signed link', async () => {
  const { downloads } = await renderList([PDF]);
  await pressControl(`Open ${PDF.fileName}`);
  await waitFor(() => expect(downloads.openedUrls).toEqual(['https://campus.example/signed/pdf']));
});

test('saves a file under its own name', async () => {
  const { downloads } = await renderList([PDF]);
  await pressControl(`Save ${PDF.fileName}`);
  await screen.findByText(`Saved ${PDF.fileName}`);
  expect(downloads.savedDownloads).toEqual([
    { url: 'https://campus.example/download/pdf', fileName: PDF.fileName, mimeType: PDF.mimeType },
  ]);
});

test('explains that a file cannot be opened offline', async () => {
  const { server } = await renderList([PDF]);
  server.setOffline(true);
  await pressControl(`Open ${PDF.fileName}`);
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('reaches the pictures that have no tile through the viewer', async () => {
  await renderList(PHOTOS);
  await pressControl('View page-4.jpg and 2 more pictures');
  await pressControl('Next picture');
  expect(screen.getByText('5 of 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('page-5.jpg').props.source.uri).toBe(
    'https://campus.example/attachments/photo-5',
  );
});

test('reports a failed save inside the viewer', async () => {
  const { downloads } = await renderList(PHOTOS);
  jest.spyOn(downloads, 'saveDownload').mockRejectedValue(new Error('No space left'));
  await pressControl('View page-1.jpg');
  await pressControl('Save page-1.jpg');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save page-1.jpg/);
});
