import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

describe('a 4000×3000 photo with orientation 6 and GPS tags', async () => {
  const photo = await createSamplePhoto({ width: 4000, height: 3000, orientation: 6 });
  const attachment = await uploadFile(student, photo);
  const thumbnail = await requireSuccess(student.get(`/attachments/${attachment.id}/thumbnail`));

  test('reports its upright dimensions', () => {
    expect(attachment.image).toEqual({ width: 3000, height: 4000 });
  });

  test('has an upright thumbnail', async () => {
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 600, height: 800 });
  });

  test('has a thumbnail without metadata', async () => {
    expect((await sharp(photo.content).metadata()).exif).toBeDefined();
    expect((await sharp(thumbnail).metadata()).exif).toBeUndefined();
  });

  test('keeps every byte of its original', async () => {
    const original = await requireSuccess(student.get(`/attachments/${attachment.id}`));
    expect(original.equals(photo.content)).toBe(true);
  });
});

test.each(['png', 'gif', 'webp', 'avif'] as const)('detects %s by its content', async (format) => {
  const content = await createBlankImage(40, 20).toFormat(format).toBuffer();
  expect(await uploadFile(student, { fileName: 'scan', content })).toMatchObject({
    mimeType: `image/${format}`,
    image: { width: 40, height: 20 },
  });
});

test.each([
  ['a corrupt JPEG', async () => (await createSamplePhoto()).content.subarray(0, 200)],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a PNG over the pixel limit', () => createBlankImage(4000, 4000).png().toBuffer()],
  [
    'a large progressive JPEG',
    () => createBlankImage(4000, 4000).jpeg({ progressive: true }).toBuffer(),
  ],
])('stores %s as a file without a thumbnail', async (_description, createContent) => {
  const file = { fileName: 'scan.jpg', mimeType: 'image/jpeg', content: await createContent() };
  const { id, image } = await uploadFile(student, file);
  expect(image).toBeNull();
  expect((await student.get(`/attachments/${id}/thumbnail`)).status).toBe(404);
});
