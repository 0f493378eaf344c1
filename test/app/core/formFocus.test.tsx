import { createObjectSchema, createTextSchema } from '@quadside/rules/common/schemas';
import { TextInput } from 'react-native';
import { FormTextField } from '../../../src/components/common/FormTextField';
import { Button } from '../../../src/components/ui/Button';
import { useForm } from '../../../src/hooks/useForm';
import { pressControl, typeText } from '../support/interactions';
import { renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const schema = createObjectSchema({
  title: createTextSchema(3, 20),
  room: createTextSchema(3, 20),
});
const focusSpy = jest.spyOn(TextInput.prototype, 'focus');

function MeetingForm({ onSubmit }: { onSubmit: () => Promise<unknown> }) {
  const form = useForm({ initialValues: { title: 'Graphs', room: 'Library' }, schema, onSubmit });
  return (
    <>
      <FormTextField form={form} name="title" label="Title" />
      <FormTextField form={form} name="room" label="Room" />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  await renderComponent(<MeetingForm onSubmit={onSubmit} />, { user: STUDENT });
  focusSpy.mockClear();
}

function listFocusedLabels() {
  return focusSpy.mock.contexts.map((input) => input.props['aria-label']);
}

test('each failed submission focuses the first field that is invalid', async () => {
  await renderForm();
  await typeText('Room', '');
  await pressControl('Save');

  await typeText('Title', '');
  await pressControl('Save');

  expect(listFocusedLabels()).toEqual(['Room', 'Title']);
});

test('a field that the server refuses takes the focus', async () => {
  const refusal = { kind: 'server', status: 400, fields: { room: 'Already booked' } };
  await renderForm(jest.fn().mockRejectedValue(refusal));

  await pressControl('Save');

  expect(listFocusedLabels()).toEqual(['Room']);
});

test('correcting one field does not move the focus to the next', async () => {
  await renderForm();
  await typeText('Title', '');
  await typeText('Room', '');
  await pressControl('Save');

  await typeText('Title', 'Trees');

  expect(listFocusedLabels()).toEqual(['Title']);
});
