import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createLazyScreen } from '../../../src/navigation/createLazyScreen';
import { ScreenErrorBoundary } from '../../../src/navigation/ScreenErrorBoundary';
import { renderComponent } from '../support/renderApp';

test('a lazy screen whose download failed loads on retry', async () => {
  const loadComponent = jest
    .fn(async () => (await import('../../../src/components/ui/Wordmark')).Wordmark)
    .mockRejectedValueOnce(new Error('Failed to fetch'));
  const LazyScreen = createLazyScreen(loadComponent);
  await renderComponent(<LazyScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Quadside')).toBeOnTheScreen();
});

test('a screen that threw while rendering recovers on retry', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ScreenErrorBoundary>
      <UnstableScreen />
    </ScreenErrorBoundary>,
  );
  errorLog.mockRestore();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
