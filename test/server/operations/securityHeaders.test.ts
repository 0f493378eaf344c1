import { expect, test } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../support/files';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({
  environment: { PUBLIC_URL: 'https://quadside.uni.example' },
});

const HTML_FILE = {
  fileName: 'page.html',
  mimeType: 'text/html',
  content: Buffer.from('<script>document.title = "page"</script>'),
};

test('an https address makes every response require TLS', async () => {
  const { headers } = await server.signedOut.get('/missing');
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
});

test.each([HTML_FILE, SAMPLE_PDF])('the download of $fileName may run no script', async (file) => {
  const student = await createStudent(server);
  const attachment = await uploadFile(student, file);
  const { headers } = await student.get(`/attachments/${attachment.id}`);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('content-security-policy')).not.toContain('script-src');
});

test('the browser app allows no framing, inline code or other origin', async () => {
  const policy = (await server.signedOut.get('/app/')).headers.get('content-security-policy');
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toMatch(/unsafe|https?:|\*/);
});

test('only the browser app may frame a PDF', async () => {
  const student = await createStudent(server);
  const { id } = await uploadFile(student);
  const download = await student.get(`/attachments/${id}`);
  const app = await server.signedOut.get('/app/');
  expect(download.headers.get('content-security-policy')).toContain("frame-ancestors 'self';");
  expect(app.headers.get('content-security-policy')).toContain("frame-src 'self'");
});
