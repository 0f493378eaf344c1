import { expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { uploadFile } from '../../support/files';
import { createPost } from '../../support/posts';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { student, classmate, forum, feedPath } = await setUpClass(server);

const MISSING_ATTACHMENT_FIELDS = { attachmentIds: 'Attach at least one photo or file' };

async function createMediaPost() {
  const { id } = await uploadFile(student);
  return createPost(student, forum, { kind: 'media', body: undefined, attachmentIds: [id] });
}

test('a media post without a caption is listed under Files', async () => {
  const post = await createMediaPost();
  const response = await classmate.get(`${feedPath}?filter=files`);
  expect(response.body.items[0]).toMatchObject({ id: post.id, kind: 'media', body: '' });
});

test.each([[undefined], [[]]])(
  'a media post with attachmentIds %j is refused',
  async (attachmentIds) => {
    const response = await student.post(feedPath, { kind: 'media', body: 'Sunday', attachmentIds });
    expect(response.body.error.fields).toEqual(MISSING_ATTACHMENT_FIELDS);
  },
);

test('an edit cannot remove the last attachment of a media post', async () => {
  const post = await createMediaPost();
  const response = await student.patch(`/posts/${post.id}`, { attachmentIds: [] });
  expect(response.body.error.fields).toEqual(MISSING_ATTACHMENT_FIELDS);
});
