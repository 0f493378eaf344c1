import { fireEvent, screen } from '@testing-library/react-native';
import * as bylineModule from '../../../src/components/posts/Byline';
import * as postMenuModule from '../../../src/components/posts/PostMenu';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { createForumServices, FORUM } from './support';

// A module's exports are read-only, so jest.spyOn needs a copy of them.
jest.mock('../../../src/components/posts/Byline', () => ({
  __esModule: true,
  ...jest.requireActual('../../../src/components/posts/Byline'),
}));
jest.mock('../../../src/components/posts/PostMenu', () => ({
  __esModule: true,
  ...jest.requireActual('../../../src/components/posts/PostMenu'),
}));

afterEach(() => jest.restoreAllMocks());

async function openFeed() {
  await renderApp({ services: createForumServices(), user: STUDENT, path: `forums/${FORUM.id}` });
  await screen.findByText('Mara Okafor');
  await advanceTime();
}

test("a post's menu is mounted only when its button is pressed", async () => {
  const menuSpy = jest.spyOn(postMenuModule, 'PostMenu');
  await openFeed();
  expect(menuSpy).not.toHaveBeenCalled();

  await pressControl('Post options');

  expect(menuSpy).toHaveBeenCalled();
});

test('typing a comment renders no post, on the screen or in the feed behind it', async () => {
  const bylineSpy = jest.spyOn(bylineModule, 'Byline');
  await openFeed();
  await pressControl('0 comments');
  expect(bylineSpy).toHaveBeenCalled();
  bylineSpy.mockClear();

  fireEvent.changeText(screen.getByPlaceholderText(/comment/i), 'Thank you');
  await advanceTime();

  expect(bylineSpy).not.toHaveBeenCalled();
});
