import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { createForumServices, FORUM } from './support';

function openForum(subpath = '') {
  const path = `forums/${FORUM.id}${subpath}`;
  return renderApp({ services: createForumServices(), user: STUDENT, path });
}

test('a media post without a file is refused beside the attachments', async () => {
  await openForum('/compose');
  await pressControl('Media', 'radio');
  await pressControl('Post');
  expect(screen.getByRole('alert')).toHaveTextContent('Attach at least one photo or file');
});

test('a post that is started under the Files chip is a media post', async () => {
  await openForum();
  await pressControl('Files', 'radio');
  await pressControl('New post');
  expect(screen.getByRole('radio', { name: 'Media' })).toBeChecked();
});
