import { screen } from '@testing-library/react-native';
import { createForumServices, FORUM } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const DRAFT_TEXT = 'The library closes early today.';

function FailingDateTimeInput(): never {
  throw new Error('Render failure');
}

/** Types a draft, then opens the event fields, whose date picker throws while it renders. */
async function crashComposer() {
  const services = { ...createForumServices(), DateTimeInput: FailingDateTimeInput };
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await pressControl('New post');
  await typeText('Text', DRAFT_TEXT);

  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Event', 'radio');
  errorLog.mockRestore();
  await screen.findByRole('button', { name: 'Retry' });
}

test('Retry on a crashed screen restores its draft', async () => {
  await crashComposer();

  await pressControl('Retry');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(DRAFT_TEXT);
});

test('Back on a crashed screen returns to the previous screen', async () => {
  await crashComposer();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'New post' })).toBeOnTheScreen();
});
