import { DAY_MS } from '@quadside/rules/common/durations';
import { attachmentIdsSchema, createObjectSchema } from '@quadside/rules/common/schemas';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AttachmentEditor } from '../../../src/components/files/AttachmentEditor';
import { Button } from '../../../src/components/ui/Button';
import { useAttachmentUploads } from '../../../src/hooks/useAttachmentUploads';
import { useForm } from '../../../src/hooks/useForm';
import { getAttachmentIds, type DraftAttachment } from '../../../src/utils/draftAttachments';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse, type ScriptedResponse } from '../../fakes/scriptedServer';
import { advanceTime, renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const schema = createObjectSchema({ attachmentIds: attachmentIdsSchema });
const submitRequest = jest.fn();
let services: FakeServices;
let uploadResolvers: ((response: ScriptedResponse) => void)[];

function AttachmentForm() {
  const form = useForm({
    initialValues: { attachments: [] as DraftAttachment[] },
    schema,
    draftKey: 'attachments',
    toRequest: ({ attachments }) => ({ attachmentIds: getAttachmentIds(attachments) }),
    onSubmit: (request) => submitRequest(request),
    onError(error) {
      uploads.recoverFromError(error);
      return false;
    },
  });
  const uploads = useAttachmentUploads(form.values.attachments, (attachments) =>
    form.setValue('attachments', attachments),
  );
  return (
    <>
      <AttachmentEditor uploads={uploads} />
      <Button label="Post" disabled={!uploads.isComplete} onPress={form.submit} />
    </>
  );
}

function getUploads() {
  return services.server.getRequests('POST /attachments');
}

function getUploadField(index: number, fieldName: string) {
  return (getUploads()[index]!.body as FormData).get(fieldName);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
  await advanceTime(0);
}

async function pickFiles(...selection: Parameters<FakeServices['pickers']['queueFiles']>) {
  services.pickers.queueFiles(...selection);
  await pressButton('Add file');
}

function reportProgress(index: number, progress: number) {
  const event = { progress, loaded: 0, bytes: 0, lengthComputable: true };
  act(() => getUploads()[index]!.config.onUploadProgress!(event));
}

async function finishUpload(index: number, response?: ScriptedResponse) {
  uploadResolvers[index]!(
    response ?? { status: 201, body: { id: getUploadField(index, 'clientId') } },
  );
  await advanceTime();
}

async function restartApp(downtimeMs = 0) {
  await advanceTime();
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await renderComponent(<AttachmentForm />, { services });
}

beforeEach(async () => {
  submitRequest.mockReset();
  services = createFakeServices();
  uploadResolvers = [];
  services.server.setResponse('POST /attachments', ({ config }) => {
    return new Promise((resolve) => {
      uploadResolvers.push(resolve);
      config.signal!.addEventListener!('abort', () => resolve('offline'));
    });
  });
  await renderComponent(<AttachmentForm />, { services, user: STUDENT });
});

describe('uploading', () => {
  test('disables submission until every file is uploaded, then keeps their order', async () => {
    await pickFiles([{}, {}]);
    await finishUpload(1);
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    await finishUpload(0);
    await pressButton('Post');
    expect(submitRequest).toHaveBeenCalledWith({
      attachmentIds: [getUploadField(0, 'clientId'), getUploadField(1, 'clientId')],
    });
  });

  test('sends the name and the expected size as fields', async () => {
    await pickFiles([{ fileName: 'Решение 作业 №2.pdf', sizeBytes: 240_000 }]);
    expect(getUploadField(0, 'fileName')).toBe('Решение 作业 №2.pdf');
    expect(getUploadField(0, 'sizeBytes')).toBe('240000');
  });

  test('runs two uploads at a time', async () => {
    await pickFiles([{}, {}, {}]);
    expect(getUploads()).toHaveLength(2);
    await finishUpload(0);
    expect(getUploads()).toHaveLength(3);
  });

  test('finishes 3 MB at 100 kB/s, with progress', async () => {
    await pickFiles([{ sizeBytes: 3_000_000 }]);
    for (let percent = 10; percent <= 100; percent += 10) {
      await advanceTime(3_000);
      reportProgress(0, percent / 100);
      expect(screen.getByText(`Uploading · ${percent}% of 2.9 MB`)).toBeOnTheScreen();
    }
    await finishUpload(0);
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });

  test('fails after 15 seconds without progress', async () => {
    await pickFiles([{}]);
    reportProgress(0, 0.6);
    await advanceTime(14_999);
    expect(screen.queryByText('Upload failed')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Upload failed')).toBeOnTheScreen();
  });

  test('waits for the response while the last bytes leave the send buffer', async () => {
    await pickFiles([{}]);
    reportProgress(0, 1);
    await advanceTime(30_000);
    await finishUpload(0);
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });

  test('attaches nothing when cut off, and retries under the same clientId', async () => {
    await pickFiles([{}]);
    await finishUpload(0, 'offline');
    reportProgress(0, 0.6);
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    await pressButton('Retry uploading notes.pdf');
    await finishUpload(1);
    expect(getUploadField(1, 'clientId')).toBe(getUploadField(0, 'clientId'));
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });

  test("shows the server's refusal of a program, without Retry", async () => {
    await pickFiles([{}]);
    await finishUpload(0, createErrorResponse(415, 'fileIsExecutable', 'No programs'));
    expect(screen.getByText('No programs')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('aborts the request and deletes the local copy on cancel', async () => {
    await pickFiles([{}]);
    await pressButton('Cancel uploading notes.pdf');
    expect(getUploads()[0]!.config.signal!.aborted).toBe(true);
    expect(services.localFiles.storedFiles.size).toBe(0);
    expect(screen.queryByText('notes.pdf')).toBeNull();
  });
});

describe('when the server is reachable again', () => {
  async function reconnect() {
    services.server.setResponse('GET /health', { body: {} });
    await advanceTime(5_000);
    await advanceTime(0);
  }

  beforeEach(() => pickFiles([{}]));

  test('an upload that was cut off resumes', async () => {
    await finishUpload(0, 'offline');
    await reconnect();
    await finishUpload(1);
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });

  test('an upload that failed at an offline launch resumes', async () => {
    await restartApp();
    await finishUpload(1, 'offline');
    await reconnect();
    expect(getUploads()).toHaveLength(3);
  });

  test('a refused upload is not sent again', async () => {
    await pickFiles([{}]);
    await finishUpload(0, createErrorResponse(415, 'fileIsExecutable', 'No programs'));
    await finishUpload(1, 'offline');
    await reconnect();
    expect(getUploads()).toHaveLength(3);
  });

  test('an upload that is always cut off resumes five times', async () => {
    for (let index = 0; index < 6; index++) {
      await finishUpload(index, 'offline');
      await reconnect();
    }
    expect(getUploads()).toHaveLength(6);
  });
});

describe('a draft', () => {
  test('restarts an interrupted upload after a restart', async () => {
    await pickFiles([{}]);
    await restartApp();
    expect(getUploads().map(({ config }) => config.signal!.aborted)).toEqual([true, false]);
  });

  test('uploads a file again only once the server has expired it', async () => {
    await pickFiles([{}]);
    await finishUpload(0);
    await restartApp(DAY_MS / 2);
    expect(getUploads()).toHaveLength(1);
    await restartApp(DAY_MS / 2);
    expect(getUploads()).toHaveLength(2);
  });

  test('uploads again the files that a refused save names', async () => {
    await pickFiles([{ fileName: 'kept.pdf' }, { fileName: 'swept.pdf' }]);
    await finishUpload(0);
    await finishUpload(1);
    const details = { attachmentIds: [getUploadField(1, 'clientId')] };
    submitRequest.mockRejectedValueOnce({ kind: 'server', code: 'attachmentUnavailable', details });
    await pressButton('Post');
    expect(getUploads()).toHaveLength(3);
    expect(getUploadField(2, 'fileName')).toBe('swept.pdf');
  });

  test('says so when its local copy is gone', async () => {
    await pickFiles([{}]);
    services.localFiles.storedFiles.clear();
    await restartApp();
    expect(screen.getByText(/no longer on your device/)).toBeOnTheScreen();
  });
});

describe('picking', () => {
  test.each([
    ['tooLarge', 'scan.pdf is too large. Files can be at most 50 MB'],
    ['tooMany', 'You can attach at most 10 files, so 1 was left out'],
    ['unreadable', /scan.pdf couldn’t be read/],
  ] as const)('explains a %s file and uploads nothing', async (reason, expectedMessage) => {
    await pickFiles([], [{ fileName: 'scan.pdf', reason }]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getUploads()).toEqual([]);
  });

  test('refuses a program before uploading, and attaches the rest', async () => {
    await pickFiles([{ fileName: 'setup.exe' }, { fileName: 'sort.py' }]);
    expect(screen.getByText(/setup.exe is a program/)).toBeOnTheScreen();
    expect(screen.getByText('Attachments · 1 of 10')).toBeOnTheScreen();
    expect(getUploadField(0, 'fileName')).toBe('sort.py');
  });

  test('is disabled at ten files', async () => {
    await pickFiles(Array(10).fill({}));
    expect(screen.getByRole('button', { name: 'Add file' })).toBeDisabled();
  });

  test("links to the device's settings when permission is denied", async () => {
    services.pickers.queueResult({ status: 'permissionDenied' });
    await pressButton('Add photo');
    expect(screen.getByText(/isn’t allowed to use your photos/)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
