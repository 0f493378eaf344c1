import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Button } from '../../../src/components/ui/Button';
import { useConfirmation } from '../../../src/components/ui/Confirmation';
import { Dialog } from '../../../src/components/ui/Dialog';
import { Menu } from '../../../src/components/ui/Menu';
import { useSnackbar } from '../../../src/components/ui/Snackbar';
import { renderPrimitive } from './renderPrimitive';

jest.useFakeTimers();

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pressAndroidBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

// An exit animation starts only after the render that follows the entry animation.
async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

describe('useConfirmation', () => {
  function openConfirmation(requestCount = 1) {
    const results: boolean[] = [];
    function Opener() {
      const confirm = useConfirmation();
      async function requestConfirmation() {
        results.push(await confirm({ title: 'Delete this post?', confirmLabel: 'Delete' }));
      }
      return (
        <Button
          label="Open"
          onPress={() => Array.from({ length: requestCount }, requestConfirmation)}
        />
      );
    }
    renderPrimitive(<Opener />);
    pressButton('Open');
    return results;
  }

  test.each([
    ['the confirm button', true, () => pressButton('Delete')],
    ['Cancel', false, () => pressButton('Cancel')],
    ['the Android back button', false, pressAndroidBackButton],
  ])('after %s resolves to %s', async (_name, expected, respond) => {
    const results = openConfirmation();
    respond();
    await finishAnimations();
    expect(results).toEqual([expected]);
    expect(screen.queryByText('Delete this post?')).toBeNull();
  });

  test('asks overlapping requests one after the other', async () => {
    const results = openConfirmation(2);
    pressButton('Cancel');
    await finishAnimations();
    pressButton('Delete');
    await finishAnimations();
    expect(results).toEqual([false, true]);
  });
});

test('a closing dialog ignores presses on its action', async () => {
  const action = { label: 'Save', onPress: jest.fn() };
  const dialogProps = { title: 'Edit name', action, onClose: jest.fn() };
  renderPrimitive(<Dialog {...dialogProps} visible />);
  screen.rerender(<Dialog {...dialogProps} visible={false} />);
  pressButton('Save');
  await finishAnimations();
  expect(action.onPress).not.toHaveBeenCalled();
});

describe('Menu', () => {
  function selectMenuItem() {
    const onPress = jest.fn();
    renderPrimitive(<Menu items={[{ label: 'Edit', onPress }]} />);
    pressButton('More options');
    fireEvent.press(screen.getByRole('menuitem', { name: 'Edit' }));
    return onPress;
  }

  test('runs the selected item only after closing', async () => {
    const onPress = selectMenuItem();
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('does not run an earlier selection again when dismissed', async () => {
    const onPress = selectMenuItem();
    await finishAnimations();
    pressButton('More options');
    pressButton('Close');
    await finishAnimations();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('has no button when there are no items', () => {
    renderPrimitive(<Menu items={[]} />);
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('useSnackbar', () => {
  function Opener() {
    const showSnackbar = useSnackbar();
    const retryAction = { label: 'Retry', onPress: () => showSnackbar('Saved') };
    return <Button label="Save" onPress={() => showSnackbar('Not saved', retryAction)} />;
  }

  beforeEach(() => {
    renderPrimitive(<Opener />);
    pressButton('Save');
  });

  test('shows a message until its timeout', async () => {
    await finishAnimations();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('keeps a message that the action of the previous one shows', async () => {
    pressButton('Retry');
    await finishAnimations();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});
