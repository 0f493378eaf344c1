import { createObjectSchema, createTextSchema } from '@quadside/rules/common/schemas';
import { screen } from '@testing-library/react-native';
import { FormTextField } from '../../../src/components/common/FormTextField';
import { Button } from '../../../src/components/ui/Button';
import { useCurrentUser } from '../../../src/hooks/useCurrentUser';
import { useForm } from '../../../src/hooks/useForm';
import { baseApi } from '../../../src/store/api/baseApi';
import type { FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse, type ScriptedResponse } from '../../fakes/scriptedServer';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const { useCreateNoteMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createNote: build.mutation({ query: (data) => ({ url: '/notes', method: 'POST', data }) }),
  }),
});

const noteSchema = createObjectSchema({
  note: createObjectSchema({ title: createTextSchema(3, 20) }),
});

function NoteForm() {
  const [createNote] = useCreateNoteMutation();
  const form = useForm({
    initialValues: { title: '' },
    schema: noteSchema,
    toRequest: (values) => ({ note: values }),
    fieldNames: { 'note.title': 'title' },
    draftKey: 'note',
    onSubmit: (request, { clientId }) => createNote({ ...request, clientId }).unwrap(),
  });
  return (
    <>
      <FormTextField form={form} name="title" label="Title" />
      <Button label="Save" onPress={form.submit} />
      <Button label="Reset" onPress={form.reset} />
    </>
  );
}

async function renderForm(response: ScriptedResponse = { body: {} }) {
  const services = await renderComponent(<NoteForm />, { user: STUDENT });
  services.server.setResponse('POST /notes', response);
  return services;
}

async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderComponent(<NoteForm />, { services, user: STUDENT });
}

async function submitTitle(title: string) {
  await typeText('Title', title);
  await pressControl('Save');
}

function getSentBodies({ server }: FakeServices) {
  return server.getRequests('POST /notes').map(({ body }) => body as { clientId: string });
}

function createFieldRefusal(fields: Record<string, string>) {
  return createErrorResponse(400, 'invalidValue', 'Invalid request', { fields });
}

test('valid values are sent as the normalised request', async () => {
  const services = await renderForm();

  await submitTitle('  Graphs ');

  expect(getSentBodies(services)).toEqual([
    { note: { title: 'Graphs' }, clientId: expect.any(String) },
  ]);
});

test('no error shows before the first submission', async () => {
  await renderForm();

  await typeText('Title', 'G');

  expect(screen.queryByText('Use at least 3 characters')).toBeNull();
});

test('an invalid value shows its error and sends nothing', async () => {
  const services = await renderForm();

  await submitTitle('G');

  expect(screen.getByText('Use at least 3 characters')).toBeOnTheScreen();
  expect(getSentBodies(services)).toEqual([]);
});

test('the server’s field error shows until the field is edited', async () => {
  await renderForm(createFieldRefusal({ 'note.title': 'That title is taken' }));
  await submitTitle('Graphs');
  expect(screen.getByText('That title is taken')).toBeOnTheScreen();

  await typeText('Title', 'Graphs 2');

  expect(screen.queryByText('That title is taken')).toBeNull();
});

test('an error for a field that the form lacks is still shown', async () => {
  await renderForm(createFieldRefusal({ forumId: 'That forum is gone' }));

  await submitTitle('Graphs');

  expect(screen.getByText('That forum is gone')).toBeOnTheScreen();
});

test('a refusal shows its message and keeps the typed text', async () => {
  await renderForm(createErrorResponse(403, 'forbidden', 'Members only'));

  await submitTitle('Graphs');

  expect(screen.getByText('Members only')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Graphs');
});

test('a retry after a timeout repeats the client id', async () => {
  const services = await renderForm('timeout');
  await submitTitle('Graphs');

  await pressControl('Retry');

  const [firstBody, secondBody] = getSentBodies(services);
  expect(secondBody).toEqual(firstBody);
});

test('a leftover Retry does nothing once the form has been saved', async () => {
  const services = await renderForm('timeout');
  await submitTitle('Graphs');
  services.server.setResponse('POST /notes', { body: {} });
  await pressControl('Save');

  await pressControl('Retry');

  expect(getSentBodies(services)).toHaveLength(2);
});

test('a form that was reset during its request offers no Retry', async () => {
  const { server } = await renderForm();
  const respond = server.deferResponse('POST /notes');
  await submitTitle('Graphs');
  await pressControl('Reset');

  respond(createErrorResponse(503, 'unavailable', 'Try again later'));

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a retry after a restart repeats the client id', async () => {
  const services = await renderForm('timeout');
  await submitTitle('Graphs');
  await restartApp(services);

  await pressControl('Save');

  const [firstBody, secondBody] = getSentBodies(services);
  expect(secondBody).toEqual(firstBody);
});

test('the submission after a success has a new client id', async () => {
  const services = await renderForm();

  await submitTitle('Graphs');
  await submitTitle('Trees');

  const [firstBody, secondBody] = getSentBodies(services);
  expect(secondBody.clientId).not.toBe(firstBody.clientId);
});

test('a second press during a request sends nothing', async () => {
  const services = await renderForm();
  services.server.deferResponse('POST /notes');
  await submitTitle('Graphs');

  await pressControl('Save');

  expect(getSentBodies(services)).toHaveLength(1);
});

test('typed text returns after a 401 on submission', async () => {
  const services = await renderForm(createErrorResponse(401, 'unauthenticated', 'Sign in'));
  await submitTitle('Graphs');

  await restartApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Graphs');
});

test.each(['Save', 'Reset'])('%s deletes the draft', async (buttonName) => {
  const services = await renderForm();
  await typeText('Title', 'Graphs');

  await pressControl(buttonName);
  await restartApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a field ignores edits until its request fails', async () => {
  const services = await renderForm();
  const respond = services.server.deferResponse('POST /notes');
  await submitTitle('Graphs');
  await typeText('Title', 'Trees');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Graphs');

  respond('timeout');
  await advanceTime();
  await typeText('Title', 'Trees');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trees');
});

test('the native input stays enabled during a request, so that it keeps the keyboard', async () => {
  const services = await renderForm();
  services.server.deferResponse('POST /notes');

  await submitTitle('Graphs');

  expect(screen.getByLabelText('Title')).not.toHaveProp('readOnly', true);
  expect(screen.getByLabelText('Title')).toBeEnabled();
});

test('an autocorrection that arrives during a request leaves no draft', async () => {
  const services = await renderForm();
  const respond = services.server.deferResponse('POST /notes');
  await submitTitle('Grpahs');
  await typeText('Title', 'Graphs');

  respond({ body: {} });
  await advanceTime();
  await restartApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a draft that cannot be stored is reported', async () => {
  const services = await renderForm();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));

  await typeText('Title', 'Graphs');

  expect(screen.getByText(/draft couldn’t be saved/)).toBeOnTheScreen();
});

test('typing does not re-render other store subscribers', async () => {
  const Subscriber = jest.fn(() => void useCurrentUser());
  await renderComponent(
    <>
      <Subscriber />
      <NoteForm />
    </>,
    { user: STUDENT },
  );
  Subscriber.mockClear();

  await typeText('Title', 'Graphs');

  expect(Subscriber).not.toHaveBeenCalled();
});
