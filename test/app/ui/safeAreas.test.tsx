import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { DeviceEventEmitter, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ModalPanel } from '../../../src/components/ui/ModalPanel';
import { Page } from '../../../src/components/ui/Page';
import { renderPrimitive } from './renderPrimitive';

const INSETS = { top: 24, right: 48, bottom: 21, left: 59 };
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

const content = <Text>Content</Text>;

function renderWithInsets(element: ReactElement) {
  renderPrimitive(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

/** Sums the padding that the ancestors of the content set for one side. */
function getPadding(side: 'Top' | 'Right' | 'Bottom' | 'Left') {
  let padding = 0;
  for (let node = screen.getByText('Content').parent; node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    padding += StyleSheet.flatten(node.props.style)?.[`padding${side}`] ?? 0;
  }
  return padding;
}

test('a page keeps its content inside the safe area', () => {
  renderWithInsets(<Page>{content}</Page>);

  expect({
    top: getPadding('Top'),
    right: getPadding('Right'),
    bottom: getPadding('Bottom'),
    left: getPadding('Left'),
  }).toEqual(INSETS);
});

test('a bottom sheet clears the cutout and the system bars in landscape', async () => {
  renderWithInsets(
    <ModalPanel visible label="Options" position="bottom" onClose={jest.fn()}>
      {content}
    </ModalPanel>,
  );
  await screen.findByText('Content');

  expect(INSETS).toMatchObject({
    right: getPadding('Right'),
    bottom: getPadding('Bottom'),
    left: getPadding('Left'),
  });
});

test('a page footer sits directly above the open keyboard', async () => {
  renderWithInsets(<Page footer={content}>{null}</Page>);
  const layoutEvent = { nativeEvent: { layout: WINDOW }, persist() {} };
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };

  await act(async () => {
    fireEvent(screen.getByText('Content'), 'layout', layoutEvent);
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
  });

  expect(getPadding('Bottom')).toBe(KEYBOARD_HEIGHT);
});
